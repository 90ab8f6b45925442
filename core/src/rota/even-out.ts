import type { Day } from '../calendar/index.ts';
import type { Chore, Effort, Handover } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { leadOver, loadOf, type MemberLoad } from './fairness.ts';
import { atComingTurn, peopleOn, upcomingDays } from './forecast.ts';
import { dayToBeHome, isHome, type Household } from '../chores/household.ts';
import {
  bestOption,
  searchEvenPicks,
  totalOf,
  type Option,
  type Outcome,
  type Total,
} from './local-search.ts';
import { rotaSpanFrom } from './rota.ts';

/** With no lighter peak, a smaller gain in spread than this is not worth moving turns for. */
const WORTHWHILE_SPREAD = 0.98;

export interface EvenOutProposal {
  handovers: Handover[];
  before: MemberLoad[];
  after: MemberLoad[];
}

interface Scales {
  /** Weighs chores when each has moved on by so many places, once for each number in `shifts`. */
  weigh: (chores: readonly Chore[], shifts: number[]) => Option[];
  weighAsTheyAre: (chores: readonly Chore[]) => Total;
  loadsIn: (outcome: Outcome) => MemberLoad[];
}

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

  function weigh(chores: readonly Chore[], shifts: number[]): Option[] {
    const options = shifts.map((): Option => ({
      loads: [],
      repeats: 0,
      lean: 0,
    }));
    for (const stored of chores) {
      const chore = atComingTurn(stored, household);
      // The days are the same whoever starts, so they are worked out once.
      const days = upcomingDays(chore, household, { until: lastDay });
      const weeks = days.map(weekOf);
      const { xpValue: xp, lastCompletion } = chore;
      const moved = { ...chore };
      options.forEach((option, index) => {
        moved.rotationIndex = placeAfter(chore, required(shifts[index]));
        peopleOn(moved, days, household).forEach(({ assigneeId }, at) => {
          const first = firstCells.get(assigneeId);
          if (first === undefined) return;
          option.loads.push({ cell: first + required(weeks[at]), xp });
          option.lean += xp * (leads.get(assigneeId) ?? 0);
          if (at === 0 && assigneeId === lastCompletion?.userId) {
            option.repeats += 1;
          }
        });
      });
    }
    return options;
  }

  return {
    weigh,
    weighAsTheyAre: (chores) =>
      totalOf(firstCells.size * weekCount, weigh(chores, [0])),
    loadsIn: ({ xpByCell }) =>
      [...household.members.keys()].map((userId, row) =>
        loadOf(userId, [
          ...xpByCell.subarray(row * weekCount, (row + 1) * weekCount),
        ]),
      ),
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

/** An overdue turn stays with whoever let it slip, and a swap, a move or a debt is a promise already made. A wheel is even as it is. */
export function canHandOver(chore: Chore, today: Day): boolean {
  return (
    chore.status === 'pending' &&
    chore.rotation.length > 1 &&
    chore.wheelId === null &&
    chore.movedFrom === null &&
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
  const { weigh, weighAsTheyAre, loadsIn } = scalesFor(household, efforts);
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
    weighAsTheyAre(fixed),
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
  return {
    handovers,
    before: loadsIn(before),
    after: loadsIn(isWorthwhile ? after : before),
  };
}

/** Who should start a new rotating chore, given the others. Its present assignee wins a tie. */
export function suggestStarter(
  chore: Chore,
  others: readonly Chore[],
  household: Household,
): string {
  const { weigh, weighAsTheyAre } = scalesFor(household, []);
  const shifts = shiftsOf([chore], household);
  const best = bestOption(weighAsTheyAre(others), weigh([chore], shifts), 0);
  return starterAfter(chore, required(shifts[best]));
}
