import fc from 'fast-check';
import { expect, it } from 'vitest';
import { among, expense, ledgerOf, SEEDED } from '../costs/testing/fixtures.ts';
import { sumOf } from '../sum.ts';
import { eveningEntry, eveningShares } from './even-cents.ts';
import { netOf } from './ledger-state.ts';
import { debtsOf, totalsOf } from './tally.ts';

it('brings any roundings within one minor unit of each other, and then has nothing to move', () => {
  const anyRoundings = fc.array(fc.integer({ min: -2e9, max: 2e9 }), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(anyRoundings, (all) => {
      const before = all.map((millionths, place) => ({
        userId: String(place),
        millionths,
      }));
      const shares = eveningShares(before);
      const after = before.map(({ userId, millionths }) => ({
        userId,
        millionths:
          millionths +
          1e6 *
            (shares.find((share) => share.userId === userId)?.shareMinor ?? 0),
      }));
      const left = after.map(({ millionths }) => millionths);
      expect(sumOf(shares.map(({ shareMinor }) => shareMinor))).toBe(0);
      expect(Math.max(...left) - Math.min(...left)).toBeLessThanOrEqual(1e6);
      expect(eveningShares(after)).toEqual([]);
    }),
    SEEDED,
  );
});

it('leaves each of six within a cent of their exact share of 2,000 expenses', () => {
  const people = [...'ABCDEF'];
  const amounts = fc.sample(fc.integer({ min: 100, max: 20_000 }), {
    seed: 1,
    numRuns: 2000,
  });
  const exactMinor = sumOf(amounts) / people.length;
  const posted = ledgerOf(
    amounts.map((amount) => expense('F', amount, among('ABCDEF'))),
  );
  expect(totalsOf(posted, 'A').sharesMinor - exactMinor).toBeGreaterThan(700);

  const roundings = people.map((userId) => ({
    userId,
    millionths: posted.roundings[userId],
  }));
  const evened = ledgerOf([eveningEntry(roundings, '2027-01-04')], posted);
  for (const userId of people) {
    expect(
      Math.abs(totalsOf(evened, userId).sharesMinor - exactMinor),
    ).toBeLessThan(1);
    const debts = debtsOf(evened, userId).map(({ owedMinor }) => owedMinor);
    expect(netOf(evened, userId) + sumOf(debts)).toBe(0);
  }
});
