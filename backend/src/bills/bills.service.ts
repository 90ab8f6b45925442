import { randomUUID } from 'node:crypto';
import {
  billFrom,
  editBill,
  LIMITS,
  mayChangeCost,
  pauseBill,
  resumeBill,
  RuleError,
  type BillEdit,
  type BillTerms,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { deleteBill, listBills } from '../db/queries/bills.ts';
import { authorityOf, booksOf } from '../expenses/bookkeeping.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import {
  billsIn,
  holdBillsForReview,
  postAndStore,
  postDueDays,
  postingJob,
} from './posting.ts';

/** A day that has come is posted on the old terms first, even if the timed work has not reached it. */
async function billToChange(
  change: FlatChange,
  { userId }: Caller,
  id: string,
): Promise<RecurringBill> {
  const bills = await billsIn(change);
  const bill = found(
    bills.find((known) => known.id === id),
    'bill',
  );
  if (!mayChangeCost(bill, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      'Only whoever added a bill, or the admin, can change it',
    );
  }
  return postDueDays(change, bill);
}

@Injectable()
export class BillsService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    hooks: FlatHooks,
    timedWork: TimedWork,
  ) {
    sections.provide('bills', ({ db, flat }) =>
      listBills(db, { flatId: flat.id }),
    );
    timedWork.add(postingJob);
    hooks.on('memberLeft', holdBillsForReview);
    hooks.on('timeZoneChanged', async (change) => {
      for (const bill of await billsIn(change)) {
        await postAndStore(change, bill);
      }
    });
    hooks.on('currencyChanging', async (change) => {
      if ((await billsIn(change)).length > 0) {
        throw new RuleError(
          'conflict',
          'The currency cannot change while there are recurring bills',
          {
            field: 'currency',
          },
        );
      }
    });
  }

  create(caller: Caller, input: NewBill): Promise<RecurringBill> {
    return this.writer.inFlat(caller, async (change) => {
      if ((await billsIn(change)).length >= LIMITS.recurringBills) {
        throw new RuleError(
          'conflict',
          `A flat can have at most ${LIMITS.recurringBills} recurring bills`,
        );
      }
      return postAndStore(change, {
        id: randomUUID(),
        flatId: change.flat.id,
        ...billFrom(input, booksOf(change), change.today),
        createdBy: caller.userId,
        createdAt: change.now.toISOString(),
      });
    });
  }

  edit(caller: Caller, id: string, edit: BillEdit): Promise<RecurringBill> {
    return this.#revise(caller, id, (bill, change) =>
      editBill(bill, edit, booksOf(change), change.today),
    );
  }

  pause(caller: Caller, id: string): Promise<RecurringBill> {
    return this.#revise(caller, id, pauseBill);
  }

  resume(caller: Caller, id: string): Promise<RecurringBill> {
    return this.#revise(caller, id, (bill, { today }) =>
      resumeBill(bill, today),
    );
  }

  stop(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      await deleteBill(change.db, await billToChange(change, caller, id));
      change.touch('bills');
    });
  }

  #revise(
    caller: Caller,
    id: string,
    revise: (bill: BillTerms, change: FlatChange) => BillTerms,
  ): Promise<RecurringBill> {
    return this.writer.inFlat(caller, async (change) => {
      const bill = await billToChange(change, caller, id);
      return postAndStore(change, { ...bill, ...revise(bill, change) });
    });
  }
}
