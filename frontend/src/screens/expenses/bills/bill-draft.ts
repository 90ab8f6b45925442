import {
  addMonths,
  changedFields,
  LAST_DAY_OF_MONTH,
  leaversOn,
  newBillSchema,
  peopleOnBill,
  periodOf,
  staysPaused,
  type BillCover,
  type BillEdit,
  type Day,
  type Member,
  type MoneyFormat,
  type RecurringBill,
} from '@flatmate/core';
import * as z from 'zod';
import {
  changedCost,
  costDraftOf,
  type CostDraft,
  type OpenCostInput,
} from '../form/cost-draft';

export const BILL_FIELDS = newBillSchema
  .pick({
    frequency: true,
    interval: true,
    weekdays: true,
    weeksOfMonth: true,
    dueDay: true,
    endDay: true,
    everyone: true,
  })
  .required()
  .extend({
    dayOfMonth: z.int().nullable(),
    covers: z.custom<BillCover | null>(),
  });
export type BillFields = z.infer<typeof BILL_FIELDS>;
export type BillDraft = CostDraft & BillFields;
type BillOutput = OpenCostInput & BillFields;

interface Reader {
  myId: string;
  format: MoneyFormat;
}

function billFieldsOf(
  bill: RecurringBill | undefined,
  firstDay: Day,
): BillFields {
  const { frequency, dayOfMonth } = bill ?? {};
  return {
    frequency:
      frequency === 'daily' || frequency === 'weekly' ? frequency : 'monthly',
    interval: bill?.interval ?? 1,
    weekdays: bill?.weekdays ?? [],
    weeksOfMonth: bill?.weeksOfMonth ?? [],
    dayOfMonth: dayOfMonth === LAST_DAY_OF_MONTH ? dayOfMonth : null,
    dueDay: bill?.dueDay ?? firstDay,
    endDay: bill?.endDay ?? null,
    everyone: bill?.everyone ?? false,
    covers: bill?.covers ?? null,
  };
}

/** Those who live here, and leavers on the bill who lived here on a day that it is next for. */
export function whoCanShare(members: Member[], bill?: RecurringBill): Member[] {
  // A paused bill skips its past days.
  const leaverIds =
    bill && !staysPaused(bill)
      ? leaversOn(
          { date: bill.dueDay, period: periodOf(bill, bill.dueDay) },
          members,
        ).filter((id) => peopleOnBill(bill).includes(id))
      : [];
  return members.filter(
    ({ userId, status }) => status === 'active' || leaverIds.includes(userId),
  );
}

/** The bill's cost without anyone else, which is what a review saves unless more is changed. No leaver pays. */
function costAmong(
  people: Member[],
  bill: RecurringBill | undefined,
  reader: Reader,
): CostDraft {
  const isHere = (id: string): boolean =>
    people.some(({ userId }) => userId === id);
  const canPay = (id: string): boolean =>
    people.some(({ userId, status }) => userId === id && status === 'active');
  const like = bill && {
    ...bill,
    payerId: canPay(bill.payerId) ? bill.payerId : '',
    payers: bill.payers?.filter(({ userId }) => canPay(userId)),
    items: bill.items
      ?.map((item) => ({ ...item, userIds: item.userIds.filter(isHere) }))
      .filter(({ userIds }) => userIds.length > 0),
  };
  return costDraftOf({ like, people, ...reader });
}

/** What the form opens with, and the bill as it is stored, against which a save finds its changes. */
export function billDraftsOf(
  bill: RecurringBill | undefined,
  members: Member[],
  { today, ...reader }: Reader & { today: Day },
): { opened: BillDraft; stored: BillDraft } {
  const people = whoCanShare(members, bill);
  const fields = billFieldsOf(bill, addMonths(today, 1, 1));
  const like = bill;
  const named = bill?.everyone ? people : members;
  return {
    opened: { ...costAmong(people, like, reader), ...fields },
    stored: { ...costDraftOf({ like, people: named, ...reader }), ...fields },
  };
}

/** A new day or frequency resets what refines it, so that goes along as the form shows it. */
export function changedBillFields(
  opened: BillFields,
  fields: BillFields,
): BillEdit {
  const { interval, weekdays, weeksOfMonth, dayOfMonth } = fields;
  const { frequency, dueDay, endDay, everyone, covers } = fields;
  const refinements = { interval, weekdays, weeksOfMonth, dayOfMonth };
  const changed = changedFields<BillFields>(opened, {
    ...refinements,
    ...{ frequency, dueDay, endDay, everyone, covers },
  });
  return changed.dueDay || changed.frequency
    ? { ...changed, ...refinements }
    : changed;
}

export function billEditOf(
  stored: BillDraft,
  output: BillOutput,
  format: MoneyFormat,
): BillEdit {
  const { everyone, splitMethod, participants, weightDecimals } = output;
  const edit = {
    ...changedCost(stored, output, format),
    ...changedBillFields(stored, output),
  };
  // Whether it is for everyone is part of the split, which goes whole.
  return edit.splitMethod || edit.everyone !== undefined
    ? { ...edit, everyone, splitMethod, participants, weightDecimals }
    : edit;
}
