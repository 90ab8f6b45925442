import type { Day } from '../calendar/index.ts';
import type { Chore, Effort, Handover } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { leadOver, loadsOf, type MemberLoad } from './fairness.ts';
import { peopleOn, upcomingDays } from './forecast.ts';
import { dayToBeHome, isHome, type Household } from './household.ts';
import { bestOption, searchEvenPicks, type Option } from './local-search.ts';
import { startWith } from './order.ts';
import { rotaOf, rotaSpanFrom } from './rota.ts';

/** With no lighter peak, a smaller gain in spread than this is not worth moving turns for. */
const WORTHWHILE_SPREAD = 0.98;

export interface EvenOutProposal {
  handovers: Handover[];
  before: MemberLoad[];
  after: MemberLoad[];
}

/** Weighs chores when each has moved on by so many places, once for each number in `shifts`. */
type Scales = (chores: readonly Chore[], shifts: number[]) => Option[];

function placeAfter({ rotation, rotationIndex }: Chore, shift: number): number {
  return shift === 0
    ? rotationIndex
    : (rotationIndex + shift) % rotation.length;
}

function starterAfter(chore: Chore, shift: number): string {
  return required(
    shift === 0 ? chore.assigneeId : chore.rotation[placeAfter(chore, shift)],
  );
}

function scalesFor(household: Household, efforts: readonly Effort[]): Scales {
  const { lastDay, weekCount, weekOf } = rotaSpanFrom(household.today);
  const firstCells = new Map<string | null, number>(
    [...household.members.keys()].map((id, row) => [id, row * weekCount]),
  );
  const leads = new Map<string | null, number>(
    efforts.map((effort) => [effort.userId, leadOver(effort)]),
  );
  return (chores, shifts) => {
    // The days are the same whoever starts, so they are worked out once.
    const dated = chores.map((chore) => {
      const days = upcomingDays(chore, household, { until: lastDay });
      return { chore, days, weeks: days.map(weekOf) };
    });
    return shifts.map((shift) => {
      const loads = new Int32Array(firstCells.size * weekCount);
      const option = { loads, repeats: 0, lean: 0 };
      for (const { chore, days, weeks } of dated) {
        const moved = { ...chore, rotationIndex: placeAfter(chore, shift) };
        peopleOn(moved, days, household).forEach(({ assigneeId }, at) => {
          const first = firstCells.get(assigneeId);
          if (first === undefined) return;
          const cell = first + required(weeks[at]);
          loads[cell] = (loads[cell] ?? 0) + chore.xpValue;
          option.lean += chore.xpValue * (leads.get(assigneeId) ?? 0);
          if (at === 0 && assigneeId === chore.lastCompletion?.userId) {
            option.repeats += 1;
          }
        });
      }
      return option;
    });
  };
}

/** None first, then each number of places that gives all these chores to someone else who is home. */
function shiftsOf(chores: readonly Chore[], household: Household): number[] {
  const isPossible = (shift: number): boolean =>
    shift === 0 ||
    chores.every((chore) => {
      const userId = starterAfter(chore, shift);
      return (
        userId !== chore.assigneeId &&
        isHome(household, userId, dayToBeHome(chore.dueDay, household))
      );
    });
  return [...required(chores[0]).rotation.keys()].filter(isPossible);
}

/** An overdue turn stays with whoever let it slip, and a swap or a debt is a promise already made. */
export function canHandOver(chore: Chore, today: Day): boolean {
  return (
    chore.status === 'pending' &&
    chore.rotation.length > 1 &&
    chore.swap === null &&
    Object.keys(chore.turnBalances).length === 0 &&
    chore.passesOn === 'turn' &&
    chore.dueDay !== null &&
    chore.dueDay >= today
  );
}

/** Chores that go round together move by the same number of places, or not at all. */
function bundlesOf(chores: readonly Chore[]): Chore[][] {
  const bundles = new Map<string, Chore[]>();
  for (const chore of chores) {
    if (chore.status !== 'pending') continue;
    const key = chore.sharedRotationId ?? chore.id;
    bundles.set(key, [...(bundles.get(key) ?? []), chore]);
  }
  return [...bundles.values()];
}

/** Lightens the heaviest week. Among equally even answers it avoids repeats, then loads those whom `efforts` shows behind. */
export function proposeEvenOut(
  chores: readonly Chore[],
  household: Household,
  efforts: readonly Effort[] = [],
): EvenOutProposal {
  const weigh = scalesFor(household, efforts);
  const fixed: Chore[] = [];
  const movable: { bundle: Chore[]; shifts: number[] }[] = [];
  for (const bundle of bundlesOf(chores)) {
    if (bundle.every((chore) => canHandOver(chore, household.today))) {
      movable.push({ bundle, shifts: shiftsOf(bundle, household) });
    } else {
      fixed.push(...bundle);
    }
  }

  const { picks, before, after } = searchEvenPicks(
    required(weigh(fixed, [0])[0]),
    movable.map(({ bundle, shifts }) => weigh(bundle, shifts)),
  );
  const isWorthwhile =
    after.peak < before.peak ||
    after.spread < before.spread * WORTHWHILE_SPREAD;
  const handovers = movable.flatMap(({ bundle, shifts }, item) => {
    const shift = required(shifts[required(picks[item])]);
    if (!isWorthwhile || shift === 0) return [];
    return bundle.map((chore) => ({
      choreId: chore.id,
      turn: chore.turn,
      fromId: starterAfter(chore, 0),
      toId: starterAfter(chore, shift),
    }));
  });

  const takers = new Map(handovers.map(({ choreId, toId }) => [choreId, toId]));
  const evened = chores.map((chore) => {
    const toId = takers.get(chore.id);
    return toId ? startWith(chore, toId, household) : chore;
  });
  return {
    handovers,
    before: loadsOf(rotaOf(chores, household)),
    after: loadsOf(rotaOf(evened, household)),
  };
}

/** Who should start a new rotating chore, given the others. Its present assignee wins a tie. */
export function suggestStarter(
  chore: Chore,
  others: readonly Chore[],
  household: Household,
): string {
  const weigh = scalesFor(household, []);
  const shifts = shiftsOf([chore], household);
  const rest = required(weigh(others, [0])[0]);
  const best = bestOption(rest, weigh([chore], shifts), 0);
  return starterAfter(chore, required(shifts[best]));
}
