import type { Sentences } from './sentences.ts';

export interface MoneyEvents {
  expenseDeleted: { description: string };
}

export const MONEY_SENTENCES: Sentences<MoneyEvents> = {
  expenseDeleted: ({ description }) => ({ text: `deleted “${description}”` }),
};
