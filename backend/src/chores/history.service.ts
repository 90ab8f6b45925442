import {
  dayAt,
  instantField,
  required,
  type Chore,
  type ChoreHistory,
  type PageQuery,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import {
  listChoreHistory,
  listFlatHistory,
} from '../db/queries/chore-completions.ts';
import { findChore } from '../db/queries/chores.ts';
import { findFlat } from '../db/queries/flats.ts';
import { numberPart, readCursor, writeCursor } from '../http/cursor.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { readChores } from './chore-book.ts';

const choreCursor = z.tuple([numberPart]).transform(([turn]) => ({ turn }));

const flatCursor = z
  .tuple([instantField, numberPart])
  .transform(([completedAt, position]) => ({
    completedAt: new Date(completedAt).toISOString(),
    position,
  }));

/** What lies outside a sync: older chores and history. */
@Injectable()
export class HistoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async chore(caller: Caller, id: string): Promise<Chore> {
    const { db } = this.database;
    const flatId = flatIdOf(caller);
    const flat = found(await findFlat(db, { flatId }), 'flat');
    const today = dayAt(this.clock.now(), flat.timeZone);
    const { chores } = await readChores(db, flat, today, async (where) => [
      found(await findChore(db, { ...where, id }), 'chore'),
    ]);
    return required(chores[0]);
  }

  async ofChore(
    caller: Caller,
    choreId: string,
    { cursor }: PageQuery,
  ): Promise<ChoreHistory> {
    await this.chore(caller, choreId);
    const { entries, next } = await listChoreHistory(this.database.db, {
      choreId,
      before: readCursor(cursor, choreCursor),
    });
    return { entries, nextCursor: next && writeCursor(next.turn) };
  }

  async ofFlat(caller: Caller, { cursor }: PageQuery): Promise<ChoreHistory> {
    const { entries, next } = await listFlatHistory(this.database.db, {
      flatId: flatIdOf(caller),
      before: readCursor(cursor, flatCursor),
    });
    return {
      entries,
      nextCursor: next && writeCursor(next.completedAt, next.position),
    };
  }
}
