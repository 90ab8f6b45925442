import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { Logger } from '@nestjs/common';
import { describe, expect, it, vi } from 'vitest';
import { ApiClient, PASSWORD, START_TIME } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const MINUTE = 60_000;
const times = (count, act) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const from = (address) => ({ 'x-forwarded-for': address });
const signIn = (email, password, headers?) =>
  server.stranger.send('POST', '/auth/login', { email, password }, headers);
const signUp = (details, headers?) =>
  server.stranger.send(
    'POST',
    '/auth/signup',
    {
      email: 'new@example.com',
      password: PASSWORD,
      displayName: 'New',
      ...details,
    },
    headers,
  );
const reset = (body, headers?) =>
  server.stranger.send('POST', '/auth/reset', body, headers);

async function mailedCode(user, headers?) {
  const earlier = server.mailsTo(user.email);
  await reset({ email: user.email }, headers);
  return vi.waitFor(
    () =>
      server
        .mailsTo(user.email)
        .find((mail) => !earlier.includes(mail))
        .match(/code is (\w{10})/)[1],
    10_000,
  );
}

describe('signing up and in', () => {
  it('reads an address whatever its case and spaces', async () => {
    const { body } = await signUp({ email: ' Ana@Example.COM ' });
    expect(body.user).toMatchObject({
      email: 'ana@example.com',
      displayName: 'New',
      flatId: null,
    });
    expect((await signIn('ANA@example.com ', PASSWORD)).body.user.id).toBe(
      body.user.id,
    );
    expect(await signUp({ email: 'ana@example.com' })).toMatchObject({
      status: 409,
      body: { field: 'email' },
    });
  });

  it.each([
    ['email', 'nobody'],
    ['email', 'a@example.com, b@example.com'],
    ['password', 'short'],
    ['password', 'é'.repeat(37)],
    ['displayName', '  '],
    ['displayName', 'x'.repeat(41)],
  ])('refuses %s %j at the field', async (field, value) => {
    expect(await signUp({ [field]: value })).toMatchObject({
      status: 400,
      body: { field },
    });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const user = await server.signUp();
    const [known, unknown] = [
      await signIn(user.email, 'not the one'),
      await signIn('who@example.com', 'not the one'),
    ];
    expect(known.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  it('allows ten wrong passwords per account and address in fifteen minutes', async () => {
    const user = await server.signUp();
    const guesses = await times(15, () => signIn(user.email, 'not the one'));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    await server.advance(4 * MINUTE);
    expect(await signIn(user.email, PASSWORD)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('Try again in 11 minutes') },
    });
    expect(
      (await signIn(user.email, PASSWORD, from('2001:db8::7'))).status,
    ).toBe(200);
    await server.advance(11 * MINUTE);
    expect((await signIn(user.email, PASSWORD)).status).toBe(200);
  });

  it('forgets a lock that was set while the clock ran ahead', async () => {
    const user = await server.signUp();
    await server.advance(400 * 24 * 60 * MINUTE);
    await times(10, () => signIn(user.email, 'not the one'));
    await server.setTime(START_TIME);
    expect((await signIn(user.email, PASSWORD)).status).toBe(200);
  });

  it('allows a hundred sign-ups an hour from one address', async () => {
    const bulk = (batch, count) =>
      times(count, (index) =>
        signUp(
          { email: `bulk${batch}${index}@example.com` },
          from('2001:db8::8'),
        ),
      );
    const answers = [...(await bulk('a', 50)), ...(await bulk('b', 51))];
    expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
      { status: 429, body: { message: expect.stringContaining('100') } },
    ]);
  });

  it('signs out one session only', async () => {
    const phone = await server.signUp();
    const tablet = new ApiClient(
      server.url,
      (await signIn(phone.email, PASSWORD)).body.token,
    );
    await phone.post('/auth/logout');
    await expect(phone.get('/me')).rejects.toThrow('401');
    expect((await tablet.get('/me')).id).toBe(phone.id);
  });

  it('refuses an expired or forged token', async () => {
    const user = await server.signUp();
    const [, claims] = user.token.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
    await expect(
      new ApiClient(server.url, unsigned).get('/me'),
    ).rejects.toThrow('401');
    await server.advance(366 * 24 * 60 * MINUTE);
    await expect(user.get('/me')).rejects.toThrow('401');
    await expect(user.listen()).rejects.toThrow('Sign in again');
  });
});

describe('resetting a password', () => {
  const password = 'another horse';

  it('works once, and ends every other session at once', async () => {
    const user = await server.signUp();
    const { socket } = await user.listen();
    const code = await mailedCode(user);
    const { body } = await reset({ email: user.email, code, password });
    expect((await new ApiClient(server.url, body.token).get('/me')).id).toBe(
      user.id,
    );
    await expect(user.get('/me')).rejects.toThrow('401');
    await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
    expect((await signIn(user.email, PASSWORD)).status).toBe(401);
    expect((await signIn(user.email, password)).status).toBe(200);
    expect((await reset({ email: user.email, code, password })).status).toBe(
      401,
    );
  });

  it.each([
    [4, 200],
    [5, 429],
  ])(
    'after %i wrong codes, the right one gets %i',
    async (wrongTries, status) => {
      const user = await server.signUp();
      const code = await mailedCode(user);
      await times(wrongTries, () =>
        reset({ email: user.email, code: 'wrong', password }),
      );
      expect((await reset({ email: user.email, code, password })).status).toBe(
        status,
      );
    },
  );

  it('says that it sends no mail, and lets the code last a day', async () => {
    const user = await server.signUp();
    expect((await reset({ email: 'who@example.com' })).body).toEqual({
      isMailed: false,
      message: expect.stringContaining(
        'This server sends no mail: ask whoever runs it',
      ),
    });
    const warn = vi
      .spyOn(Logger.prototype, 'warn')
      .mockImplementation(() => {});
    const other = await server.signUp();
    const [code, othersCode] = [
      await mailedCode(user),
      await mailedCode(other),
    ];
    await vi.waitFor(() =>
      expect(warn.mock.lastCall[0]).toContain(join(server.dataDir, 'mail')),
    );
    warn.mockRestore();
    await server.advance(24 * 60 * MINUTE - 1);
    expect(
      (await reset({ email: other.email, code: othersCode, password })).status,
    ).toBe(200);
    await server.advance(1);
    expect(await reset({ email: user.email, code, password })).toMatchObject({
      status: 401,
      body: { field: 'code' },
    });
  });

  it('answers alike with and without an account, up to three mails an hour', async () => {
    const user = await server.signUp();
    const outcomes = async (email) =>
      (await times(4, () => reset({ email })))
        .map(({ status, body }) => `${status} ${body.message}`)
        .sort();
    const known = await outcomes(user.email);
    expect(known.map((outcome) => outcome.slice(0, 3))).toEqual([
      ...Array(3).fill('202'),
      '429',
    ]);
    expect(await outcomes('nobody@example.com')).toEqual(known);
    expect(server.mailsTo('nobody@example.com')).toEqual([]);
  });

  it('leaves an earlier code valid, in any case and spacing, until one is used', async () => {
    const user = await server.signUp();
    const [first, second] = [await mailedCode(user), await mailedCode(user)];
    const code = `${first.slice(0, 5)} ${first.slice(5).toLowerCase()}`;
    expect((await reset({ email: user.email, code, password })).status).toBe(
      200,
    );
    expect(
      (await reset({ email: user.email, code: second, password })).status,
    ).toBe(401);
  });

  it('lifts the lock of ten wrong passwords', async () => {
    const user = await server.signUp();
    await times(10, () => signIn(user.email, 'not the one'));
    expect((await signIn(user.email, PASSWORD)).status).toBe(429);
    await reset(
      { email: user.email, code: await mailedCode(user), password },
      from('2001:db8::a'),
    );
    expect((await signIn(user.email, password)).status).toBe(200);
  });

  it('cannot be blocked by someone elsewhere', async () => {
    const user = await server.signUp();
    const { email } = user;
    const earlier = await mailedCode(user);
    await times(30, () => reset({ email }, from('2001:db8::b')));
    await times(120, () =>
      reset({ email, code: 'WRONG', password }, from('2001:db8::b')),
    );
    expect((await reset({ email })).status).toBe(202);
    expect((await reset({ email, code: earlier, password })).status).toBe(200);
  });

  it('allows one account twenty mails and a hundred wrong codes an hour from all addresses', async () => {
    const { email } = await server.signUp();
    const refused = (answers) => answers.filter(({ status }) => status === 429);
    const anywhere = (index) => from(`2001:db8:${index + 1}::c`);
    expect(
      refused(await times(21, (index) => reset({ email }, anywhere(index)))),
    ).toHaveLength(1);
    expect(
      refused(
        await times(101, (index) =>
          reset({ email, code: 'WRONG', password }, anywhere(index)),
        ),
      ),
    ).toHaveLength(1);
  });

  it('allows a hundred reset mails an hour from one address', async () => {
    const answers = await times(101, (index) =>
      reset({ email: `lost${index}@example.com` }, from('2001:db8::9')),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('changing credentials', () => {
  const password = 'another horse';

  it('sets a password, and ends every other session', async () => {
    const phone = await server.signUp();
    const tablet = new ApiClient(
      server.url,
      (await signIn(phone.email, PASSWORD)).body.token,
    );
    expect(
      await phone.send('POST', '/me/password', {
        current: 'not the one',
        password,
      }),
    ).toMatchObject({ status: 403, body: { field: 'current' } });
    await tablet.get('/me');

    const { token } = await phone.post('/me/password', {
      current: PASSWORD,
      password,
    });
    await expect(tablet.get('/me')).rejects.toThrow('401');
    expect((await new ApiClient(server.url, token).get('/me')).id).toBe(
      phone.id,
    );
    expect((await signIn(phone.email, PASSWORD)).status).toBe(401);
    expect((await signIn(phone.email, password)).status).toBe(200);
  });

  it('answers a repeat of the change, and no other request with a wrong current password', async () => {
    const phone = await server.signUp();
    const [key, otherKey] = [randomUUID(), randomUUID()];
    const statusOf = async (idempotencyKey, body) =>
      (
        await phone.send('POST', '/me/password', body, {
          'idempotency-key': idempotencyKey,
        })
      ).status;
    expect(await statusOf(key, { current: PASSWORD, password })).toBe(200);
    const { token } = (await signIn(phone.email, password)).body;
    expect([
      await statusOf(key, { current: PASSWORD, password }),
      await statusOf(key, { current: PASSWORD, password: 'a third horse' }),
      await statusOf(otherKey, { current: 'not the one', password }),
    ]).toEqual([200, 403, 403]);
    expect((await new ApiClient(server.url, token).get('/me')).id).toBe(
      phone.id,
    );
  });

  it('sets an address that is free, and voids codes sent to the old one', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const code = await mailedCode(user);
    const change = (email, current = PASSWORD) =>
      user.send('POST', '/me/email', { email, current });
    const email = `new-${user.email}`;
    expect(await change(other.email)).toMatchObject({
      status: 409,
      body: { field: 'email' },
    });
    expect((await change(email, 'not the one')).status).toBe(403);
    expect((await change(email.toUpperCase())).body.email).toBe(email);
    expect((await signIn(user.email, PASSWORD)).status).toBe(401);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
    expect((await reset({ email, code, password })).status).toBe(401);
    expect(server.mailsTo(user.email)).toEqual([]);
  });
});

describe('on a server for invited people', () => {
  const closed = useServer({ settings: { signUp: 'invited' } });

  it('lets anyone start the first flat, and then asks for its code', async () => {
    const { flat } = await closed.createFlat(['Ana']);
    const join = (inviteCode?) =>
      closed.stranger.send('POST', '/auth/signup', {
        email: 'ben@example.com',
        password: PASSWORD,
        displayName: 'Ben',
        inviteCode,
      });
    const refusal = { status: 403, body: { field: 'inviteCode' } };
    expect(await join()).toMatchObject(refusal);
    expect(await join('000000')).toMatchObject(refusal);
    expect((await join(flat.inviteCode.toLowerCase())).status).toBe(201);
    await times(9, () => join('000000'));
    expect((await join(flat.inviteCode)).status).toBe(429);
  });
});
