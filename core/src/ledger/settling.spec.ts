import { describe, expect, it } from 'vitest';
import {
  explainLine,
  overpaymentOf,
  linesOf,
  passedOnIn,
  suggestSettlement,
} from './settling.ts';
import { debtsOf } from './tally.ts';
import {
  among,
  balancesOf,
  expense,
  ledgerOf,
} from '../costs/testing/fixtures.ts';

const balances = balancesOf([666, 100, -333, -433, 0]);

describe('the suggested settlement', () => {
  it('is the smaller of two opposite nets, from the one who owes', () => {
    expect(suggestSettlement(balances, 'A', 'C').payment).toEqual({
      fromId: 'C',
      toId: 'A',
      amountMinor: 333,
    });
    expect(suggestSettlement(balances, 'D', 'B').payment).toEqual({
      fromId: 'D',
      toId: 'B',
      amountMinor: 100,
    });
  });

  it.each([
    ['A', 'B', 'bothAreOwed'],
    ['C', 'D', 'bothOwe'],
    ['E', 'A', 'firstIsSettled'],
    ['A', 'E', 'secondIsSettled'],
  ])('is nothing between %s and %s, because %s', (first, second, reason) => {
    expect(suggestSettlement(balances, first, second)).toEqual({ reason });
  });
});

it.each([
  ['C', 'A', 333, 0],
  ['C', 'A', 400, 67],
  ['D', 'B', 150, 50],
  ['A', 'C', 10, 10],
])(
  'when %s pays %s %i, %i is more than is owed',
  (fromId, toId, amountMinor, over) => {
    expect(overpaymentOf(balances, { fromId, toId, amountMinor })).toBe(over);
  },
);

it('explains why A pays B 110 when A owes B 100 and C 10, and C owes B 100', () => {
  const ledger = ledgerOf([
    expense('B', 100, among('A')),
    expense('C', 10, among('A')),
    expense('B', 100, among('C')),
  ]);
  const fromA = { fromId: 'A', toId: 'B', amountMinor: 110 };
  const fromC = { fromId: 'C', toId: 'B', amountMinor: 90 };

  expect(linesOf([...ledger.plan].reverse(), 'B')).toEqual([fromA, fromC]);
  expect(linesOf(ledger.plan, 'C')).toEqual([fromC]);
  expect(
    explainLine(
      { balances: balancesOf([-110, 200, -90]), plan: ledger.plan },
      fromA,
    ),
  ).toEqual({
    owesMinor: 110,
    isOwedMinor: 200,
    alsoPays: [],
    alsoReceives: [fromC],
  });
  expect(debtsOf(ledger, 'A')).toEqual([
    { userId: 'B', owedMinor: 100 },
    { userId: 'C', owedMinor: 10 },
  ]);
  expect(passedOnIn(fromA, debtsOf(ledger, 'A'))).toBe(10);
  expect(passedOnIn(fromC, debtsOf(ledger, 'C'))).toBe(0);
});
