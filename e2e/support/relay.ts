import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The network between a browser and the server. It counts what the server sends, and can be cut. */
export async function startRelay(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const visitors = new Set<Socket>();
  let isCut = false;
  const listener = createServer((visitor) => {
    if (isCut) return void visitor.destroy();
    visitors.add(visitor);
    const server = connect(Number(port), hostname);
    server.on('data', (chunk) => (relay.bytes += chunk.length));
    for (const socket of [visitor, server]) {
      socket.on('error', () => visitor.destroy());
    }
    visitor
      .on('close', () => server.destroy())
      .pipe(server)
      .pipe(visitor);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const relay = {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    bytes: 0,
    cut(): void {
      isCut = true;
      for (const visitor of visitors) visitor.destroy();
    },
    mend(): void {
      isCut = false;
    },
    close(): void {
      relay.cut();
      listener.close();
    },
  };
  return relay;
}
