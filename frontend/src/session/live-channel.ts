import type { LiveEvents, PushMessage } from '@flatmate/core';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { POLL_INTERVAL_MS, type Syncer } from '../offline/syncer';
import { watchNetwork } from '../platform/network';

const pushHandlers = new Set<(message: PushMessage) => void>();

/** Reminders that the server delivers while the app is open. Returns what unsubscribes. */
export function onLivePush(
  handler: (message: PushMessage) => void,
): () => void {
  pushHandlers.add(handler);
  return () => void pushHandlers.delete(handler);
}

/** Tells `syncer` of everything that makes a sync worthwhile. Returns what stops that. */
export function openLiveChannel(
  serverUrl: string,
  token: string,
  syncer: Syncer,
  onAccountChanged: () => void,
): () => void {
  // socket.io would take the address's path for a namespace.
  const origin = serverUrl.split('/', 3).join('/');
  const socket: Socket<LiveEvents> = io(origin, {
    path: `${serverUrl.slice(origin.length)}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  socket.on('connect', () => syncer.setLive(true));
  socket.on('disconnect', () => syncer.setLive(false));
  socket.on('changed', ({ revision }) => void syncer.noteRevision(revision));
  socket.on('account', onAccountChanged);
  socket.on('push', (message) =>
    pushHandlers.forEach((handler) => handler(message)),
  );

  // socket.io gives up once the server has closed or refused the channel.
  const reopening = setInterval(() => {
    if (!socket.active && syncer.isOnline()) socket.connect();
  }, POLL_INTERVAL_MS);
  const stopWatchingNetwork = watchNetwork((isConnected) => {
    if (isConnected) void syncer.sync();
    else syncer.noteOffline();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void syncer.sync();
  });

  return () => {
    clearInterval(reopening);
    stopWatchingNetwork();
    foreground.remove();
    socket.close();
  };
}
