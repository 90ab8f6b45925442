import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { JOIN_ORDER, SEEDED } from '../money/testing/fixtures.ts';
import { sumOf } from '../sum.ts';
import { roundRow } from './fractions.ts';
import { bookingsOf, mostEntriesOf, netsOfRows, rowOf } from './rows.ts';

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

describe('turning a row into entries', () => {
  it('keeps the spare cent where the file put it', () => {
    expect(bookingsOf(row(1000, [-333, 667, -334]), [...'ABC'])).toMatchObject([
      {
        payerId: 'B',
        amountMinor: 1000,
        splitMethod: 'exact',
        shares: shares({ A: 333, B: 333, C: 334 }),
      },
    ]);
  });

  it('makes one expense for each payer, which together cost what the row does', () => {
    expect(bookingsOf(row(3001, [700, 300, -1000]), [...'ABC'])).toMatchObject([
      { payerId: 'A', amountMinor: 1701, shares: shares({ A: 1001, C: 700 }) },
      { payerId: 'B', amountMinor: 1300, shares: shares({ B: 1000, C: 300 }) },
    ]);
  });

  it('makes one settlement for each receiver', () => {
    expect(
      bookingsOf(row(900, [-600, 900, -300], true), [...'ABC']),
    ).toMatchObject([
      { kind: 'settlement', fromId: 'B', toId: 'A', amountMinor: 600 },
      { kind: 'settlement', fromId: 'B', toId: 'C', amountMinor: 300 },
    ]);
  });

  it('adds up two columns that are one person', () => {
    expect(bookingsOf(row(900, [600, -300, -300]), [...'ABA'])).toMatchObject([
      { payerId: 'A', amountMinor: 900, shares: shares({ A: 600, B: 300 }) },
    ]);
    expect(bookingsOf(row(900, [900, 0, -900], true), [...'ABA'])).toEqual([]);
  });

  it('moves every net by exactly its cell, with valid entries', () => {
    const someCells = fc.array(fc.integer({ min: -5000, max: 5000 }), {
      minLength: 1,
      maxLength: 11,
    });
    fc.assert(
      fc.property(
        someCells,
        fc.nat(5000),
        fc.boolean(),
        (some, restMinor, isPayment) => {
          const cells = [...some, 0 - sumOf(some)];
          const userIds = JOIN_ORDER.slice(0, cells.length);
          const lentMinor = sumOf(cells.filter((cell) => cell > 0));
          fc.pre(lentMinor > 0);
          const source = row(
            lentMinor + (isPayment ? 0 : restMinor),
            cells,
            isPayment,
          );
          const bookings = bookingsOf(source, userIds);

          const rows = bookings.map((booking) => rowOf(booking, userIds));
          expect(
            netsOfRows(
              rows,
              cells.map(() => 0),
            ),
          ).toEqual(cells);
          expect(sumOf(bookings.map(({ amountMinor }) => amountMinor))).toBe(
            source.costMinor,
          );
          expect(bookings.length).toBeLessThanOrEqual(mostEntriesOf(source));
          for (const booking of bookings) {
            if (booking.kind === 'settlement') continue;
            const amounts = booking.shares.map(({ shareMinor }) => shareMinor);
            expect(Math.min(...amounts)).toBeGreaterThan(0);
            expect(sumOf(amounts)).toBe(booking.amountMinor);
          }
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
