import type { Server, Socket } from 'node:net';

/** Returns how to cut every open connection. Node's `closeAllConnections` misses WebSockets. */
export function trackConnections(server: Server): () => void {
  const open = new Set<Socket>();
  server.on('connection', (socket) => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });
  return () => open.forEach((socket) => socket.destroy());
}
