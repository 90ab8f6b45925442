import type { Participant, SplitInput } from '../contract/costs.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { LIMITS } from '../contract/limits.ts';
import { roomsAsPosted } from '../rooms/occupancy.ts';
import { sumOf } from '../sum.ts';
import { everybodyIn, type Books } from './books.ts';
import { costFrom } from './cost-from.ts';
import { inputOf, withoutUnused } from './cost.ts';

function notAmong(people: Participant[], known: Participant[]): Participant[] {
  return people.filter(({ userId }) =>
    known.every((other) => other.userId !== userId),
  );
}

/**
 * Those whom a bill has gained since it posted an entry, with their weights on the entry's scale. If every weight was
 * retyped meanwhile, 14 as 700, theirs are brought back in the same proportion.
 */
export function joinersOf(entry: SplitInput, bill: SplitInput): Participant[] {
  const pairs = entry.participants.flatMap(({ userId, weight: posted }) => {
    const current = bill.participants.find(
      (known) => known.userId === userId,
    )?.weight;
    return posted && current ? { posted, current } : [];
  });
  const [entryUnit, billUnit] = [
    10 ** (entry.weightDecimals ?? 0),
    10 ** (bill.weightDecimals ?? 0),
  ];
  const isRetyped =
    pairs.length > 0 &&
    pairs.every(
      ({ posted, current }) => posted * billUnit !== current * entryUnit,
    );
  const scale = isRetyped
    ? sumOf(pairs.map(({ posted }) => posted)) /
      sumOf(pairs.map(({ current }) => current))
    : entryUnit / billUnit;
  return notAmong(bill.participants, entry.participants).map(
    ({ userId, weight }) =>
      withoutUnused({ userId, weight: weight && weight * scale }),
  );
}

/** Moves the decimal point as far as a joiner's weight needs and the limit allows, and rounds what is left. */
function withWholeWeights(
  participants: Participant[],
  weightDecimals = 0,
): Omit<SplitInput, 'splitMethod'> {
  const weights = participants.map(({ weight = 1 }) => weight);
  const isWhole = (weight: number): boolean =>
    Math.abs(weight - Math.round(weight)) < 1e-6;
  const scaled = (change: (weight: number) => number): Participant[] =>
    participants.map((person) => ({
      ...person,
      weight: person.weight && change(person.weight),
    }));
  return weights.every(isWhole) || Math.max(...weights) * 10 > LIMITS.weight
    ? {
        participants: scaled((weight) => Math.max(1, Math.round(weight))),
        weightDecimals,
      }
    : withWholeWeights(
        scaled((weight) => weight * 10),
        weightDecimals + 1,
      );
}

/**
 * An entry by today's stays, rooms and absences, at the rents that it was posted with. `joiners` come into an entry
 * among named people, and give weights to the residents of one for everyone. A missing weight is refused, never guessed.
 */
export function recountExpense(
  expense: ExpenseContent,
  books: Books,
  { joiners = [] }: { joiners?: Participant[] } = {},
): ExpenseContent {
  const { kind, date, refundOf } = expense;
  const input = inputOf(expense);
  const { participants, weightDecimals } = input;
  const cost = costFrom(
    {
      ...input,
      ...withWholeWeights(
        [...participants, ...notAmong(joiners, participants)],
        weightDecimals,
      ),
      date,
    },
    { ...books, rooms: roomsAsPosted(expense.rooms, books.rooms) },
    everybodyIn(books),
  );
  return withoutUnused({ kind, date, refundOf, ...cost });
}
