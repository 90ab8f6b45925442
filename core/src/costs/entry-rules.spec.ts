import { describe, expect, it } from 'vitest';
import type { Expense } from '../contract/entries.ts';
import { contentOf, editExpense } from './cost-edit.ts';
import { costFrom } from './cost-from.ts';
import { lastSplitFor, leaversAffected } from './entry-rules.ts';
import { among, expense, booksOf } from './testing/fixtures.ts';

const stored = (payerId: string, amountMinor: number, names: string) =>
  ({
    ...expense(payerId, amountMinor, among(names)),
    description: 'Gas',
  }) as Expense;

describe('a new expense', () => {
  const input = {
    description: 'Gas',
    amountMinor: 100,
    payerId: 'A',
    splitMethod: 'equal' as const,
    participants: among('AB'),
  };

  it('cannot name a leaver or a stranger', () => {
    expect(() => costFrom(input, booksOf('A', 'B'))).toThrow('has left');
    expect(() => costFrom(input, booksOf('B', 'A'))).toThrow('has left');
    expect(() => costFrom(input, booksOf('A'))).toThrow('not in this flat');
  });
});

describe('an edit', () => {
  it('keeps an expense for B alone', () => {
    const before = stored('A', 2000, 'B');
    expect(editExpense(before, {}, booksOf('ABC'))).toEqual(contentOf(before));
  });

  it('keeps a payer who has left, but adds no other leaver', () => {
    const before = stored('A', 2000, 'AB');
    const books = booksOf('B', 'AC');
    expect(editExpense(before, { description: 'Power' }, books).payerId).toBe(
      'A',
    );
    expect(() =>
      editExpense(before, { participants: among('ABC') }, books),
    ).toThrow('has left');
  });

  it('keeps the stored shares unless the amount or the split changes', () => {
    const before = {
      ...stored('A', 101, 'AB'),
      shares: [
        { userId: 'B', shareMinor: 51 },
        { userId: 'A', shareMinor: 50 },
      ],
    };
    const books = booksOf('AB');
    expect(
      editExpense(
        before,
        { participants: among('AB'), date: '2027-01-09' },
        books,
      ).shares,
    ).toEqual(before.shares);

    const after = editExpense(before, { amountMinor: 103 }, books);
    expect(after.shares).toEqual([
      { userId: 'A', shareMinor: 52 },
      { userId: 'B', shareMinor: 51 },
    ]);
    expect(after).toEqual({
      ...before,
      amountMinor: 103,
      shares: after.shares,
    });
  });

  it('concerns a leaver only when their net moves', () => {
    const { people } = booksOf('AB', 'C');
    const removed = [stored('A', 900, 'ABC')];
    expect(
      leaversAffected({ removed, added: [stored('B', 900, 'ABC')] }, people),
    ).toEqual([]);
    expect(
      leaversAffected({ removed, added: [stored('A', 990, 'ABC')] }, people),
    ).toMatchObject([{ userId: 'C', status: 'left' }]);
  });
});

it('offers the split of the same description, or else of the last expense that I added', () => {
  const added = (
    description: string,
    createdBy: string,
    day: number,
    changes = {},
  ) =>
    ({
      ...stored('A', 100, 'AB'),
      description,
      createdBy,
      createdAt: `2027-01-0${day}T10:00:00Z`,
      ...changes,
    }) as Expense;
  const entries = [
    added('Soap', 'A', 1),
    added('Milk', 'A', 2),
    added('Gas', 'B', 3),
    added('Rent', 'A', 4, { billId: 'bill' }),
    added('Typo', 'A', 5, { deletedAt: '2027-01-05T11:00:00Z' }),
  ];
  const offered = (userId: string, description: string) =>
    lastSplitFor(entries, { userId, description })?.description;

  expect(offered('A', ' gas')).toBe('Gas');
  expect(offered('A', 'Tea')).toBe('Milk');
  expect(offered('C', 'Tea')).toBeUndefined();
});
