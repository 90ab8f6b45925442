import { billInputOf } from '../bills/bill-cost.ts';
import { addDays, type Day } from '../calendar/day.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { DaySpan, Participant } from '../contract/costs.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { inputOf, participantsOf, withoutUnused } from '../costs/cost.ts';
import { joinersOf } from '../costs/recount.ts';
import { lastDayOf, livesHereOn, type Presence } from '../people/presence.ts';

interface RosterLine {
  userId: string;
  /** Their latest, as it was typed: 9.5. */
  weight?: number;
  /** The bill had posted up to this day when they joined it. */
  joinedAfter?: Day;
  /** The due days on which they were on it, and were left out for not living here. */
  passedOver?: DaySpan;
}

/** Everyone who has been on a bill. It outlives the bill's edits and its end, since its entries do. */
export type Roster = RosterLine[];

/** Takes in a bill as it is now, with the expenses that it has just posted. */
export function rosterAfter(
  roster: Roster,
  bill: RecurringBill,
  posted: ExpenseContent[],
): Roster {
  const { participants, weightDecimals = 0 } = billInputOf(bill);
  const postedUntil = posted[0]
    ? addDays(posted[0].date, -1)
    : bill.lastPostedDay;
  const lines = new Map(roster.map((line) => [line.userId, line]));
  for (const { userId, weight } of participants) {
    const known = lines.get(userId) ?? {
      userId,
      joinedAfter: postedUntil ?? undefined,
    };
    const missed = posted
      .filter(
        (expense) =>
          !expense.everyone &&
          participantsOf(expense).every((other) => other.userId !== userId),
      )
      .map(({ date }) => date);
    const [from, to] = [known.passedOver?.from ?? missed[0], missed.at(-1)];
    lines.set(
      userId,
      withoutUnused({
        ...known,
        weight: weight ? weight / 10 ** weightDecimals : known.weight,
        passedOver: from && to ? { from, to } : known.passedOver,
      }),
    );
  }
  return [...lines.values()];
}

/** A person counts once, with the member's line or else the name's. */
export function mergePersonInRoster(
  roster: Roster,
  { fromId, intoId }: { fromId: string; intoId: string },
): Roster {
  const hasMember = roster.some(({ userId }) => userId === intoId);
  return roster.flatMap((line) => {
    if (line.userId !== fromId) return line;
    return hasMember ? [] : { ...line, userId: intoId };
  });
}

/** Those whom an entry takes in from its bill, with their weights on its scale. */
export function joinersFrom(
  roster: Roster,
  expense: ExpenseContent,
  people: readonly Presence[],
): Participant[] {
  const { date, period, everyone, splitMethod } = expense;
  const posted = inputOf(expense);
  const participants = roster.filter(
    ({ userId, joinedAfter = '', passedOver }) => {
      const person = people.find((known) => known.userId === userId);
      if (!person) return false;
      // These only show the scale, and nobody retypes the weight of someone who is leaving.
      if (posted.participants.some((known) => known.userId === userId)) {
        return lastDayOf(person) === null;
      }
      if (everyone) return true;
      if (period) return date <= joinedAfter;
      return (
        passedOver &&
        passedOver.from <= date &&
        date <= passedOver.to &&
        livesHereOn(person, date)
      );
    },
  );
  return joinersOf(posted, { splitMethod, participants }).filter(
    ({ weight }) => weight || splitMethod !== 'shares',
  );
}
