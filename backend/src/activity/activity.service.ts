import type { ActivityNews, ActivityPage, ActivityQuery } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../db/database.ts';
import {
  findNews,
  listActivity,
  replacePersonInActivity,
} from '../db/queries/activity.ts';
import { numberPart, readCursor, writeCursor } from '../http/cursor.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf } from '../write/refusals.ts';

const PAGE_SIZE = 50;
const positionCursor = z
  .tuple([numberPart])
  .transform(([position]) => position);

@Injectable()
export class ActivityService {
  constructor(
    private readonly database: Database,
    hooks: FlatHooks,
  ) {
    hooks.on('personMerged', ({ db, flat }, { fromId, intoId }) =>
      replacePersonInActivity(db, { flatId: flat.id, fromId, intoId }),
    );
  }

  async page(
    caller: Caller,
    flatId: string,
    { cursor, choreId }: ActivityQuery,
  ): Promise<ActivityPage> {
    const entries = await listActivity(this.database.db, {
      flatId: flatIdOf(caller, flatId),
      choreId,
      before: readCursor(cursor, positionCursor),
      limit: PAGE_SIZE + 1,
    });
    const last = entries.length > PAGE_SIZE && entries[PAGE_SIZE - 1];
    return {
      entries: entries.slice(0, PAGE_SIZE),
      nextCursor: last ? writeCursor(last.position) : null,
    };
  }

  async news(
    caller: Caller,
    flatId: string,
    after: number,
  ): Promise<ActivityNews> {
    const { count, latest } = await findNews(this.database.db, {
      flatId: flatIdOf(caller, flatId),
      readerId: caller.userId,
      after,
      limit: PAGE_SIZE + 1,
    });
    return {
      count: Math.min(count, PAGE_SIZE),
      hasMore: count > PAGE_SIZE,
      latest,
    };
  }
}
