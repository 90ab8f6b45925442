import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney } from '../amounts/amount-format.ts';
import { readSignedAmount } from '../amounts/amount-reading.ts';
import { sumOf } from '../sum.ts';
import { editExpense } from './cost-edit.ts';
import { inputOf } from './cost.ts';
import { expenseFrom } from './expense-from.ts';
import { explainShares } from './explain-share.ts';
import { spanAfter } from './period.ts';
import { joinersOf, recountExpense } from './recount.ts';
import { residentsOf } from './residents.ts';
import { remaindersOf, roundingsOf, suitsSplitByItems } from './split.ts';
import { anyBooks, anyCostInput } from './testing/any-cost.ts';
import { among, booksOf, EUR, SEEDED } from './testing/fixtures.ts';

const ABC = booksOf('ABC');
const APRIL = { from: '2027-04-01', to: '2027-04-30', count: 'lived' };
const stay = (from, to = null) => ({ stays: [{ from, to }] });
const entry = (request, books = ABC, refunded?) =>
  expenseFrom(
    {
      description: 'Gas',
      amountMinor: 3000,
      payerId: 'A',
      date: '2027-05-01',
      ...request,
    },
    books,
    refunded,
  );
const sharesIn = ({ shares }) =>
  Object.fromEntries(
    shares.map(({ userId, shareMinor }) => [userId, shareMinor]),
  );
const item = (amountMinor, names) => ({ amountMinor, userIds: [...names] });
const byShares = (weights, weightDecimals?) => ({
  splitMethod: 'shares' as const,
  weightDecimals,
  participants: Object.entries<number>(weights).map(([userId, weight]) => ({
    userId,
    weight,
  })),
});
const explained = (cost) =>
  explainShares(cost, {
    name: String,
    day: String,
    money: (minor) => formatMoney(minor, EUR),
  });

describe('residents', () => {
  const books = booksOf('ABDE', 'C', {
    B: {
      absences: [
        { id: 'let', from: '2027-04-01', to: '2027-04-30', letTo: 'E' },
      ],
    },
    C: stay(null, '2027-04-10'),
    D: stay('2027-05-10'),
    E: stay('2027-04-01', '2027-04-30'),
  });

  it('are those who live here on the date, or on any day of the period', () => {
    expect(residentsOf({ date: '2027-05-01' }, books.people)).toEqual([
      ...'AB',
    ]);
    expect(
      residentsOf({ date: '2027-05-01', period: APRIL }, books.people),
    ).toEqual([...'ACE']);
  });

  it('share an entry for everyone by their days, without those of a sub-let', () => {
    const period = { ...APRIL, from: '2027-04-21', to: '2027-05-05' };
    expect(sharesIn(entry({ everyone: true, period }, books))).toEqual({
      A: 1500,
      B: 500,
      E: 1000,
    });
  });

  it.each([
    [{ participants: among('BA') }, true],
    [{ participants: among('A') }, undefined],
    [{ participants: among('ABD') }, undefined],
    [{ participants: among('AB'), everyone: false }, undefined],
    [byShares({ A: 1, B: 1 }), undefined],
  ])('make %j for everyone: %s', (split, everyone) => {
    expect(entry({ splitMethod: 'equal', ...split }, books).everyone).toBe(
      everyone,
    );
  });

  it('follow an edit of the date, and stop once people are named', () => {
    const shop = entry({ everyone: true }, books);
    expect(sharesIn(editExpense(shop, { date: '2027-05-10' }, books))).toEqual({
      A: 1000,
      B: 1000,
      D: 1000,
    });
    const named = editExpense(shop, { participants: among('A') }, books);
    expect(sharesIn(editExpense(named, { date: '2027-05-10' }, books))).toEqual(
      { A: 3000 },
    );
  });

  it('do not bring a later joiner into an old shop whose amount is corrected', () => {
    const edit = { amountMinor: 30, date: '2027-05-02' };
    expect(
      sharesIn(editExpense(entry({ everyone: true }), edit, booksOf('ABCD'))),
    ).toEqual({ A: 10, B: 10, C: 10 });
  });
});

describe('a recount by shares', () => {
  const rent = entry({
    everyone: true,
    period: APRIL,
    ...byShares({ A: 14, B: 12, C: 9 }),
  });
  const ABCD = booksOf('ABCD');

  it('never guesses a weight', () => {
    expect(() => recountExpense(rent, ABCD)).toThrow('needs a weight for D');
  });

  it.each([
    [byShares({ A: 14, B: 10, D: 8 }), [14, 12, 9, 8]],
    [byShares({ A: 140, B: 120, D: 85 }, 1), [140, 120, 90, 85]],
    [byShares({ A: 700, B: 600, D: 400 }), [14, 12, 9, 8]],
  ])(
    'takes the weight given in %j on the entry’s own scale',
    (bill, weights) => {
      const { shares } = recountExpense(rent, ABCD, {
        joiners: joinersOf(inputOf(rent), bill),
      });
      expect(shares.map(({ weight }) => weight)).toEqual(weights);
    },
  );
});

describe('by room', () => {
  const rooms = [600, 500, 300].map((rent) => ({
    id: `r${rent}`,
    name: `Room ${rent}`,
    rentMinor: rent * 100,
  }));
  const inRoom = (rent) => ({ rooms: [{ from: null, roomId: `r${rent}` }] });
  const house = (D) => ({
    ...booksOf('ABCD', '', {
      A: inRoom(600),
      B: inRoom(500),
      C: { ...inRoom(300), ...stay(null, '2027-04-20') },
      D,
    }),
    rooms,
  });
  const books = house({ ...inRoom(300), ...stay('2027-04-26') });
  const RENT = { byRoom: true, period: APRIL, amountMinor: 140_000 };
  const rent = entry(RENT, books);

  it('shares an empty room’s days by the other rents, and shows how', () => {
    expect(sharesIn(rent)).toEqual({
      A: 62_728,
      B: 52_272,
      C: 20_000,
      D: 5000,
    });
    expect(explained(rent)[0]).toBe(
      'Room 600 for 30 of 30 days: €1,400.00 ÷ 30 days × (20 days × €600.00 ÷ €1,400.00 + 5 days × €600.00 ÷ €1,100.00 + 5 days × €600.00 ÷ €1,400.00) = €627.27',
    );
  });

  it('keeps the rents that it was posted with', () => {
    const raised = {
      ...books,
      rooms: rooms.map((room) => ({ ...room, rentMinor: 1 })),
    };
    expect(recountExpense(rent, raised)).toEqual(rent);
    expect(
      sharesIn(editExpense(rent, { amountMinor: 280_000 }, raised)).C,
    ).toBe(40_000);
  });

  it('is refused while a room is empty and a resident has none', () => {
    expect(() => entry(RENT, house(stay('2027-04-26')))).toThrow(
      'none is chosen for D',
    );
  });

  it('ends with another method', () => {
    const edited = editExpense(rent, { splitMethod: 'equal' }, books);
    expect([edited.byRoom, edited.rooms, edited.everyone]).toEqual([
      undefined,
      undefined,
      true,
    ]);
  });
});

describe('a receipt', () => {
  const items = [item(2000, 'A'), item(1000, 'B')];

  it.each([
    [
      { amountMinor: 3300, byItems: true, items },
      { A: 2200, B: 1100 },
    ],
    [
      { amountMinor: 2700, byItems: true, items },
      { A: 1800, B: 900 },
    ],
    [
      { everyone: true, items: [item(-600, 'B')] },
      { A: 1200, B: 600, C: 1200 },
    ],
    [
      {
        amountMinor: 2201,
        byItems: true,
        items: [item(2000, 'B'), item(5, 'A'), item(-5, 'A')],
      },
      { A: 0, B: 2201 },
    ],
    [
      {
        amountMinor: 99_000_000,
        byItems: true,
        items: [item(60_000_000, 'A'), item(30_000_000, 'B')],
      },
      { A: 66_000_000, B: 33_000_000 },
    ],
  ])('%j comes to %j', (request, shares) => {
    expect(sharesIn(entry(request))).toEqual(shares);
  });

  it('follows an edit of its items, and explains the proportion', () => {
    const dinner = entry({ amountMinor: 3300, byItems: true, items });
    expect(explained(dinner)[0]).toBe(
      'In proportion to the items: €33.00 × €20.00 ÷ €30.00 = €22.00',
    );
    expect(
      sharesIn(editExpense(dinner, { items: [item(3000, 'BC')] }, ABC)),
    ).toEqual({ B: 1650, C: 1650 });
  });

  it('suits a split by items within a quarter of the amount', () => {
    expect(
      [2399, 2400, 3000, 4000, 4001].map((amount) =>
        suitsSplitByItems(amount, items),
      ),
    ).toEqual([false, true, false, true, false]);
  });

  it('reads a typed minus as a voucher, but not before a sum', () => {
    expect(
      ['−2.00', '-€2', '€-2,00', '3-1', '-3+1'].map(
        (text) => readSignedAmount(text, EUR).amountMinor,
      ),
    ).toEqual([-200, -200, -200, 200, undefined]);
  });

  it('adds up with any vouchers, or names whose share is below zero', () => {
    const anyItem = fc.record({
      amountMinor: fc.integer({ min: -700, max: 900 }).filter(Boolean),
      userIds: fc.subarray([...'ABC'], { minLength: 1 }),
    });
    const outcomes = new Set();
    fc.assert(
      fc.property(
        fc.array(anyItem, { maxLength: 5 }),
        fc.boolean(),
        (others, byItems) => {
          let cost;
          try {
            cost = entry({
              amountMinor: 9001,
              byItems,
              everyone: !byItems,
              items: [item(4000, 'A'), ...others],
            });
          } catch (error: any) {
            return void outcomes.add(error.phrase.code);
          }
          outcomes.add('saved');
          expect(sumOf(Object.values(sharesIn(cost)))).toBe(9001);
          expect(
            Math.min(
              ...Object.values<number>(sharesIn(cost)),
              ...remaindersOf(cost),
            ),
          ).toBeGreaterThanOrEqual(0);
          expect(Math.abs(sumOf(roundingsOf(cost)))).toBeLessThan(20);
        },
      ),
      SEEDED,
    );
    expect(outcomes).toEqual(new Set(['saved', 'shareBelowZero']));
  });
});

it.each([
  [{ everyone: true, items: [item(-6000, 'B')] }, 'share of B below zero'],
  [
    { byItems: true, items: [item(3000, 'A'), item(-1, 'C')] },
    'share of C below zero',
  ],
  [{ byItems: true }, 'needs items'],
  [{ byItems: true, items: [item(1, 'A')], period: APRIL }, 'takes no period'],
  [{ byRoom: true }, 'needs a period'],
  [{ byRoom: true, period: APRIL }, 'no rooms yet'],
  [{ byRoom: true, everyone: true }, 'one way to split'],
  [{ byItems: true, participants: among('A') }, 'one way to split'],
  [{ everyone: true, participants: among('AB') }, 'not everyone'],
  [{ everyone: true, splitMethod: 'exact' }, 'equally or by shares'],
  [{ refundOf: 'id', ...byShares({ A: 1 }) }, 'as that was shared'],
  [{}, 'Choose equal, exact or shares'],
])('refuses %j', (request, message) => {
  expect(() => entry(request)).toThrow(message);
});

it('gives back each share of any expense with a full refund, and half of it with half', () => {
  fc.assert(
    fc.property(anyCostInput, anyBooks, (input, books) => {
      const expense = entry({ ...input }, books);
      for (const amountMinor of [
        input.amountMinor,
        Math.ceil(input.amountMinor / 2),
      ]) {
        const back = sharesIn(
          entry({ amountMinor, refundOf: 'id' }, books, expense),
        );
        for (const { userId, shareMinor } of expense.shares) {
          const miss = Math.abs(
            (back[userId] ?? 0) -
              shareMinor * (amountMinor / input.amountMinor),
          );
          expect(miss).toBeLessThanOrEqual(
            amountMinor === input.amountMinor ? 0 : 1,
          );
        }
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

it.each([
  ['2026-10-01', '2026-12-31', '2027-01-01', '2027-03-31'],
  ['2027-02-01', '2027-02-28', '2027-03-01', '2027-03-31'],
  ['2027-01-20', '2027-02-19', '2027-02-20', '2027-03-19'],
  ['2027-01-04', '2027-01-10', '2027-01-11', '2027-01-17'],
])('follows %s to %s with %s to %s', (first, last, from, to) => {
  expect(spanAfter({ from: first, to: last })).toEqual({ from, to });
});
