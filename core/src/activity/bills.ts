import type { Day } from '../calendar/day.ts';
import { countOf, listInWords } from '../calendar/wording.ts';
import type { BillReview } from '../contract/bills.ts';
import type { Share } from '../contract/costs.ts';
import type { NewSettlement } from '../contract/entries.ts';
import {
  describeCover,
  REVIEW_CAUSES,
  type BillFacts,
} from '../bills/bill-wording.ts';
import {
  describeEdit,
  type ActivitySentence,
  type ActivityWords,
  type Edited,
  type Sentences,
} from './sentences.ts';

interface OfBill {
  description: string;
}

export interface BillEvents {
  billAdded: OfBill & { amountMinor: number | null };
  billEdited: OfBill & Edited<BillFacts>;
  billReviewed: OfBill & Edited<BillFacts>;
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

function billEdit(
  verb: string,
  edit: BillEvents['billEdited'],
  { name, money, day }: ActivityWords,
): ActivitySentence {
  const spellShare = ({ userId, shareMinor, weight }: Share): string =>
    [name(userId), shareMinor ? money(shareMinor) : weight && `× ${weight}`]
      .filter(Boolean)
      .join(' ');
  return {
    text: `${verb} the bill “${edit.description}”`,
    details: describeEdit(edit, {
      description: ['Description', (text) => `“${text}”`],
      amountMinor: [
        'Amount',
        (minor) => (minor ? money(minor) : 'asked each time'),
      ],
      payerIds: ['Paid by', (ids) => listInWords(ids.map(name))],
      everyone: ['Follows moves in and out', (does) => (does ? 'yes' : 'no')],
      shares: [
        'Shared by',
        (shares) =>
          listInWords(shares.map(spellShare)) || 'everyone who lives here',
      ],
      covers: [
        'Covers',
        (covers) => (covers ? describeCover(covers) : 'no period'),
      ],
      schedule: ['Repeats', String],
      dueDay: ['Next due', day],
      endDay: ['Ends', (last) => (last ? day(last) : 'never')],
    }),
  };
}

function payment(
  { fromId, toId, amountMinor }: NewSettlement,
  { name, money }: ActivityWords,
): string {
  return `a payment of ${money(amountMinor)} from ${name(fromId)} to ${name(toId)}`;
}

export const BILL_SENTENCES: Sentences<BillEvents> = {
  billAdded: ({ description, amountMinor }, { money }) => ({
    text: `added the bill “${description}”${amountMinor ? ` of ${money(amountMinor)}` : ''}`,
  }),
  billEdited: (edit, words) => billEdit('edited', edit, words),
  billReviewed: (edit, words) => billEdit('reviewed', edit, words),
  billPaused: ({ description }) => ({ text: `paused “${description}”` }),
  billResumed: ({ description }) => ({ text: `resumed “${description}”` }),
  billStopped: ({ description }) => ({ text: `stopped “${description}”` }),
  billPosted: ({ description, count, amountMinor }, { money }) => ({
    text: `posted “${description}”${count > 1 ? ` ${count} times` : ''}: ${money(amountMinor)}`,
  }),
  billHeld: ({ description, reason }) => ({
    text: `held “${description}” for review`,
    details: [REVIEW_CAUSES[reason]],
  }),
  billAnswered: ({ description, dueDay, amountMinor }, { money, day }) => ({
    text: `gave ${amountMinor ? money(amountMinor) : 'nothing'} as the amount of “${description}” for ${day(dueDay)}`,
  }),
  billJoined: ({ description, userId }, { name }) => ({
    text: `added ${name(userId)} to the bill “${description}”`,
  }),
  paymentRecorded: (event, words) => ({
    text: `recorded ${payment(event, words)}`,
  }),
  paymentVoided: (event, words) => ({
    text: `voided ${payment(event, words)}`,
  }),
  importAdded: ({ rowCount }) => ({
    text: `imported ${countOf(rowCount, 'row')}`,
  }),
  importUndone: ({ rowCount }) => ({
    text: `undid an import of ${countOf(rowCount, 'row')}`,
  }),
};
