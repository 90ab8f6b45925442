import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { costFrom } from '../costs/cost-from.ts';
import { inputOf } from '../costs/cost.ts';
import { booksOf, JOIN_ORDER, SEEDED } from '../costs/testing/fixtures.ts';
import { sumOf } from '../sum.ts';
import { roundRow } from './fractions.ts';
import { contentOfRow, rowOf } from './rows.ts';

const row = (costMinor, cells, isPayment = false) => ({
  date: '2026-01-03',
  description: 'Sofa',
  isPayment,
  costMinor,
  cells,
});
const shares = (byUser) =>
  Object.entries(byUser).map(([userId, shareMinor]) => ({
    userId,
    shareMinor,
  }));

describe('turning a row into an entry', () => {
  const contentOf = (source, people = 'ABC') =>
    contentOfRow(source, [...people]);

  it('keeps the spare cent where the file put it', () => {
    expect(contentOf(row(1000, [-333, 667, -334]))).toMatchObject({
      payerId: 'B',
      amountMinor: 1000,
      splitMethod: 'exact',
      shares: shares({ A: 333, B: 333, C: 334 }),
    });
  });

  it('gives several payers the rest of the cost evenly', () => {
    expect(contentOf(row(3001, [700, 300, -1000]))).toMatchObject({
      amountMinor: 3001,
      payers: [
        { userId: 'A', paidMinor: 1701 },
        { userId: 'B', paidMinor: 1300 },
      ],
      shares: shares({ A: 1001, B: 1000, C: 1000 }),
    });
  });

  it('makes a refund of a negative cost', () => {
    expect(contentOf(row(-1000, [-666, 333, 333]))).toMatchObject({
      kind: 'refund',
      payerId: 'A',
      amountMinor: 1000,
      shares: shares({ A: 334, B: 333, C: 333 }),
    });
  });

  it('makes a settlement of a payment', () => {
    expect(contentOf(row(900, [-900, 900, 0], true))).toMatchObject({
      kind: 'settlement',
      fromId: 'B',
      toId: 'A',
      amountMinor: 900,
    });
  });

  it('adds up two columns that are one person', () => {
    expect(contentOf(row(900, [600, -300, -300]), 'ABA')).toMatchObject({
      payerId: 'A',
      amountMinor: 900,
      shares: shares({ A: 600, B: 300 }),
    });
    expect(contentOf(row(900, [900, 0, -900], true), 'ABA')).toBeUndefined();
  });

  it('gives the row back, and is what a member could have entered', () => {
    const someCells = fc.array(fc.integer({ min: -5000, max: 5000 }), {
      minLength: 1,
      maxLength: 11,
    });
    const books = booksOf(JOIN_ORDER.join(''));
    fc.assert(
      fc.property(
        someCells,
        fc.nat(5000),
        fc.constantFrom(1, -1),
        (some, restMinor, sign) => {
          const cells = [...some, 0 - sumOf(some)];
          const userIds = JOIN_ORDER.slice(0, cells.length);
          const lentMinor = sumOf(cells.filter((cell) => cell > 0));
          fc.pre(lentMinor > 0);
          const source = row(sign * (lentMinor + restMinor), cells);
          const content: any = contentOfRow(source, userIds);

          expect(JSON.stringify(rowOf(content, userIds))).toBe(
            JSON.stringify(source),
          );
          expect(content).toMatchObject(costFrom(inputOf(content), books));
        },
      ),
      SEEDED,
    );
  });
});

describe('rounding a row', () => {
  it('moves each cell by less than one unit, and keeps the sum at zero and the cost large enough', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -5000, max: 5000 }), { maxLength: 11 }),
        (some) => {
          const cells = [...some, 0 - sumOf(some)];
          const lent = (amounts) =>
            sumOf(amounts.filter((amount) => amount > 0));
          const rounded = roundRow(row(lent(cells), cells), 100);
          expect(sumOf(rounded.cells)).toBe(0);
          expect(rounded.costMinor).toBeGreaterThanOrEqual(lent(rounded.cells));
          rounded.cells.forEach((cell, column) =>
            expect(Math.abs(cell * 100 - cells[column])).toBeLessThan(100),
          );
        },
      ),
      SEEDED,
    );
  });
});
