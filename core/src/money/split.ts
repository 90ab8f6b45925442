import type {
  Cost,
  CostInput,
  Participant,
  Share,
} from '../contract/ledger.ts';
import { RuleError } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { formatMoney, type MoneyFormat } from './amount-format.ts';

export type Split = Pick<
  CostInput,
  'amountMinor' | 'splitMethod' | 'participants'
>;

function refuse(message: string): never {
  throw new RuleError('invalid', message, { field: 'participants' });
}

/** Each part rounded down. The largest product, 10^12, is exact, and so is a division without a rest. */
function flooredParts(amountMinor: number, people: Participant[]): number[] {
  const totalWeight = sumOf(people.map(({ weight = 1 }) => weight));
  return people.map(({ weight = 1 }) => {
    const product = amountMinor * weight;
    return (product - (product % totalWeight)) / totalWeight;
  });
}

function divide(amountMinor: number, people: Participant[]): Share[] {
  const parts = flooredParts(amountMinor, people);
  const remainder = amountMinor - sumOf(parts);
  return people.map((person, place) => ({
    ...person,
    shareMinor: (parts[place] ?? 0) + (place < remainder ? 1 : 0),
  }));
}

/** Positive when some of the amount is still unassigned, negative when the shares exceed it. */
export function unassignedOf({
  amountMinor,
  participants,
}: Omit<Split, 'splitMethod'>): number {
  return (
    amountMinor - sumOf(participants.map(({ shareMinor = 0 }) => shareMinor))
  );
}

/** "€0.01 left" or "€2.00 over". */
export function describeUnassigned(
  unassignedMinor: number,
  format: MoneyFormat,
): string {
  return `${formatMoney(Math.abs(unassignedMinor), format)} ${unassignedMinor > 0 ? 'left' : 'over'}`;
}

/** The shares in join order, which is also who carries the remainder, one minor unit each. */
export function splitAmount(
  split: Split,
  joinOrder: string[],
  format: MoneyFormat,
): Share[] {
  const { amountMinor, splitMethod, participants } = split;
  if (
    new Set(participants.map(({ userId }) => userId)).size < participants.length
  ) {
    refuse('Nobody can be listed twice');
  }
  const people = [...participants].sort(
    (a, b) => joinOrder.indexOf(a.userId) - joinOrder.indexOf(b.userId),
  );

  switch (splitMethod) {
    case 'equal':
      return divide(
        amountMinor,
        people.map(({ userId }) => ({ userId })),
      );
    case 'shares':
      return divide(
        amountMinor,
        people.map(({ userId, weight }) => ({
          userId,
          weight:
            weight ?? refuse('A split by shares needs a weight for everyone'),
        })),
      );
    case 'exact': {
      const shares = people.map(({ userId, shareMinor }) => ({
        userId,
        shareMinor:
          shareMinor ?? refuse('An exact split needs an amount for everyone'),
      }));
      const unassigned = unassignedOf(split);
      if (unassigned !== 0) {
        refuse(
          `The shares must add up to ${formatMoney(amountMinor, format)}: ${describeUnassigned(unassigned, format)}`,
        );
      }
      return shares;
    }
  }
}

/** For each share, the minor unit that it carries beyond its even part: 1 or 0. */
export function remaindersOf({
  amountMinor,
  splitMethod,
  shares,
}: Pick<Cost, 'amountMinor' | 'splitMethod' | 'shares'>): number[] {
  if (splitMethod === 'exact') return shares.map(() => 0);
  const parts = flooredParts(amountMinor, shares);
  return shares.map(
    ({ shareMinor }, place) => shareMinor - (parts[place] ?? 0),
  );
}
