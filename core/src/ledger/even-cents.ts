import type { Day } from '../calendar/day.ts';
import type { Share } from '../contract/costs.ts';
import type { EntryContent } from '../contract/entries.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { roundingsOf } from '../costs/split.ts';
import { phrase } from '../language/phrase.ts';
import { msg, t } from '../language/translate.ts';
import { required, RuleError } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { debtsIn } from './statement.ts';

/** Roundings are kept in millionths of a minor unit. */
const ONE_MINOR_UNIT = 1_000_000;
const WORTH_EVENING = 100 * ONE_MINOR_UNIT;
const DESCRIPTION = msg('Evening out the cents');

export interface Rounding {
  userId: string;
  millionths: number;
}

/** What an entry adds to each sharer's rounding. Of one that evens out, nobody's exact fraction is anything. */
export function roundingsIn(entry: ExpenseContent): [string, number][] {
  const roundings = entry.evensCents
    ? entry.shares.map(({ shareMinor }) => shareMinor * ONE_MINOR_UNIT)
    : roundingsOf(entry);
  return entry.shares.map(({ userId }, place) => [
    userId,
    required(roundings[place]),
  ]);
}

export function inMinorUnits(millionths: number): number {
  // Adding zero turns −0 into 0.
  return Math.round(millionths / ONE_MINOR_UNIT) + 0;
}

function gapIn(roundings: Rounding[]): number {
  const all = roundings.map(({ millionths }) => millionths);
  return Math.max(...all) - Math.min(...all);
}

export function isWorthEvening(roundings: Rounding[]): boolean {
  return gapIn(roundings) >= WORTH_EVENING;
}

/** Shares that sum to zero and bring these roundings within one minor unit of each other. None if they already are. */
export function eveningShares(roundings: Rounding[]): Share[] {
  if (gapIn(roundings) <= ONE_MINOR_UNIT) return [];
  const people = roundings.map(({ userId, millionths }) => {
    const wholeMinor = Math.floor(millionths / ONE_MINOR_UNIT);
    return {
      userId,
      wholeMinor,
      fraction: millionths - wholeMinor * ONE_MINOR_UNIT,
    };
  });
  const totalMinor = sumOf(people.map(({ wholeMinor }) => wholeMinor));
  const eachMinor = Math.floor(totalMinor / people.length);
  // Fractions cannot move, so the units that do not divide go where the fraction is smallest.
  const carriers = [...people]
    .sort((a, b) => a.fraction - b.fraction || b.wholeMinor - a.wholeMinor)
    .slice(0, totalMinor - eachMinor * people.length);
  return people
    .map((person) => ({
      userId: person.userId,
      shareMinor:
        eachMinor + (carriers.includes(person) ? 1 : 0) - person.wholeMinor,
    }))
    .filter(({ shareMinor }) => shareMinor !== 0);
}

/** An expense of nothing, whose shares move the cents. */
export function eveningEntry(roundings: Rounding[], date: Day): ExpenseContent {
  const shares = eveningShares(roundings);
  const [first] = shares;
  if (!first) {
    throw new RuleError(
      'conflict',
      phrase('centsAreEven', 'The cents are even: there is nothing to move'),
    );
  }
  return {
    kind: 'expense',
    evensCents: true,
    date,
    description: DESCRIPTION,
    amountMinor: 0,
    payerId: first.userId,
    splitMethod: 'exact',
    shares,
  };
}

/** For a file whose layout has no expense of nothing: evening out becomes the payments that do the same. */
export function withEveningAsPayments<Content extends EntryContent>(
  entries: Content[],
): (Content | EntryContent)[] {
  return entries.flatMap<Content | EntryContent>((entry) => {
    const content: EntryContent = entry;
    if (content.kind === 'settlement' || !content.evensCents) return entry;
    return debtsIn(content).map(({ fromId, toId, amountMinor }) => ({
      kind: 'settlement',
      date: entry.date,
      fromId: toId,
      toId: fromId,
      amountMinor,
    }));
  });
}

/** An expense's description. Nobody typed that of one which evens out, so it is in the reader's language. */
export function titleOf({
  description,
  evensCents,
}: Pick<ExpenseContent, 'description' | 'evensCents'>): string {
  return evensCents ? t(DESCRIPTION) : description;
}
