// What stands beside a server: other programs, and the network between them.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

/** Runs until the test ends. Resolves once it listens on `port`. */
export async function startProgram(command, args, port, options = {}) {
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn(command, args, { env, stdio: 'ignore', ...options });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  await vi.waitFor(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  }, 20_000);
}

export function makeCertificate(folder, options = {}) {
  const [key, cert] = ['server.key', 'server.crt'].map((name) =>
    join(folder, name),
  );
  const request =
    'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...request.split(' '), '-keyout', key, '-out', cert],
    { stdio: 'ignore', ...options },
  );
  return { key, cert };
}

/** Passes connections on to `port`, from `localAddress`. While it is silent it loses everything, and closes nothing. */
export async function forwardTo(port, localAddress = '127.0.0.1') {
  const link = { port: 0, isSilent: false };
  const sockets = [];
  const listener = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({
      host: '127.0.0.1',
      port: Number(port),
      localAddress,
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.push(from);
      from.on('data', (bytes) => link.isSilent || to.write(bytes));
      from.on('end', () => link.isSilent || to.end());
      from.on('error', () => link.isSilent || to.destroy());
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });
  link.port = (listener.address() as AddressInfo).port;
  return link;
}
