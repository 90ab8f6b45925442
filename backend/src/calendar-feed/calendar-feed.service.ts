import { randomUUID } from 'node:crypto';
import {
  AGENDA_DAYS_BACK,
  agendaOf,
  agendaTurnsOf,
  dayAt,
  inLanguage,
  type UpcomingTurn,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { readChores } from '../chores/chore-book.ts';
import { Clock, DAY_MS, instantAfter } from '../clock.ts';
import { Database } from '../db/database.ts';
import { listBills } from '../db/queries/bills.ts';
import {
  deleteFeed,
  findFeedBySecret,
  findFeedOf,
  replaceFeed,
  type FeedReader,
} from '../db/queries/calendar-feeds.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listReminders } from '../db/queries/reminders.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { writeCalendar } from './write-calendar.ts';

const CACHE_CHARACTERS = 2_000_000;

function endFeed({ db, flat }: FlatChange, userId: string): Promise<void> {
  return deleteFeed(db, { flatId: flat.id, userId });
}

@Injectable()
export class CalendarFeedService {
  /** Writing one is slow in a large flat, and calendar apps ask again and again. The revision also rises at midnight. */
  readonly #written = new LRUCache<string, string, FeedReader>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: ({ length }) => length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => this.#write(context),
  });

  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly clock: Clock,
    hooks: FlatHooks,
  ) {
    hooks.on('memberLeft', (change, { userId }) => endFeed(change, userId));
    hooks.on('personMerged', (change, { fromId }) => endFeed(change, fromId));
  }

  async secretOf(caller: Caller): Promise<string | null> {
    const owner = { flatId: flatIdOf(caller), userId: caller.userId };
    return (await findFeedOf(this.database.db, owner))?.secret ?? null;
  }

  replaceSecret(caller: Caller): Promise<string> {
    return this.writer.inFlat(caller, async ({ db, flat }) => {
      const secret = randomUUID();
      await replaceFeed(db, { flatId: flat.id, userId: caller.userId, secret });
      return secret;
    });
  }

  end(caller: Caller): Promise<void> {
    return this.writer.inFlat(caller, (change) =>
      endFeed(change, caller.userId),
    );
  }

  async calendar(secret: string): Promise<string> {
    const { db } = this.database;
    const feed = found(await findFeedBySecret(db, { secret }), 'calendar');
    const { revision } = found(await findFlat(db, feed), 'calendar');
    return this.#written.forceFetch(`${secret} ${revision} ${feed.language}`, {
      context: feed,
    });
  }

  async #write({ flatId, userId, language }: FeedReader): Promise<string> {
    const now = this.clock.now();
    const sources = await this.database.snapshot(async (db) => {
      const flat = found(await findFlat(db, { flatId }), 'calendar');
      return {
        flat,
        userId,
        ...(await readChores(db, flat, dayAt(now, flat.timeZone))),
        reminders: await listReminders(db, {
          flatId,
          sentSince: instantAfter(now, -AGENDA_DAYS_BACK * DAY_MS),
        }),
        bills: await listBills(db, { flatId }),
      };
    });
    const turns: UpcomingTurn[] = [];
    for (const chore of sources.chores) {
      await letOthersIn();
      turns.push(...agendaTurnsOf(chore, sources));
    }
    const events = inLanguage(language, () =>
      agendaOf({ ...sources, turns }, now),
    );
    await letOthersIn();
    return writeCalendar(sources.flat, events, now);
  }
}
