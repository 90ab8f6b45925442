import type { ActivityNews, ActivityPage, ActivityQuery } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../db/database.ts';
import { findNews, listActivity } from '../db/queries/activity.ts';
import { listResidents } from '../db/queries/memberships.ts';
import { numberPart, readCursor, writeCursor } from '../http/cursor.ts';
import { underTodaysIds } from '../people/former-selves.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf } from '../write/refusals.ts';

const PAGE_SIZE = 50;
const positionCursor = z
  .tuple([numberPart])
  .transform(([position]) => position);

@Injectable()
export class ActivityService {
  constructor(private readonly database: Database) {}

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
    const members = await listResidents(this.database.db, { flatId });
    const last = entries.length > PAGE_SIZE && entries[PAGE_SIZE - 1];
    return {
      entries: underTodaysIds(entries.slice(0, PAGE_SIZE), members),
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
