import { describe, expect, it } from 'vitest';
import { expenseOfBill } from '../bills/bill-cost.ts';
import { billFrom, editBill } from '../bills/bill-terms.ts';
import { billFactsOf } from '../bills/bill-wording.ts';
import { newBillSchema } from '../contract/bills.ts';
import { plainCostSchema } from '../contract/costs.ts';
import { newExpenseSchema } from '../contract/expenses.ts';
import { briefChange, describeChanges } from './changes.ts';
import { editExpense } from './cost-edit.ts';
import { expenseFrom } from './expense-from.ts';
import { recountExpense } from './recount.ts';
import { booksOf } from './testing/fixtures.ts';

const SAMPLES = {
  description: ['Gas', 'Oil'],
  note: ['Meter: 1234\nEstimated', 'Read'],
  category: ['rent', 'groceries'],
};
const books = booksOf('ABC');
const setting = { books, today: '2027-01-04', postedDays: [] };
const COST = {
  description: 'Any',
  amountMinor: 900,
  payerId: 'A',
  everyone: true,
};
const date = '2027-02-01';
const changesOf = (before, after) =>
  describeChanges(briefChange({ before, after }), {
    name: String,
    money: String,
    day: String,
  });

describe.each(Object.keys(plainCostSchema.shape))(
  'the plain field %s',
  (name) => {
    const [first, second] = SAMPLES[name].map((value) => ({ [name]: value }));
    const expense = expenseFrom({ ...COST, ...first, date }, books);
    const bill: any = billFrom(
      { ...COST, ...first, frequency: 'monthly', dueDay: date },
      setting,
    );

    it('passes both schemas, and outlasts other edits, a recount and posting', () => {
      for (const kept of [
        newExpenseSchema.partial().parse(first),
        newBillSchema.partial().parse(first),
        editExpense(expense, { amountMinor: 30 }, books),
        editExpense(expense, { payerId: 'B' }, books),
        recountExpense(expense, books),
        editBill(bill, { amountMinor: 30 }, setting),
        expenseOfBill(bill, { date, amountMinor: 900 }, books),
      ]) {
        expect(kept).toMatchObject(first);
      }
    });

    it('is edited, and told in the same line for an expense and a bill', () => {
      const lines = changesOf(expense, editExpense(expense, second, books));
      expect(lines).toHaveLength(1);
      expect(
        changesOf(
          billFactsOf(bill),
          billFactsOf(editBill(bill, second, setting)),
        ),
      ).toEqual(lines);
    });

    if (name === 'description') return;
    it('is cleared by null', () => {
      expect(editExpense(expense, { [name]: null }, books)).not.toHaveProperty(
        name,
      );
      expect(editBill(bill, { [name]: null }, setting)).not.toHaveProperty(
        name,
      );
    });
  },
);

it('tells an edit of a bill that 1.1 recorded', () => {
  expect(
    changesOf(
      { payerIds: ['A'], schedule: 'Every week' },
      { payerIds: ['B'], schedule: 'Every day' },
    ),
  ).toEqual(['Paid by: A → B', 'Repeats: Every week → Every day']);
});
