import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { temporaryFolder } from './test-server.ts';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const programs = existsSync(DEBIAN_VERSIONS)
  ? join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).sort().at(-1)!, 'bin')
  : '';

export const hasPostgres = () =>
  spawnSync(join(programs, 'initdb'), ['--version']).status === 0;

export async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback, from Debian's folder or else from PATH. */
export async function startPostgres() {
  const folder = temporaryFolder();
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner =
    process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = (program, ...args) =>
    promisify(execFile)(
      join(programs, program),
      ['-D', join(folder, 'data'), ...args],
      { ...owner, cwd: folder },
    );

  const port = await freePort();
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200`;
  const start = () =>
    call('pg_ctl', '-o', options, '-l', join(folder, 'log'), 'start');
  const stop = (mode = 'fast') => call('pg_ctl', '-m', mode, 'stop');
  await call(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataFolder: join(folder, 'data'),
    owner,
    start,
    stop,
    async remove() {
      await stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
