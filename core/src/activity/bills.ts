import type { Day } from '../calendar/day.ts';
import { REVIEW_CAUSES } from '../bills/bill-wording.ts';
import type { BillReview } from '../contract/bills.ts';
import type { NewSettlement } from '../contract/entries.ts';
import { describeChanges, type CostChange } from '../costs/changes.ts';
import { t, type MessageValues } from '../language/index.ts';
import type { ActivityWords, Sentences } from './sentences.ts';

interface OfBill {
  description: string;
}

export interface BillEvents {
  billAdded: OfBill & { amountMinor: number | null };
  billEdited: OfBill & CostChange;
  billReviewed: OfBill & CostChange;
  billPaused: OfBill;
  billResumed: OfBill;
  billStopped: OfBill;
  billPosted: OfBill & { count: number; amountMinor: number };
  billHeld: OfBill & Pick<BillReview, 'reason'>;
  billAnswered: OfBill & { dueDay: Day; amountMinor: number | null };
  billJoined: OfBill & { userId: string };
  paymentRecorded: NewSettlement;
  paymentVoided: NewSettlement;
  importAdded: { rowCount: number };
  importUndone: { rowCount: number };
}

function paymentValues(
  { fromId, toId, amountMinor }: NewSettlement,
  { actor, name, money }: ActivityWords & { actor: string },
): MessageValues {
  return {
    actor,
    amount: money(amountMinor),
    from: name(fromId),
    to: name(toId),
  };
}

export const BILL_SENTENCES: Sentences<BillEvents> = {
  billAdded: ({ description, amountMinor }, { actor, money }) => ({
    text: amountMinor
      ? t('{actor} added the bill “{description}” of {amount}', {
          actor,
          description,
          amount: money(amountMinor),
        })
      : t('{actor} added the bill “{description}”', { actor, description }),
  }),
  billEdited: (edit, words) => ({
    text: t('{actor} edited the bill “{description}”', {
      actor: words.actor,
      description: edit.description,
    }),
    details: describeChanges(edit, words),
  }),
  billReviewed: (edit, words) => ({
    text: t('{actor} reviewed the bill “{description}”', {
      actor: words.actor,
      description: edit.description,
    }),
    details: describeChanges(edit, words),
  }),
  billPaused: ({ description }, { actor }) => ({
    text: t('{actor} paused “{description}”', { actor, description }),
  }),
  billResumed: ({ description }, { actor }) => ({
    text: t('{actor} resumed “{description}”', { actor, description }),
  }),
  billStopped: ({ description }, { actor }) => ({
    text: t('{actor} stopped “{description}”', { actor, description }),
  }),
  billPosted: ({ description, count, amountMinor }, { actor, money }) => ({
    text: t(
      '{count, plural, =1 {{actor} posted “{description}”: {amount}} other {{actor} posted “{description}” # times: {amount}}}',
      { actor, description, count, amount: money(amountMinor) },
    ),
  }),
  billHeld: ({ description, reason }, { actor }) => ({
    text: t('{actor} held “{description}” for review', { actor, description }),
    details: [t(REVIEW_CAUSES[reason])],
  }),
  billAnswered: (
    { description, dueDay, amountMinor },
    { actor, money, day },
  ) => ({
    text: amountMinor
      ? t('{actor} gave {amount} as the amount of “{description}” for {day}', {
          actor,
          description,
          amount: money(amountMinor),
          day: day(dueDay),
        })
      : t('{actor} gave nothing as the amount of “{description}” for {day}', {
          actor,
          description,
          day: day(dueDay),
        }),
  }),
  billJoined: ({ description, userId }, { actor, name }) => ({
    text: t('{actor} added {name} to the bill “{description}”', {
      actor,
      description,
      name: name(userId),
    }),
  }),
  paymentRecorded: (event, words) => ({
    text: t(
      '{actor} recorded a payment of {amount} from {from} to {to}',
      paymentValues(event, words),
    ),
  }),
  paymentVoided: (event, words) => ({
    text: t(
      '{actor} voided a payment of {amount} from {from} to {to}',
      paymentValues(event, words),
    ),
  }),
  importAdded: ({ rowCount }, { actor }) => ({
    text: t('{actor} imported {rowCount, plural, one {# row} other {# rows}}', {
      actor,
      rowCount,
    }),
  }),
  importUndone: ({ rowCount }, { actor }) => ({
    text: t(
      '{actor} undid an import of {rowCount, plural, one {# row} other {# rows}}',
      { actor, rowCount },
    ),
  }),
};
