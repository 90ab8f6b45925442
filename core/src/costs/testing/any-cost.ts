import fc from 'fast-check';
import { addDays } from '../../calendar/day.ts';
import type { CostInput, SplitInput } from '../../contract/costs.ts';
import { sumOf } from '../../sum.ts';
import type { Books } from '../books.ts';
import { booksOf } from './fixtures.ts';

export const EVERYONE = [...'ABCDEFGHIJKL'];

const dayAfter = (count: number) => addDays('2027-01-01', count);
const some = fc.shuffledSubarray(EVERYONE, { minLength: 1 });

/** In order, and apart. */
const spans = fc
  .uniqueArray(fc.integer({ min: -10, max: 70 }), { maxLength: 6 })
  .map((ends) =>
    ends
      .sort((a, b) => a - b)
      .flatMap((end, place) =>
        place % 2
          ? [{ from: dayAfter(ends[place - 1]!), to: dayAfter(end) }]
          : [],
      ),
  );

/** A is always at home, so that every period has a day that counts. */
export const anyBooks: fc.Arbitrary<Books> = fc
  .array(fc.record({ stays: spans, absences: spans }), {
    minLength: 11,
    maxLength: 11,
  })
  .map((others) =>
    booksOf(
      EVERYONE.join(''),
      '',
      Object.fromEntries(
        others.map(({ stays, absences }, place) => [
          EVERYONE[place + 1],
          {
            stays,
            absences: absences.map((span) => ({ ...span, id: span.from })),
          },
        ]),
      ),
    ),
  );

export const anyPeriod = fc
  .tuple(
    fc.nat(30),
    fc.nat(60),
    fc.constantFrom('lived' as const, 'home' as const),
  )
  .map(([start, length, count]) => ({
    from: dayAfter(start),
    to: dayAfter(start + length),
    count,
  }));

/** Positive parts that add up to the amount, for as many of these people as it can serve. */
function cutUp(amountMinor: number, userIds: string[], cuts: number[]) {
  const inner = cuts
    .slice(0, userIds.length - 1)
    .map((cut) => cut % amountMinor);
  const ends = [...new Set([0, ...inner, amountMinor])].sort((a, b) => a - b);
  return ends.slice(1).map((end, place) => ({
    userId: userIds[place]!,
    partMinor: end - ends[place]!,
  }));
}

const numbers = (max: number) =>
  fc.array(fc.integer({ min: 1, max }), { minLength: 12, maxLength: 12 });

/** Any sound request: every method, with and without payers, items and a period. */
export const anyCostInput: fc.Arbitrary<CostInput & SplitInput> = fc
  .record({
    splitMethod: fc.constantFrom(...(['equal', 'shares', 'exact'] as const)),
    restMinor: fc.oneof(fc.nat(30), fc.nat(90_000_000)),
    sharerIds: some.map((userIds) => [...new Set(['A', ...userIds])]),
    payerIds: some,
    weights: numbers(10_000),
    cuts: numbers(100_000_000),
    items: fc.array(
      fc.record({
        amountMinor: fc.integer({ min: 1, max: 5_000 }),
        userIds: some,
      }),
      { maxLength: 5 },
    ),
    period: fc.option(anyPeriod),
  })
  .map(({ restMinor, sharerIds, payerIds, weights, cuts, ...input }) => {
    const isExact = input.splitMethod === 'exact';
    const items = isExact ? [] : input.items;
    const amountMinor =
      restMinor + sumOf(items.map((item) => item.amountMinor)) || 1;
    return {
      ...input,
      description: 'Gas',
      amountMinor,
      items,
      payers: cutUp(amountMinor, payerIds, cuts).map(
        ({ userId, partMinor }) => ({
          userId,
          paidMinor: partMinor,
        }),
      ),
      participants: isExact
        ? cutUp(amountMinor, sharerIds, weights).map(
            ({ userId, partMinor }) => ({
              userId,
              shareMinor: partMinor,
            }),
          )
        : sharerIds.map((userId, place) => ({
            userId,
            weight: weights[place],
          })),
    };
  });
