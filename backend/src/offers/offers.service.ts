import {
  dayAt,
  LEDGER_PAGE_SIZE,
  mayChangeCost,
  offerOn,
  phrase,
  reversed,
  RuleError,
  sumDifferences,
  type Counting,
  type Day,
  type DayPreview,
  type Expense,
  type OfferDecision,
  type OffersQuery,
  type PlannedDays,
  type ResplitList,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listResidents } from '../db/queries/memberships.ts';
import { declineOffers, listOpenOffers } from '../db/queries/offers.ts';
import { expenseToChange } from '../expenses/expenses.service.ts';
import { authorityOf, expenseEventOf } from '../ledger/bookkeeping.ts';
import { MOVES_A_LEAVER } from '../ledger/questions.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, found, needsConfirmation } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { countingOf, standingsOf } from './counting.ts';
import { followTheFlat } from './following.ts';
import { previewOf } from './preview.ts';
import { recount, recountingJob } from './recounting.ts';

@Injectable()
export class OffersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
    hooks: FlatHooks,
    timedWork: TimedWork,
  ) {
    followTheFlat(hooks);
    timedWork.add(recountingJob);
  }

  async list(caller: Caller, { expenseId }: OffersQuery): Promise<ResplitList> {
    const flatId = flatIdOf(caller);
    const { db } = this.database;
    const page = (await listOpenOffers(db, { flatId }))
      .filter((offer) => offer.expenseId === (expenseId ?? offer.expenseId))
      .slice(0, LEDGER_PAGE_SIZE);
    const offers: ResplitList['offers'] = [];
    if (page.length === 0) return { offers };
    const { counting } = await this.#read(flatId);
    for await (const standing of standingsOf(db, page)) {
      const offer = offerOn(standing, counting);
      if (offer) offers.push(offer);
    }
    return { offers };
  }

  async preview(flatId: string, changes: PlannedDays[]): Promise<DayPreview> {
    return previewOf(this.database.db, {
      flatId,
      changes,
      ...(await this.#read(flatId)),
    });
  }

  /** Gives the expense that the decision names, as it was. */
  decide(
    caller: Caller,
    {
      decision,
      expenseId,
      expected,
      confirmed,
    }: OfferDecision & { confirmed?: boolean },
  ): Promise<Expense | undefined> {
    return this.writer.inFlat(caller, async (change) => {
      const { db, flat } = change;
      const expense = expenseId
        ? await expenseToChange(change, caller, expenseId)
        : undefined;
      const offers = (await listOpenOffers(db, { flatId: flat.id })).filter(
        (offer) =>
          expense
            ? offer.expenseId === expenseId
            : mayChangeCost(offer, authorityOf(change, caller.userId)),
      );
      const differences = offers.flatMap((offer) => offer.differences);
      if (
        expected &&
        sumDifferences([...differences, ...reversed(expected)]).length > 0
      ) {
        throw new RuleError(
          'conflict',
          phrase(
            'offerChanged',
            'The figures have changed meanwhile. Look at them again',
          ),
        );
      }
      if (offers.length === 0) return expense;

      const expenseIds = offers.map((offer) => offer.expenseId);
      if (decision === 'decline') {
        await declineOffers(db, { expenseIds });
        change.touch('ledger');
        change.record(
          expense
            ? { kind: 'resplitDeclined', ...expenseEventOf(expense) }
            : { kind: 'resplitsDeclined', count: offers.length },
        );
        return expense;
      }
      if (
        !confirmed &&
        differences.some(
          ({ userId }) => !change.activeMemberIds.includes(userId),
        )
      ) {
        throw needsConfirmation(MOVES_A_LEAVER);
      }
      // Each batch tells of the entries that it re-split.
      change.record(null);
      await recount(change, { expenseIds }, 'accepted');
      return expense;
    });
  }

  #read(flatId: string): Promise<{ counting: Counting; today: Day }> {
    return this.database.snapshot(async (db) => {
      const flat = found(await findFlat(db, { flatId }), 'flat');
      const members = await listResidents(db, { flatId });
      return {
        counting: await countingOf({ db, flat, members }),
        today: dayAt(this.clock.now(), flat.timeZone),
      };
    });
  }
}
