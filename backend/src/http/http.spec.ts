import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { Logger } from '@nestjs/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DatabaseFailure, DISK_FULL } from '../db/failure.ts';
import { VERSION } from '../paths.ts';
import { readSettings } from '../settings.ts';
import { PASSWORD, splitwiseFile, startTestServer } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const warnings = vi.spyOn(Logger.prototype, 'warn').mockReturnValue();
const server = useServer({
  settings: { rateLimitPerMinute: 30, trustedProxies: [] },
});

/** Sends the headers alone. It emits `continue` once the server has seen them. */
function beginUpload(user, path, bytes) {
  const upload = request(server.url + path, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-length': bytes,
      expect: '100-continue',
    },
  });
  upload.on('error', () => {}).flushHeaders();
  onTestFinished(() => void upload.destroy());
  return upload;
}

/** The refusal must not wait for the body. */
async function announceBody(user, path, bytes) {
  const [response] = await once(beginUpload(user, path, bytes), 'response');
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
  ).toMatchObject({
    status: 413,
    body: { message: 'A file can be at most 10 MB' },
  });
});

it.each([
  ['de-AT,de;q=0.9,en;q=0.8', 'Die Person schuldet dir nichts'],
  ['nl, pl;q=0.7, en;q=0.3', 'Ta osoba nie ma ci nic do oddania'],
  ['ja', 'They owe you nothing'],
])(
  'words an error for Accept-Language: %s, under the same code',
  async (accepted, message) => {
    const {
      members: [ana, ben],
    } = await server.createFlat(['Ana', 'Ben']);
    const { body } = await ana.send(
      'POST',
      '/settlements/remind',
      { userId: ben.id },
      { 'accept-language': accepted },
    );
    expect(body).toMatchObject({ code: 'owesYouNothing', message });
  },
);

it('refuses a stranger before reading the body', async () => {
  const preview = `/flats/${crypto.randomUUID()}/import/preview`;
  expect([
    (await announceBody(server.stranger, preview, 10_000_000)).status,
    (await announceBody(server.stranger, '/expenses', 100_000)).status,
    (await announceBody(server.stranger, '/nowhere', 1_000_000)).status,
  ]).toEqual([401, 401, 404]);
});

it.each([
  [2, 1_100_000],
  [12, 1_000],
])(
  'reads %i files of %i bytes at a time, and passes on the turn of one that breaks off',
  async (atOnce, bytes) => {
    const { flat, members } = await server.createFlat(['Ana', 'Ben']);
    const [ana, ben] = members;
    const path = `/flats/${flat.id}/import/preview`;
    const stalled = [];
    for (let count = 0; count < atOnce + 2; count++) {
      stalled.push(beginUpload(ana, path, bytes));
      await once(stalled.at(-1), 'continue');
      await ben.get('/me');
    }
    const answered = vi.fn();
    const file = splitwiseFile(members).padEnd(bytes, `\n${' '.repeat(999)}`);
    const waiting = ana.post(path, file).then(answered);
    for (let count = 0; count < 10; count++) await ben.get('/me');
    expect(answered).not.toHaveBeenCalled();

    for (const upload of stalled.slice(1).reverse()) upload.destroy();
    await waiting;
    expect(answered.mock.calls).toMatchObject([[{ rows: { new: 1 } }]]);
  },
);

it('reports its version, and a disk that is nearly full', async () => {
  expect(await server.stranger.get('/health')).toEqual({ version: VERSION });
  const { driver } = server.database;
  const { transaction } = driver;
  onTestFinished(() => void (driver.transaction = transaction));
  driver.transaction = () => Promise.reject(new DatabaseFailure(DISK_FULL));
  expect(await server.stranger.send('GET', '/health')).toMatchObject({
    status: 503,
    body: {
      version: VERSION,
      message: expect.stringContaining('48 MB of disk'),
    },
  });
});

it('names TRUST_PROXY once, and only for a proxy that is not trusted', async () => {
  async function warningsWith(trustedProxies) {
    const proxied = await startTestServer({
      database: server.database,
      settings: { trustedProxies },
    });
    warnings.mockClear();
    await proxied.stranger.get('/health');
    expect(warnings).not.toHaveBeenCalled();
    await proxied.createFlat();
    await proxied.close();
    return warnings.mock.calls.flat();
  }
  const advice = [expect.stringContaining('set TRUST_PROXY=127.0.0.1')];
  expect(await warningsWith([])).toEqual(advice);
  expect(await warningsWith(['10.0.0.1'])).toEqual(advice);
  expect(await warningsWith(['127.0.0.1'])).toEqual([]);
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
