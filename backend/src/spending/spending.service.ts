import {
  dayAt,
  monthAfter,
  monthOf,
  SPENDING_MONTHS,
  type CategoryQuery,
  type ChosenCategory,
  type Spending,
  type SpendingQuery,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import { findFlat } from '../db/queries/flats.ts';
import { findChosenCategory } from '../db/queries/history.ts';
import { readSpending } from '../db/queries/spending.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf, found } from '../write/refusals.ts';

@Injectable()
export class SpendingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async totals(caller: Caller, query: SpendingQuery): Promise<Spending> {
    const { id, ledger, timeZone } = await this.#flatOf(caller);
    const { until = monthOf(dayAt(this.clock.now(), timeZone)) } = query;
    return readSpending(this.database.db, {
      flatId: id,
      sourceIds: [id, ...ledger.importIds],
      userId: caller.userId,
      from: monthAfter(until, 1 - SPENDING_MONTHS),
      until,
    });
  }

  async category(
    caller: Caller,
    { description }: CategoryQuery,
  ): Promise<ChosenCategory> {
    const flat = await this.#flatOf(caller);
    return {
      category: await findChosenCategory(this.database.db, {
        flat,
        description,
      }),
    };
  }

  async #flatOf(caller: Caller): Promise<FlatRow> {
    const flatId = flatIdOf(caller);
    return found(await findFlat(this.database.db, { flatId }), 'flat');
  }
}
