import type { Server as HttpServer } from 'node:http';
import {
  phrase,
  RuleError,
  type LiveEvents,
  type PushMessage,
} from '@flatmate/core';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Server, type Socket } from 'socket.io';
import { Sessions } from '../auth/sessions.ts';
import type { SessionState } from '../db/queries/sessions.ts';
import type { PushChannel } from '../push/push-channel.ts';
import type { Announcement } from './announcement.ts';
import { Announcer } from './announcer.ts';

type NoEvents = Record<never, never>;
type LiveSocket = Socket<NoEvents, LiveEvents, NoEvents, SessionState>;

/** Clients send nothing but their token. */
const MAX_INCOMING_BYTES = 4_000;
const SIGN_IN_WITHIN_MS = 10_000;
/** On each server, over all of a user's sessions. */
const CONNECTIONS_PER_USER = 50;

/** Each connection is in the room of its user's id and of its flat's. */
@Injectable()
export class LiveChannel
  implements PushChannel, OnModuleInit, BeforeApplicationShutdown
{
  readonly #server = new Server<NoEvents, LiveEvents, NoEvents, SessionState>({
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: SIGN_IN_WITHIN_MS,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
  });

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly sessions: Sessions,
    private readonly announcer: Announcer,
  ) {}

  onModuleInit(): void {
    this.#server.attach(this.host.httpAdapter.getHttpServer() as HttpServer);
    this.#server.use((socket, next) => {
      this.#admit(socket).then(
        () => next(),
        (error: unknown) => {
          next(
            new Error(
              error instanceof RuleError
                ? error.message
                : 'The server is unavailable',
            ),
          );
          // Once the refusal has been sent, so that one connection is one try.
          setImmediate(() => socket.conn.close());
        },
      );
    });
    // A removal between the handshake's check and this moment would have missed the socket.
    this.#server.on('connection', (socket) => void this.#recheck(socket));
    this.announcer.on('announcement', (announcement) =>
      this.#deliver(announcement),
    );
    this.announcer.on('gap', () => this.#dropConnections());
  }

  beforeApplicationShutdown(): void {
    this.#dropConnections();
  }

  send(userIds: string[], message: PushMessage): void {
    // To socket.io, no rooms means everybody.
    if (userIds.length > 0) this.#server.to(userIds).emit('push', message);
  }

  #deliver(announcement: Announcement): void {
    switch (announcement.type) {
      case 'changed':
        this.#server
          .to(announcement.flatId)
          .emit('changed', { revision: announcement.revision });
        break;
      case 'push':
        this.send(announcement.userIds, announcement.message);
        break;
      case 'account':
        this.#server.to(announcement.userId).emit('account');
        break;
      case 'access': {
        const { adapter, sockets } = this.#server.sockets;
        for (const id of adapter.rooms.get(announcement.userId) ?? []) {
          const socket = sockets.get(id);
          if (socket) void this.#recheck(socket);
        }
      }
    }
  }

  async #admit(socket: LiveSocket): Promise<void> {
    const session = await this.sessions.verify(socket.handshake.auth['token']);
    if (socket.data.flatId && socket.data.flatId !== session.flatId) {
      throw new RuleError(
        'forbidden',
        phrase('youLeft', 'You have left this flat'),
      );
    }
    const others = this.#server.sockets.adapter.rooms.get(session.userId);
    if (
      others &&
      !others.has(socket.id) &&
      others.size >= CONNECTIONS_PER_USER
    ) {
      throw new RuleError(
        'tooFast',
        phrase(
          'tooManyConnections',
          'Too many live connections: the limit is {limit} for one account',
          { limit: CONNECTIONS_PER_USER },
        ),
      );
    }
    socket.data = session;
    await socket.join(
      session.flatId === null
        ? session.userId
        : [session.userId, session.flatId],
    );
  }

  async #recheck(socket: LiveSocket): Promise<void> {
    try {
      await this.#admit(socket);
    } catch (error) {
      if (error instanceof RuleError) socket.disconnect(true);
      else socket.conn.close();
    }
  }

  /** Unlike a disconnect, this makes clients connect again, and so be checked and sync. */
  #dropConnections(): void {
    for (const client of Object.values(this.#server.engine['clients'])) {
      client.close(true);
    }
  }
}
