import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { PASSWORD } from '../testing/index.ts';
import {
  dumpText,
  equalExpense,
  furnishFlat,
  importSample,
} from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

it('shows a new name to the flat', async () => {
  const {
    members: [ana, ben],
  } = await server.createFlat();
  const { revision } = await ben.sync();
  await ana.patch('/me', { displayName: ' Anna ' });
  expect((await ben.sync(revision)).members[0].displayName).toBe('Anna');
});

it('asks before deleting an account with a balance, then keeps its records nameless', async () => {
  const { members } = await server.createFlat(['Philippa', 'Ben', 'Cleo']);
  const [philippa, ben] = members;
  await philippa.post('/expenses', equalExpense(members));
  await importSample(members, 'Old tenant');
  const { socket } = await philippa.listen();

  expect(await philippa.send('DELETE', '/me')).toMatchObject({
    status: 409,
    body: { needsConfirmation: true },
  });
  await philippa.delete('/me?confirm=true');

  await expect(philippa.get('/me')).rejects.toThrow('401');
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
  const { members: after, ledger } = await ben.sync();
  expect(after).toMatchObject([
    { displayName: 'Former flatmate', status: 'left' },
    { role: 'admin' },
    { role: 'member' },
    { imported: true },
  ]);
  expect(ledger.balances.map(({ netMinor }) => netMinor)).toEqual([
    4666, -333, -333, -4000,
  ]);
  expect(await dumpText(server.database)).not.toMatch(
    new RegExp(`Philippa|${philippa.email}`),
  );
  await server.stranger.post('/auth/signup', {
    email: philippa.email,
    password: PASSWORD,
    displayName: 'Again',
  });
});

it('erases a flat with the last of its accounts', async () => {
  const { flat, members } = await server.createFlat();
  await furnishFlat(members);
  const [ana, ben, cleo] = members;
  await cleo.leave();
  for (const member of [ana, ben]) await member.delete('/me?confirm=true');
  expect(await dumpText(server.database)).toContain(flat.id);
  await cleo.delete('/me?confirm=true');
  expect(await dumpText(server.database)).not.toMatch(
    new RegExp(`${flat.id}|Imported Ida`),
  );
});

it('says what deleting an account would do', async () => {
  const { members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  await ana.post('/expenses', equalExpense([ana, ben], { amountMinor: 3000 }));
  expect(await ana.get('/me/deletion')).toEqual({
    hasBalance: true,
    consequences: [
      'You are owed €15.00 in Elm St.',
      'That stays in its balances under “Former flatmate”.',
      'Ben becomes the admin of Elm St.',
    ],
  });
  expect(await cleo.get('/me/deletion')).toEqual({
    hasBalance: false,
    consequences: [],
  });
  const [alone] = (await server.createFlat(['Sol'])).members;
  expect((await alone.get('/me/deletion')).consequences).toEqual([
    expect.stringContaining('erased too'),
  ]);
});

it('leaves a deleted account in no stored answer and no mail file', async () => {
  const { flat, members } = await server.createFlat(['Ana', 'Quentin']);
  const [ana, quentin] = members;
  await ana.send(
    'PATCH',
    `/flats/${flat.id}/members/${quentin.id}`,
    { movedIn: '2026-09-01' },
    { 'idempotency-key': randomUUID() },
  );
  expect(await dumpText(server.database, 'users')).toContain('Quentin');
  for (const { email } of members) {
    await server.stranger.post('/auth/reset', { email });
  }

  await quentin.delete('/me');

  expect(await dumpText(server.database)).not.toMatch(
    new RegExp(`Quentin|${quentin.email}`),
  );
  expect(server.mailsTo(quentin.email)).toEqual([]);
  expect(server.mailsTo(ana.email)).toHaveLength(1);
});
