import { describe, expect, it, vi } from 'vitest';
import { ApiClient, PASSWORD } from '../testing/index.ts';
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

async function mailedCode(user) {
  await reset({ email: user.email });
  return vi.waitFor(
    () =>
      server
        .mailsTo(user.email)
        .at(-1)
        .match(/code is (\d{8})/)[1],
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
    expect((await signIn(user.email, PASSWORD)).status).toBe(429);
    expect(
      (await signIn(user.email, PASSWORD, from('2001:db8::7'))).status,
    ).toBe(200);
    await server.advance(15 * MINUTE);
    expect((await signIn(user.email, PASSWORD)).status).toBe(200);
  });

  it('allows a hundred sign-ups an hour from one address', async () => {
    const answers = await times(101, (index) =>
      signUp({ email: `bulk${index}@example.com` }, from('2001:db8::8')),
    );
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
    [5, 401],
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

  it('lets a code expire after fifteen minutes', async () => {
    const user = await server.signUp();
    const code = await mailedCode(user);
    await server.advance(15 * MINUTE);
    expect(await reset({ email: user.email, code, password })).toMatchObject({
      status: 401,
      body: { field: 'code' },
    });
  });

  it('answers alike with and without an account, up to five mails an hour', async () => {
    const user = await server.signUp();
    const outcomes = async (email) =>
      (await times(6, () => reset({ email })))
        .map(({ status, body }) => `${status} ${body.message}`)
        .sort();
    const known = await outcomes(user.email);
    expect(known.map((outcome) => outcome.slice(0, 3))).toEqual([
      ...Array(5).fill('202'),
      '429',
    ]);
    expect(await outcomes('nobody@example.com')).toEqual(known);
    expect(server.mailsTo('nobody@example.com')).toEqual([]);
  });

  it('allows a hundred reset mails an hour from one address', async () => {
    const answers = await times(101, (index) =>
      reset({ email: `lost${index}@example.com` }, from('2001:db8::9')),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});
