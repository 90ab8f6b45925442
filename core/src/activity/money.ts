import type { ExpenseContent } from '../contract/expenses.ts';
import { describeChanges } from '../costs/changes.ts';
import type { ActivityWords, Sentences } from './sentences.ts';

interface ExpenseEvent {
  entryId: string;
  description: string;
  amountMinor: number;
  isRefund: boolean;
}

export interface MoneyEvents {
  expenseAdded: ExpenseEvent;
  expenseEdited: { entryId: string } & Record<
    'before' | 'after',
    ExpenseContent
  >;
  expenseDeleted: ExpenseEvent;
  resplitDeclined: ExpenseEvent;
  splitNamed: { name: string };
  splitChanged: { name: string; formerName: string };
  splitDeleted: { name: string };
}

function named(event: ExpenseEvent, { money }: ActivityWords): string {
  return `${event.isRefund ? 'the refund ' : ''}“${event.description}”, ${money(event.amountMinor)}`;
}

export const MONEY_SENTENCES: Sentences<MoneyEvents> = {
  expenseAdded: (event, words) => ({ text: `added ${named(event, words)}` }),
  expenseEdited: (edit, words) => ({
    text: `edited “${edit.after.description}”`,
    details: describeChanges(edit, words),
  }),
  expenseDeleted: (event, words) => ({
    text: `deleted ${named(event, words)}`,
  }),
  resplitDeclined: ({ description }) => ({
    text: `kept the shares of “${description}” as they were`,
  }),
  splitNamed: ({ name }) => ({ text: `saved the split “${name}”` }),
  splitChanged: ({ name, formerName }) => ({
    text: `changed the split “${name}”`,
    details: name === formerName ? [] : [`Name: ${formerName} → ${name}`],
  }),
  splitDeleted: ({ name }) => ({ text: `deleted the split “${name}”` }),
};
