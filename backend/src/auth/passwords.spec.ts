import bcrypt from 'bcrypt';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Passwords } from './passwords.ts';

const settings: any = { passwordCost: 4 };

it('hashes two at a time, and lets a member past another address’s flood', async () => {
  const { hash } = bcrypt;
  let [running, most] = [0, 0];
  const spy = vi.spyOn(bcrypt, 'hash').mockImplementation((password, cost) => {
    most = Math.max(most, ++running);
    return hash(password, cost).finally(() => running--);
  });
  onTestFinished(() => spy.mockRestore());
  const passwords = new Passwords(settings);

  await Promise.all([
    ...Array.from({ length: 60 }, () => passwords.hash('flood', 'elsewhere')),
    passwords.hash('mine', 'home'),
  ]);

  expect(most).toBe(2);
  expect(spy.mock.calls.findIndex(([password]) => password === 'mine')).toBe(2);
});

it('refuses at once when too many are waiting', async () => {
  const passwords = new Passwords(settings);
  const results = await Promise.allSettled(
    Array.from({ length: 101 }, () =>
      passwords.matches('guess', null, 'elsewhere'),
    ),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { kind: 'tooFast' } },
  ]);
  expect(await passwords.matches('guess', null, 'elsewhere')).toBe(false);
});
