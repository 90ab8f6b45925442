import {
  dayAt,
  effortsOf,
  fairnessStarts,
  startOfDay,
  type Chore,
  type ChoreHistory,
  type ChoreHistoryQuery,
  type Day,
  type Effort,
  type Fairness,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import {
  listChoreHistory,
  listFlatHistory,
  sumEfforts,
} from '../db/queries/chore-completions.ts';
import { findChore, listPendingChores } from '../db/queries/chores.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listResidents } from '../db/queries/memberships.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { householdFrom } from './chore-book.ts';

/** What lies outside a sync: older chores, history and its totals. */
@Injectable()
export class HistoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async chore(caller: Caller, id: string): Promise<Chore> {
    const { db } = this.database;
    const flatId = flatIdOf(caller);
    const { timeZone } = found(await findFlat(db, { flatId }), 'flat');
    return found(await findChore(db, { flatId, timeZone, id }), 'chore');
  }

  async ofChore(
    caller: Caller,
    choreId: string,
    { before }: ChoreHistoryQuery,
  ): Promise<ChoreHistory> {
    await this.chore(caller, choreId);
    return listChoreHistory(this.database.db, { choreId, before });
  }

  ofFlat(caller: Caller, { before }: ChoreHistoryQuery): Promise<ChoreHistory> {
    const flatId = flatIdOf(caller);
    return listFlatHistory(this.database.db, { flatId, before });
  }

  fairness(caller: Caller): Promise<Fairness> {
    const flatId = flatIdOf(caller);
    return this.database.snapshot(async (db) => {
      const flat = found(await findFlat(db, { flatId }), 'flat');
      const { timeZone } = flat;
      const household = householdFrom(
        flat,
        await listResidents(db, { flatId }),
      );
      const chores = await listPendingChores(db, { flatId, timeZone });
      const today = dayAt(this.clock.now(), timeZone);
      const effortsFrom = async (day: Day): Promise<Effort[]> => {
        const since = startOfDay(day, timeZone).toISOString();
        const totals = await sumEfforts(db, { flatId, since });
        return effortsOf(totals, chores, household, today);
      };
      const starts = fairnessStarts(today);
      return {
        thisMonth: await effortsFrom(starts.thisMonth),
        last90Days: await effortsFrom(starts.last90Days),
      };
    });
  }
}
