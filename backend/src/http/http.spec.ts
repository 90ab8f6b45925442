import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { readSettings } from '../settings.ts';
import { PASSWORD } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer({
  settings: { rateLimitPerMinute: 30, trustedProxies: [] },
});

/** Sends the headers alone: the refusal must not wait for the body. */
async function announceBody(user, path, bytes) {
  const upload = request(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-length': bytes },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  return { status: response.statusCode, body: await json(response) };
}

it('redirects the root to the app', async () => {
  const { status, headers } = await server.stranger.send('GET', '/');
  expect([status, headers.get('location')]).toEqual([302, '/app/']);
});

it('refuses a body past 100 kB and a file past 10 MB, naming the limit', async () => {
  const {
    flat,
    members: [ana],
  } = await server.createFlat(['Ana']);
  expect(
    await ana.send('POST', '/shopping', { name: 'x'.repeat(100_000) }),
  ).toMatchObject({
    status: 413,
    body: { message: 'A request can be at most 100 kB' },
  });
  expect(
    await announceBody(ana, `/flats/${flat.id}/import/preview`, 10_000_001),
  ).toEqual({ status: 413, body: { message: 'A file can be at most 10 MB' } });
});

it('limits requests per user', async () => {
  const [hasty, calm] = [await server.signUp(), await server.signUp()];
  const answers = await Promise.all(
    Array.from({ length: 31 }, () => hasty.send('GET', '/me')),
  );
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, body: { message: expect.stringContaining('30 a minute') } },
  ]);
  expect((await calm.send('GET', '/me')).status).toBe(200);
});

it('allows 600 requests a minute unless told otherwise', () => {
  expect(readSettings({}).rateLimitPerMinute).toBe(600);
});

describe('without a trusted proxy', () => {
  it('ignores a forwarded address', async () => {
    const { email } = await server.signUp();
    const signIn = (password, address) =>
      server.stranger.send(
        'POST',
        '/auth/login',
        { email, password },
        { 'x-forwarded-for': address },
      );
    for (let guess = 0; guess < 10; guess++) {
      await signIn('not the one', `2001:db8::${guess}`);
    }
    expect((await signIn(PASSWORD, '2001:db8::99')).body.message).toContain(
      'Too many wrong passwords',
    );
  });
});
