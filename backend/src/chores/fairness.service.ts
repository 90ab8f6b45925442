import {
  dayAt,
  effortsOf,
  fairnessStarts,
  startOfDay,
  type Day,
  type Effort,
  type Fairness,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import { sumEfforts } from '../db/queries/chore-completions.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listResidents } from '../db/queries/memberships.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { readChores } from './chore-book.ts';

@Injectable()
export class FairnessService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  read(caller: Caller): Promise<Fairness> {
    const flatId = flatIdOf(caller);
    return this.database.snapshot(async (db) => {
      const flat = found(await findFlat(db, { flatId }), 'flat');
      const { timeZone } = flat;
      const today = dayAt(this.clock.now(), timeZone);
      const foundedOn = dayAt(new Date(flat.createdAt), timeZone);
      const people = await listResidents(db, { flatId });
      const { chores, household } = await readChores(db, flat, today);
      const effortsSince = async (since: Day): Promise<Effort[]> => {
        const totals = await sumEfforts(db, {
          flatId,
          since: startOfDay(since, timeZone).toISOString(),
        });
        const record = { since, foundedOn, totals, people };
        return effortsOf(record, chores, household);
      };
      const starts = fairnessStarts(today);
      return {
        thisMonth: await effortsSince(starts.thisMonth),
        last90Days: await effortsSince(starts.last90Days),
      };
    });
  }
}
