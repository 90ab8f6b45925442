import { addDays, addMonths, daysBetween, type Day } from '../calendar/day.ts';
import type { CostPeriod, DaySpan, Sharer } from '../contract/costs.ts';
import { LIMITS } from '../contract/limits.ts';
import { phrase, type Phrase } from '../language/index.ts';
import { subLetsOf, type Presence } from '../people/presence.ts';
import { required } from '../rule-error.ts';
import { sumOf } from '../sum.ts';

const EPOCH = '1970-01-01';

/** Reading and writing days is most of a preview's work, and each keystroke meets the same ones again. */
function remembering<Key, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    if (known.size > 4 * LIMITS.periodDays) known.clear();
    const value = known.get(key) ?? compute(key);
    known.set(key, value);
    return value;
  };
}

const numberOf = remembering((day: Day) => daysBetween(EPOCH, day));
const dayNumbered = remembering((number: number) => addDays(EPOCH, number));

export function dayCountOf(spans: DaySpan[]): number {
  return sumOf(spans.map(({ from, to }) => numberOf(to) - numberOf(from) + 1));
}

/** Why no cost can have this period, whoever shares it. */
export function periodProblem(period: DaySpan): Phrase | null {
  const excess = dayCountOf([period]) - LIMITS.periodDays;
  if (period.to < period.from) {
    return phrase('periodBackwards', 'A period cannot end before it begins');
  }
  return excess > 0
    ? phrase(
        'periodTooLong',
        'A period can be at most {most, number} days: {excess, plural, one {# day} other {# days}} too many',
        { most: LIMITS.periodDays, excess },
      )
    : null;
}

/** The days of a period that count for someone, as the fewest spans. */
export function countedDays(
  { stays, absences }: Presence,
  period: CostPeriod,
): DaySpan[] {
  // One spare place at the end closes the last span.
  const counts = new Uint8Array(dayCountOf([period]) + 1);
  const length = counts.length - 1;
  const first = numberOf(period.from);
  const placeOf = (day: Day, shift: number): number =>
    Math.max(0, Math.min(length, numberOf(day) - first + shift));
  for (const { from, to } of stays) {
    counts.fill(1, from ? placeOf(from, 0) : 0, to ? placeOf(to, 1) : length);
  }
  const gaps = period.count === 'home' ? absences : subLetsOf({ absences });
  for (const { from, to } of gaps) {
    counts.fill(0, placeOf(from, 0), placeOf(to, 1));
  }

  const spans: DaySpan[] = [];
  for (let start = counts.indexOf(1); start !== -1;) {
    const end = counts.indexOf(0, start);
    spans.push({
      from: dayNumbered(first + start),
      to: dayNumbered(first + end - 1),
    });
    start = counts.indexOf(1, end);
  }
  return spans;
}

/** A run of days on which the same people lived here. */
export interface Stretch extends DaySpan {
  sharers: Sharer[];
}

/** In order, without the days on which nobody lived here. */
export function stretchesOf(sharers: Sharer[]): Stretch[] {
  const spans = sharers.flatMap((sharer) =>
    (sharer.days ?? []).map(({ from, to }) => ({
      sharer,
      start: numberOf(from),
      end: numberOf(to) + 1,
    })),
  );
  const turns = [
    ...new Set(spans.flatMap(({ start, end }) => [start, end])),
  ].sort((a, b) => a - b);
  return turns.flatMap((turn, place) => {
    const here = spans.filter(({ start, end }) => start <= turn && turn < end);
    if (here.length === 0) return [];
    return {
      from: dayNumbered(turn),
      to: dayNumbered(required(turns[place + 1]) - 1),
      sharers: here.map(({ sharer }) => sharer),
    };
  });
}

export function weightOf(sharers: Sharer[]): number {
  return sumOf(sharers.map(({ weight = 1 }) => weight));
}

/** Whole numbers in proportion to what each should bear. */
export function portionsOf(sharers: Sharer[], period?: CostPeriod): bigint[] {
  if (period?.count !== 'lived') {
    return sharers.map(({ weight = 1, days }) =>
      BigInt(weight * (days ? dayCountOf(days) : 1)),
    );
  }
  // Each day is divided by the weight living here on it, so all are put over one denominator.
  const stretches = stretchesOf(sharers);
  const denominator = [
    ...new Set(stretches.map((stretch) => weightOf(stretch.sharers))),
  ].reduce((product, weight) => product * BigInt(weight), 1n);
  const perWeight = new Map<Sharer, bigint>();
  for (const stretch of stretches) {
    const part =
      (BigInt(dayCountOf([stretch])) * denominator) /
      BigInt(weightOf(stretch.sharers));
    for (const sharer of stretch.sharers) {
      perWeight.set(sharer, (perWeight.get(sharer) ?? 0n) + part);
    }
  }
  return sharers.map(
    (sharer) => (perWeight.get(sharer) ?? 0n) * BigInt(sharer.weight ?? 1),
  );
}

/** The days that follow a span: as many months as it has, or else as many days. */
export function spanAfter(span: DaySpan): DaySpan {
  const from = addDays(span.to, 1);
  const dayCount = dayCountOf([span]);
  const months = Math.round((dayCount * 12) / 365);
  const next =
    addMonths(span.from, months) === from
      ? addMonths(span.from, 2 * months)
      : addDays(from, dayCount);
  return { from, to: addDays(next, -1) };
}
