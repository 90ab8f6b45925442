import { chownSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { connectToPostgres } from '../src/db/drivers/postgres.ts';
import {
  createFlat,
  createPostgresDatabase,
  freePort,
  runFlatmate,
  startPostgres,
} from '../src/testing/index.ts';
import { forwardTo, makeCertificate, startProgram } from './neighbours.ts';
import { pointAt, scratchFolder, serve } from './workload.ts';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

const freshUrl = async () =>
  new URL((await createPostgresDatabase(postgres.url)).url);
const settingsFor = (url) => ({
  DATA_DIR: scratchFolder(),
  DATABASE_URL: String(url),
});
const migrate = (url) => runFlatmate(['migrate'], settingsFor(url));
const refusal = (pattern) => ({
  code: 1,
  output: expect.stringMatching(pattern),
});

async function administer(...statements) {
  const admin = connectToPostgres(postgres.url);
  for (const text of statements) await admin.run({ text });
  await admin.close();
}

it('does not use the leftover embedded database after a move, and the way back that it prints works', async () => {
  const url = await freshUrl();
  url.password = 'secret';
  const moved = settingsFor(url);
  const embedded = { DATA_DIR: moved.DATA_DIR };
  const [there, back] = ['there', 'back'].map((name) =>
    join(moved.DATA_DIR, name),
  );
  await runFlatmate(['migrate'], embedded);
  expect((await runFlatmate(['backup', there], embedded)).output).toMatch(
    /^Database: embedded, in .*\nSaved/,
  );
  await runFlatmate(['restore', there], moved);
  const server = await serve(moved);
  const { members } = await createFlat(server.url, ['Ana']);
  await server.stop();
  expect(server.output()).toContain(
    `Database: PostgreSQL at ${url.host}${url.pathname}\n`,
  );

  const refused = await runFlatmate(['backup', back], embedded);
  expect(refused).toEqual(
    refusal(/in PostgreSQL at 127.*DATABASE_URL is not set/),
  );
  expect(existsSync(back)).toBe(false);
  expect(await runFlatmate([], embedded)).toEqual(refused);

  await runFlatmate(['backup', back], moved);
  rmSync(/delete (\S+),/.exec(refused.output)[1]);
  await runFlatmate(['restore', back], embedded);
  pointAt(await serve(embedded), members);
  expect((await members[0].sync()).flat.name).toBe('Elm St');
});

it('tells a user who is not the owner how to become it', async () => {
  const url = await freshUrl();
  url.username = 'guest';
  await administer('create role guest login');
  expect(await migrate(url)).toEqual(refusal(/ALTER DATABASE .* OWNER TO/));
  await administer(`alter database ${url.pathname.slice(1)} owner to guest`);
  expect((await migrate(url)).code).toBe(0);
});

it('names an option that PostgreSQL does not know', async () => {
  expect(await migrate(`${await freshUrl()}?schema=public`)).toEqual(
    refusal(/"schema". Remove it/),
  );
});

it('says how to reach a server that takes only TLS', async () => {
  const url = await freshUrl();
  url.username = 'careful';
  const { cert } = makeCertificate(postgres.dataFolder, postgres.owner);
  writeFileSync(
    join(postgres.dataFolder, 'pg_hba.conf'),
    'hostnossl all careful all reject\nhost all all 127.0.0.1/32 trust\n',
  );
  await administer(
    'create role careful login superuser',
    'alter system set ssl = on',
  );
  await postgres.stop();
  await postgres.start();
  expect(await migrate(url)).toEqual(refusal(/TLS, add \?sslmode=verify-full/));
  expect(await migrate(`${url}?sslmode=verify-full`)).toEqual(
    refusal(/sslrootcert/),
  );
  expect(
    (await migrate(`${url}?sslmode=verify-full&sslrootcert=${cert}`)).code,
  ).toBe(0);
});

async function behindPgBouncer(mode) {
  const url = await freshUrl();
  const folder = scratchFolder();
  const { owner } = postgres;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const file = join(folder, 'pgbouncer.ini');
  writeFileSync(
    file,
    `[databases]
* = host=127.0.0.1 port=${url.port} user=postgres
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = ${mode}
`,
  );
  await startProgram('pgbouncer', [file], port, { ...owner, cwd: folder });
  url.port = String(port);
  return settingsFor(url);
}

it('refuses PgBouncer in transaction mode at the start', async () => {
  await expect(serve(await behindPgBouncer('transaction'))).rejects.toThrow(
    /transaction mode.*pool_mode = session/,
  );
});

it('takes sixty writes at once through PgBouncer in session mode', async () => {
  const server = await serve(await behindPgBouncer('session'));
  const [ana] = (await createFlat(server.url, ['Ana'])).members;
  await Promise.all(
    Array.from({ length: 60 }, (_, number) =>
      ana.post('/shopping', { name: `Item ${number}` }),
    ),
  );
  expect((await ana.sync()).shopping).toHaveLength(60);
});

it('answers 503 while the database is silent, and recovers by itself', async () => {
  const url = await freshUrl();
  const link = await forwardTo(url.port);
  url.port = String(link.port);
  const server = await serve(settingsFor(url));
  const [ana] = (await createFlat(server.url, ['Ana'])).members;

  link.isSilent = true;
  // More than there are connections.
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => [
      ana.send('GET', '/health'),
      ana.send('POST', '/shopping', { name: 'Milk' }),
    ]).flat(),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([503]));

  link.isSilent = false;
  await vi.waitFor(() => ana.post('/shopping', { name: 'Tea' }), 30_000);
  expect((await ana.sync()).shopping).toMatchObject([{ name: 'Tea' }]);
});
