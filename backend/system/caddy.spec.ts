import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@flatmate/core';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createFlat, freePort } from '../src/testing/index.ts';
import { scratchFolder, serve } from './workload.ts';

const hostingPage = readFileSync(
  new URL('../../docs/hosting.md', import.meta.url),
  'utf8',
);

/** The hosting page's Caddyfile, on loopback and with a certificate authority of its own. */
async function startCaddy(server) {
  const folder = scratchFolder();
  const url = `https://127.0.0.1:${await freePort()}`;
  const site = /```caddyfile\n([^`]+)```/
    .exec(hostingPage)[1]
    .replace('flat.example.com', url)
    .replace('127.0.0.1:3000', new URL(server.url).host);
  const options = [
    'admin off',
    'default_bind 127.0.0.1',
    'auto_https disable_redirects',
    'local_certs',
    'skip_install_trust',
  ];
  writeFileSync(
    join(folder, 'Caddyfile'),
    `{\n${options.join('\n')}\n}\n${site}`,
  );
  const caddy = spawn('caddy', ['run'], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder },
    stdio: 'ignore',
  });
  await once(caddy, 'spawn');
  const exited = once(caddy, 'exit');
  onTestFinished(async () => {
    caddy.kill('SIGKILL');
    await exited;
  });
  const authority = join(folder, 'caddy/pki/authorities/local/root.crt');
  return {
    url,
    ca: await vi.waitFor(() => readFileSync(authority, 'utf8'), 30_000),
  };
}

function tenMegabyteExport() {
  const heading = 'Date,Description,Category,Cost,Currency,Ana,Ben\n';
  const rowOf = (number) =>
    `2026-12-01,Shopping ${String(number).padStart(5, '0')},${'General'.padEnd(200)},80.00,EUR,40.00,-40.00\n`;
  const rowCount = Math.floor(
    (LIMITS.importBytes - heading.length) / rowOf(0).length,
  );
  const rows = Array.from({ length: rowCount }, (_, number) => rowOf(number));
  return { rowCount, file: heading + rows.join('') };
}

it(
  'serves HTTPS, the live channel and a 10 MB import behind Caddy',
  { timeout: 300_000 },
  async () => {
    const [, TRUST_PROXY] = /`TRUST_PROXY=(.+?)`/.exec(hostingPage);
    const server = await serve({ DATA_DIR: scratchFolder(), TRUST_PROXY });
    const {
      flat,
      members: [ana, ben],
    } = await createFlat(server.url, ['Ana', 'Ben']);
    const { url, ca } = await startCaddy(server);
    async function send(method, path, body?) {
      const headers = { authorization: `Bearer ${ana.token}` };
      const [response] = await once(
        request(url + path, { method, headers, ca }).end(body),
        'response',
      );
      return {
        status: response.statusCode,
        headers: response.headers,
        body: await text(response),
      };
    }

    await vi.waitFor(
      async () => expect((await send('GET', '/health')).status).toBe(200),
      30_000,
    );
    expect((await send('GET', '/')).headers.location).toBe('/app/');

    const socket = io(url, {
      transports: ['websocket'],
      auth: { token: ben.token },
      reconnection: false,
      ca,
    });
    onTestFinished(() => void socket.close());
    await new Promise((resolve, reject) =>
      socket.on('connect', () => resolve(null)).on('connect_error', reject),
    );
    const changed = new Promise((resolve) => socket.once('changed', resolve));

    const { file, rowCount } = tenMegabyteExport();
    const imported = await send('POST', `/flats/${flat.id}/import`, file);
    expect([imported.status, JSON.parse(imported.body)]).toMatchObject([
      201,
      { rows: { new: rowCount } },
    ]);
    expect(await changed).toEqual({ revision: expect.any(Number) });
    expect((await ben.sync()).ledger.balances).toContainEqual({
      userId: ben.id,
      netMinor: -4000 * rowCount,
    });
    expect(server.output()).not.toContain('TRUST_PROXY');
  },
);
