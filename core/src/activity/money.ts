import { describeChanges, type CostChange } from '../costs/changes.ts';
import { msg, t } from '../language/index.ts';
import { describeEdit, editBetween, type Sentences } from './sentences.ts';

interface ExpenseEvent {
  entryId: string;
  description: string;
  amountMinor: number;
  isRefund: boolean;
}

export interface MoneyEvents {
  expenseAdded: ExpenseEvent;
  expenseEdited: { entryId: string } & CostChange;
  expenseDeleted: ExpenseEvent;
  resplitDeclined: ExpenseEvent;
  splitNamed: { name: string };
  splitChanged: { name: string; formerName: string };
  splitDeleted: { name: string };
  /** Null when expenses go back to starting equally among everyone. */
  defaultSplitChosen: { name: string | null };
}

export const MONEY_SENTENCES: Sentences<MoneyEvents> = {
  expenseAdded: ({ description, amountMinor, isRefund }, { actor, money }) => {
    const values = { actor, description, amount: money(amountMinor) };
    return {
      text: isRefund
        ? t('{actor} added the refund “{description}”, {amount}', values)
        : t('{actor} added “{description}”, {amount}', values),
    };
  },
  expenseEdited: (edit, words) => ({
    text: t('{actor} edited “{description}”', {
      actor: words.actor,
      description: edit.after.description ?? '',
    }),
    details: describeChanges(edit, words),
  }),
  expenseDeleted: (
    { description, amountMinor, isRefund },
    { actor, money },
  ) => {
    const values = { actor, description, amount: money(amountMinor) };
    return {
      text: isRefund
        ? t('{actor} deleted the refund “{description}”, {amount}', values)
        : t('{actor} deleted “{description}”, {amount}', values),
    };
  },
  resplitDeclined: ({ description }, { actor }) => ({
    text: t('{actor} kept the shares of “{description}” as they were', {
      actor,
      description,
    }),
  }),
  splitNamed: ({ name }, { actor }) => ({
    text: t('{actor} saved the split “{name}”', { actor, name }),
  }),
  splitChanged: ({ name, formerName }, { actor }) => ({
    text: t('{actor} changed the split “{name}”', { actor, name }),
    details: describeEdit(editBetween({ name: formerName }, { name }), {
      name: [msg('Name'), String],
    }),
  }),
  splitDeleted: ({ name }, { actor }) => ({
    text: t('{actor} deleted the split “{name}”', { actor, name }),
  }),
  defaultSplitChosen: ({ name }, { actor }) => ({
    text:
      name === null
        ? t('{actor} made an equal split the default again', { actor })
        : t('{actor} made “{name}” the default split', { actor, name }),
  }),
};
