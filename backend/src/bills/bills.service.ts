import { randomUUID } from 'node:crypto';
import {
  addToBill,
  answerBill,
  backlogWarning,
  billFactsOf,
  billFrom,
  briefChange,
  checkVersion,
  coverageWarning,
  doublePostingWarning,
  editBill,
  inLanguage,
  isStandingOrder,
  LIMITS,
  mayAnswerBill,
  mayChangeBill,
  pauseBill,
  phrase,
  phraseOfFlaw,
  resumeBill,
  RuleError,
  t,
  TOO_MANY_BILLS,
  type BillAnswer,
  type BillEdit,
  type BillJoining,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { deleteBill, listBills, listPostedDays } from '../db/queries/bills.ts';
import { authorityOf, booksOf } from '../ledger/bookkeeping.ts';
import { withdrawNotices } from '../notices/withdraw.ts';
import { recount } from '../offers/recounting.ts';
import { requireParty } from '../settlements/settlements.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found, needsConfirmation } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { followTheFlat } from './following.ts';
import {
  billsIn,
  bringUpToDate,
  postingJob,
  saveAndPost,
  storeProgress,
} from './posting.ts';
import { matchStandingOrders } from './standing-orders.ts';

function billAmong(bills: RecurringBill[], id: string): RecurringBill {
  return found(
    bills.find((known) => known.id === id),
    'bill',
  );
}

function requireRightTo(
  change: FlatChange,
  { userId }: Caller,
  bill: RecurringBill,
): void {
  if (!mayChangeBill(bill, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      phrase(
        'notYourBill',
        'Only whoever added a bill, or the admin, can change it',
      ),
    );
  }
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
    followTheFlat(hooks);
  }

  create(caller: Caller, input: NewBill): Promise<RecurringBill> {
    return this.writer.inFlat(caller, async (change) => {
      if ((await billsIn(change)).length >= LIMITS.recurringBills) {
        throw new RuleError('conflict', phraseOfFlaw(TOO_MANY_BILLS));
      }
      const named = input.kind === 'settlement' && {
        description: inLanguage(caller.language, () => t('Standing order')),
      };
      const terms = billFrom(
        { ...named, ...input },
        { books: booksOf(change), today: change.today, postedDays: [] },
      );
      if (isStandingOrder(terms)) requireParty(change, terms);
      const { description, amountMinor } = terms;
      change.record({ kind: 'billAdded', description, amountMinor });
      return saveAndPost(change, {
        id: randomUUID(),
        flatId: change.flat.id,
        ...terms,
        createdBy: caller.userId,
        createdAt: change.now.toISOString(),
      });
    });
  }

  edit(
    caller: Caller,
    { id, edit, confirmed }: { id: string; edit: BillEdit; confirmed: boolean },
  ): Promise<RecurringBill> {
    return this.#change(caller, id, async (before, change) => {
      const setting = {
        books: booksOf(change),
        today: change.today,
        postedDays: await listPostedDays(change.db, before),
      };
      const after = editBill(before, edit, setting);
      checkVersion(edit.version, { before, after });
      const warning =
        doublePostingWarning(before, after, setting) ??
        coverageWarning(before, after, setting) ??
        backlogWarning(before, after, setting);
      if (warning && !confirmed) throw needsConfirmation(warning);
      change.record({
        kind: before.review ? 'billReviewed' : 'billEdited',
        description: after.description,
        ...briefChange({
          before: billFactsOf(before),
          after: billFactsOf(after),
        }),
      });
      if (before.paysFor && !after.paysFor) await withdrawNotices(change, id);
      return saveAndPost(change, after);
    });
  }

  pause(caller: Caller, id: string): Promise<RecurringBill> {
    return this.#change(caller, id, (bill, change) => {
      change.record({ kind: 'billPaused', description: bill.description });
      return saveAndPost(change, pauseBill(bill, change.today));
    });
  }

  resume(caller: Caller, id: string): Promise<RecurringBill> {
    return this.#change(caller, id, (bill, change) => {
      change.record({ kind: 'billResumed', description: bill.description });
      return saveAndPost(change, resumeBill(bill, change.today));
    });
  }

  stop(caller: Caller, id: string): Promise<void> {
    return this.#change(caller, id, async (bill, change) => {
      change.record({ kind: 'billStopped', description: bill.description });
      await deleteBill(change.db, bill);
      await withdrawNotices(change, id);
      change.touch('bills');
      change.lastSteps.add(matchStandingOrders);
    });
  }

  answer(
    caller: Caller,
    id: string,
    answer: BillAnswer,
  ): Promise<RecurringBill> {
    return this.writer.inFlat(caller, async (change) => {
      const bill = billAmong(await billsIn(change), id);
      if (!mayAnswerBill(bill, authorityOf(change, caller.userId))) {
        throw new RuleError(
          'forbidden',
          phrase(
            'notYourBillToAnswer',
            'Only a bill’s payer, whoever added it or the admin can give its amount',
          ),
        );
      }
      const { description } = bill;
      change.record({ kind: 'billAnswered', description, ...answer });
      const setting = { books: booksOf(change), today: change.today };
      const progress = answerBill(bill, answer, setting);
      // Whoever typed the amount must be able to correct it.
      const answered = await storeProgress(change, progress, caller.userId);
      return bringUpToDate(change, answered);
    });
  }

  /** Anyone may add themselves, since that costs nobody else anything. */
  join(
    caller: Caller,
    { userId, billIds, weights }: BillJoining,
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      change.activeMember(userId, 'userId');
      const bills = await billsIn(change);
      for (const id of new Set(billIds)) {
        const stored = billAmong(bills, id);
        if (userId !== caller.userId) requireRightTo(change, caller, stored);
        const before = await bringUpToDate(change, stored);
        const weight = weights?.find(({ billId }) => billId === id);
        const bill = addToBill(before, userId, booksOf(change), weight);
        if (bill === before) continue;
        const { description } = bill;
        change.record({ kind: 'billJoined', description, userId });
        await storeProgress(change, { bill, entries: [] });
      }
    });
  }

  /** A day that has come is posted on the old terms first, even if the timed work has not reached it. */
  #change<Answer>(
    caller: Caller,
    id: string,
    apply: (bill: RecurringBill, change: FlatChange) => Promise<Answer>,
  ): Promise<Answer> {
    return this.writer.inFlat(caller, async (change) => {
      const bill = billAmong(await billsIn(change), id);
      requireRightTo(change, caller, bill);
      // Entries that waited for a weight may now have it, or never get it.
      if (bill.review) await recount(change, { billId: id });
      return apply(await bringUpToDate(change, bill), change);
    });
  }
}
