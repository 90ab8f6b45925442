import {
  addMonths,
  changedFields,
  LAST_DAY_OF_MONTH,
  leaversOn,
  newBillSchema,
  peopleOnBill,
  periodOf,
  residentsOf,
  staysPaused,
  type BillCover,
  type BillEdit,
  type Dated,
  type Day,
  type Member,
  type MoneyFormat,
  type RecurringBill,
} from '@flatmate/core';
import * as z from 'zod';
import {
  blankCostDraft,
  costDraftOf,
  itemsAmong,
  withoutPayers,
  type CostDraft,
} from '../form/cost-draft';
import { idsOf, type Roster } from '../form/split-draft';
import { whoCanBeNamed, type FlatBooks } from '../form/use-books';

export const BILL_FIELDS = newBillSchema
  .pick({
    frequency: true,
    interval: true,
    weekdays: true,
    weeksOfMonth: true,
    dueDay: true,
    endDay: true,
  })
  .required()
  .extend({ dayOfMonth: z.int().nullable() });
export type BillFields = z.infer<typeof BILL_FIELDS>;

export interface BillDraft extends CostDraft, BillFields {
  /** Until the user chooses, it goes by how often the bill repeats. */
  covers: BillCover | null | 'usual';
}

export const FROM_ITS_DUE_DAY: BillCover = { side: 'after', count: 'lived' };

/** Exact amounts and items take no account of days. */
export function countsDays({ split: { choice } }: BillDraft): boolean {
  return choice !== 'exact' && choice !== 'byItems';
}

/** A monthly bill is for its month unless the user says otherwise, and one by room always has a period. */
export function coversOf(draft: BillDraft): BillCover | null {
  const usual = draft.frequency === 'monthly' ? FROM_ITS_DUE_DAY : null;
  const covers = draft.covers === 'usual' ? usual : draft.covers;
  if (draft.split.choice === 'byRoom') {
    return { ...(covers ?? FROM_ITS_DUE_DAY), count: 'lived' };
  }
  return countsDays(draft) ? covers : null;
}

function billFieldsOf(
  bill: Partial<RecurringBill> & { dueDay: Day },
): BillFields {
  const { frequency, dayOfMonth } = bill;
  return {
    frequency:
      frequency === 'daily' || frequency === 'weekly' ? frequency : 'monthly',
    interval: bill.interval ?? 1,
    weekdays: bill.weekdays ?? [],
    weeksOfMonth: bill.weeksOfMonth ?? [],
    dayOfMonth: dayOfMonth === LAST_DAY_OF_MONTH ? dayOfMonth : null,
    dueDay: bill.dueDay,
    endDay: bill.endDay ?? null,
  };
}

export function newBillDraft(payerId: string, today: Day): BillDraft {
  const cost = blankCostDraft(payerId);
  return {
    ...cost,
    ...billFieldsOf({ dueDay: addMonths(today, 1, 1) }),
    covers: 'usual',
    split: { ...cost.split, everyone: true },
  };
}

/** As it is stored, against which a save finds its changes. */
export function draftOfBill(
  bill: RecurringBill,
  format: MoneyFormat,
): BillDraft {
  const cost = costDraftOf(bill, format);
  return {
    ...cost,
    ...billFieldsOf(bill),
    covers: bill.covers,
    split: { ...cost.split, everyone: bill.everyone || !!bill.byRoom },
  };
}

function datedOn(bill: RecurringBill, date: Day): Dated {
  return { date, period: periodOf(bill, date) };
}

/** Those who live here, and leavers on the bill who lived here on a day that it is next for. */
export function whoCanShare(books: FlatBooks, bill?: RecurringBill): Member[] {
  // A paused bill skips its past days.
  const leaverIds =
    bill && !staysPaused(bill)
      ? leaversOn(datedOn(bill, bill.dueDay), books.people).filter((id) =>
          peopleOnBill(bill).includes(id),
        )
      : [];
  return whoCanBeNamed(books, leaverIds);
}

/** The bill without those who are gone by its next day, which is what a review saves unless more is changed. */
export function draftToReview(
  bill: RecurringBill,
  books: FlatBooks,
): BillDraft {
  const { date, period } = datedOn(bill, bill.dueDay);
  const nameableIds = idsOf(whoCanShare(books, bill));
  const goneBy = (day: Day): string[] =>
    idsOf(
      books.people.filter(
        ({ userId, stays }) =>
          !nameableIds.includes(userId) || (stays.at(-1)?.to ?? day) < day,
      ),
    );
  const goneIds = goneBy(period?.from ?? date);
  const isHere = (userId: string): boolean => !goneIds.includes(userId);
  const draft = withoutPayers(draftOfBill(bill, books.format), goneBy(date));
  return {
    ...draft,
    items: itemsAmong(draft.items, isHere),
    split: {
      ...draft.split,
      tickedIds: draft.split.tickedIds?.filter(isHere) ?? null,
    },
  };
}

export function billRosterOf(
  next: Dated,
  books: FlatBooks,
  bill?: RecurringBill,
): Roster {
  return {
    residentIds: residentsOf(next, books.people),
    weighableIds: idsOf(whoCanBeNamed(books, [])),
    awaitedIds: bill?.review?.reason === 'weight' ? bill.review.userIds : [],
  };
}

/** A new day or frequency resets what refines it, so that goes along as the form shows it. */
export function changedBillFields(
  stored: BillDraft,
  draft: BillDraft,
): BillEdit {
  const { interval, weekdays, weeksOfMonth, dayOfMonth } = draft;
  const { frequency, dueDay, endDay } = draft;
  const refinements = { interval, weekdays, weeksOfMonth, dayOfMonth };
  const changed = changedFields<BillFields & Pick<BillEdit, 'covers'>>(
    { ...stored, covers: coversOf(stored) },
    { ...refinements, frequency, dueDay, endDay, covers: coversOf(draft) },
  );
  return changed.dueDay || changed.frequency
    ? { ...changed, ...refinements }
    : changed;
}
