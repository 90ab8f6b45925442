import { randomUUID } from 'node:crypto';
import { createSend } from '../http';
import { expo } from '../../../app.json';
import { ACTION_KINDS } from '../actions';
import { FlatClient } from '../flat-client';
import { forgetFlats } from '../flat-storage';
import { ServerVersion } from '../server-version';
import { ApiError, isRefusal } from '../transport';
import { MemoryStorage } from './memory-storage';

const TIMEOUT_MS = 15_000;

/** What the network does to one request. */
export interface Fate {
  /** When each copy reaches the server: none for a dropped request, two for a repeated one. */
  arrivals?: number[];
  /** How long the first copy's answer takes; Infinity loses it. */
  answerDelay?: number;
  /** Fails at once like this, without reaching the server. */
  failure?: number | 'unreachable';
}

/** The app's queue, sync and HTTP code for one member, with a network that can be made to misbehave. */
export class Phone {
  timeline;
  member;
  storage = new MemoryStorage();
  client: FlatClient | null = null;
  isAirplaneMode = false;
  appVersion = expo.version;
  /** What /health says, in place of the server's own. */
  serverVersion = null;
  fateOf = (_request): Fate => ({});
  /** Called for each request that the server accepted, repeats included. */
  onAccepted = (_request, _answer) => {};
  onRefused = (_request) => {};
  writes = [];
  notices = [];
  endings = [];

  constructor(timeline, member) {
    this.timeline = timeline;
    this.member = member;
  }

  get view() {
    return this.client.view.get();
  }

  get scope() {
    return {
      serverUrl: this.member.url,
      userId: this.member.id,
      flatId: this.member.flatId,
    };
  }

  async open() {
    this.client = new FlatClient({
      scope: this.scope,
      kinds: ACTION_KINDS,
      storage: this.storage,
      send: this.send,
      server: new ServerVersion({
        send: async (request) => {
          const { version } = await this.send(request);
          return { version: this.serverVersion ?? version };
        },
        appVersion: this.appVersion,
        onNewer: (version) => this.notices.push(`Reload for ${version}`),
      }),
      schedule: this.timeline.schedule,
      newId: randomUUID,
      onNotice: (message) => this.notices.push(message),
      onSectionsChanged: () => {},
      onSessionEnded: () =>
        void this.end('session', (client) => client.storage.forgetSnapshot()),
      onRemoved: () =>
        void this.end('membership', () =>
          forgetFlats(this.storage, this.scope),
        ),
    });
    await this.client.start();
  }

  complete({ id, turn }) {
    const completedAt = this.timeline.now().toISOString();
    return this.client.enqueue('completeChore', {
      choreId: id,
      turn,
      completedAt,
    });
  }

  /** Requests that are under way still reach the server. */
  async kill() {
    const { client } = this;
    this.client = null;
    await client?.stop();
  }

  async restart() {
    await this.kill();
    await this.open();
  }

  async end(what, cleanUp) {
    const { client } = this;
    if (client === null) return;
    this.endings.push(what);
    await this.kill();
    await cleanUp(client);
  }

  send = (request): Promise<any> =>
    new Promise((resolve, reject) => {
      const { schedule } = this.timeline;
      const fail = (status) =>
        reject(new ApiError(status, { message: `Failed: ${status}` }));
      if (this.isAirplaneMode) return fail('unreachable');
      if (request.method) {
        this.writes.push({ ...request, sentAt: this.timeline.time });
      }
      const {
        arrivals = [10],
        answerDelay = 10,
        failure,
      } = this.fateOf(request);
      if (failure) return fail(failure);

      const overHttp = createSend(this.member.url, this.member.token);
      const cancelTimeout = schedule(() => fail('timeout'), TIMEOUT_MS);
      arrivals.forEach((arrival, copy) =>
        schedule(async () => {
          const [outcome] = await Promise.allSettled([overHttp(request)]);
          if (outcome.status === 'fulfilled') {
            this.onAccepted(request, outcome.value);
          } else if (isRefusal(outcome.reason)) this.onRefused(request);
          if (copy > 0 || answerDelay === Infinity) return;
          schedule(() => {
            cancelTimeout();
            if (outcome.status === 'fulfilled') resolve(outcome.value);
            else reject(outcome.reason);
          }, answerDelay);
        }, arrival),
      );
    });
}
