import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@flatmate/core';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { freePort, PASSWORD } from '../src/testing/index.ts';
import { forwardTo, makeCertificate, startProgram } from './neighbours.ts';
import { scratchFolder, serve } from './workload.ts';

const hostingPage = readFileSync(
  new URL('../../docs/hosting.md', import.meta.url),
  'utf8',
);

/** The hosting page's `location`, in an HTTPS server on loopback. */
async function startNginx(upstreamPort) {
  const folder = scratchFolder();
  const port = await freePort();
  const { key, cert } = makeCertificate(folder);
  const location = /```nginx\n([^`]+)```/
    .exec(hostingPage)[1]
    .replace(':3000', `:${upstreamPort}`);
  const temporaryPaths = [
    'client_body',
    'proxy',
    'fastcgi',
    'uwsgi',
    'scgi',
  ].map((name) => `${name}_temp_path ${folder}/${name};`);
  const file = join(folder, 'nginx.conf');
  writeFileSync(
    file,
    `daemon off; master_process off; pid ${folder}/pid; events {}
    http {
      access_log off; ${temporaryPaths.join(' ')}
      server { listen 127.0.0.1:${port} ssl; ssl_certificate ${cert}; ssl_certificate_key ${key}; ${location} }
    }`,
  );
  await startProgram('nginx', ['-p', folder, '-c', file, '-e', 'stderr'], port);
  return { url: `https://127.0.0.1:${port}`, ca: readFileSync(cert, 'utf8') };
}

// Docker forwards a published port from its gateway, 172.17.0.1. Here its network is moved into 127.0.0.0/8.
it.each([
  ['on the host', /`TRUST_PROXY=(.+?)`/, '127.0.0.1'],
  ['as in a container', /docker run .*TRUST_PROXY=(\S+)/, '127.17.0.1'],
])(
  'serves HTTPS, the live channel and a 10 MB file behind nginx, %s',
  async (_, advice, gateway) => {
    const TRUST_PROXY = advice.exec(hostingPage)[1].replace(/^172/, '127');
    const server = await serve({ DATA_DIR: scratchFolder(), TRUST_PROXY });
    const published = await forwardTo(new URL(server.url).port, gateway);
    const { url, ca } = await startNginx(published.port);
    const headers: any = {};
    async function post(path, body: any = {}): Promise<any> {
      const sending = request(url + path, { method: 'POST', headers, ca });
      sending.end(typeof body === 'string' ? body : JSON.stringify(body));
      return json((await once(sending, 'response'))[0]);
    }

    const { token } = await post('/auth/signup', {
      email: 'ana@example.com',
      password: PASSWORD,
      displayName: 'Ana',
    });
    headers.authorization = `Bearer ${token}`;
    const flat = await post('/flats', { name: 'Elm St', currency: 'EUR' });
    expect((await post('/me/calendar')).url).toContain(`${url}/calendar/`);

    const socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      ca,
    });
    onTestFinished(() => void socket.close());
    await new Promise((resolve, reject) =>
      socket.on('connect', () => resolve(null)).on('connect_error', reject),
    );
    const changed = new Promise((resolve) => socket.once('changed', resolve));
    await post('/shopping', { name: 'Milk' });
    expect(await changed).toEqual({ revision: expect.any(Number) });

    // The refusal is the server's, of the content: nginx's own would be HTML.
    const refusal = await post(
      `/flats/${flat.id}/import/preview`,
      'x'.repeat(LIMITS.importBytes),
    );
    expect(refusal.message).not.toMatch(/at most 10 MB/);
    expect(server.output()).not.toContain('TRUST_PROXY');
  },
);
