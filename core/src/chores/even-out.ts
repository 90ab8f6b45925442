import type { Day } from '../calendar/index.ts';
import type { Chore, Handover } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { loadsOf, type MemberLoad } from './fairness.ts';
import { isAwayOn, type Household } from './household.ts';
import {
  addLoads,
  mostEvenOption,
  searchEvenPicks,
  type Loads,
} from './local-search.ts';
import { rotaOf, rotaSpanFrom, upcomingTurns } from './rota.ts';
import { seatAfter, seatOf } from './rotation.ts';

/** With no lighter peak, a smaller gain in spread than this is not worth moving turns for. */
const WORTHWHILE_SPREAD = 0.98;

export interface EvenOutProposal {
  handovers: Handover[];
  before: MemberLoad[];
  after: MemberLoad[];
}

interface Scales {
  /** The load of chores as they stand. */
  weigh: (chores: readonly Chore[]) => Loads;
  /** The load of chores that rotate, for each of `starterIds` taking the next turn. */
  weighStarters: (chores: readonly Chore[], starterIds: string[]) => Loads[];
}

function scalesFor(household: Household, today: Day): Scales {
  const { lastDay, weekCount, weekOf } = rotaSpanFrom(today);
  const firstCells = new Map<string | null, number>(
    [...household.members.keys()].map((id, row) => [id, row * weekCount]),
  );
  const blank = (): Loads => new Int32Array(firstCells.size * weekCount);
  const turnsOf = (chore: Chore) =>
    upcomingTurns(chore, household, today, { until: lastDay }).map(
      ({ dueDay, assigneeId }) => ({
        dueDay,
        assigneeId,
        week: weekOf(dueDay),
      }),
    );
  const add = (loads: Loads, id: string | null, week: number, xp: number) => {
    const first = firstCells.get(id);
    if (first === undefined) return;
    loads[first + week] = (loads[first + week] ?? 0) + xp;
  };

  return {
    weigh(chores) {
      const loads = blank();
      for (const chore of chores) {
        for (const { assigneeId, week } of turnsOf(chore)) {
          add(loads, assigneeId, week, chore.xpValue);
        }
      }
      return loads;
    },
    weighStarters(chores, starterIds) {
      // The days are the same whoever starts, so they are worked out once.
      const dated = chores.map((chore) => ({ chore, turns: turnsOf(chore) }));
      return starterIds.map((starterId) => {
        const loads = blank();
        for (const { chore, turns } of dated) {
          let seat = seatOf(chore.rotation, starterId);
          turns.forEach(({ dueDay, week }, index) => {
            if (index > 0) {
              seat = seatAfter(chore.rotation, seat, dueDay, household);
            }
            add(loads, seat.assigneeId, week, chore.xpValue);
          });
        }
        return loads;
      });
    },
  };
}

/** The assignee first, then everyone else who could take the next turn of all these chores. */
function startersOf(chores: readonly Chore[], household: Household): string[] {
  const { assigneeId, rotation } = required(chores[0]);
  const canStart = (userId: string): boolean =>
    userId !== assigneeId &&
    chores.every(
      (chore) =>
        chore.rotation.includes(userId) &&
        !isAwayOn(household, userId, chore.dueDay),
    );
  return [required(assigneeId), ...rotation.filter(canStart)];
}

/** An overdue turn stays with whoever let it slip, and a swap is a promise already made. */
export function canHandOver(chore: Chore, today: Day): boolean {
  return (
    chore.status === 'pending' &&
    chore.rotation.length > 1 &&
    chore.swap === null &&
    chore.dueDay >= today
  );
}

/** Chores that go round together move as one, or not at all. */
function bundlesOf(chores: readonly Chore[]): Chore[][] {
  const bundles = new Map<string, Chore[]>();
  for (const chore of chores) {
    if (chore.status !== 'pending') continue;
    const key = `${chore.sharedRotationId ?? chore.id}:${chore.assigneeId}`;
    bundles.set(key, [...(bundles.get(key) ?? []), chore]);
  }
  return [...bundles.values()];
}

export function proposeEvenOut(
  chores: readonly Chore[],
  household: Household,
  today: Day,
): EvenOutProposal {
  const scales = scalesFor(household, today);
  const fixed = scales.weigh([]);
  const movable: { bundle: Chore[]; starterIds: string[] }[] = [];
  for (const bundle of bundlesOf(chores)) {
    if (bundle.every((chore) => canHandOver(chore, today))) {
      movable.push({ bundle, starterIds: startersOf(bundle, household) });
    } else {
      addLoads(fixed, scales.weigh(bundle));
    }
  }

  const { picks, before, after } = searchEvenPicks(
    fixed,
    movable.map(({ bundle, starterIds }) =>
      scales.weighStarters(bundle, starterIds),
    ),
  );
  const isWorthwhile =
    after.peak < before.peak ||
    after.spread < before.spread * WORTHWHILE_SPREAD;
  const handovers = movable.flatMap(({ bundle, starterIds }, item) => {
    const fromId = required(starterIds[0]);
    const toId = required(starterIds[required(picks[item])]);
    return isWorthwhile && toId !== fromId
      ? bundle.map(({ id, turn }) => ({ choreId: id, turn, fromId, toId }))
      : [];
  });

  const takers = new Map(handovers.map(({ choreId, toId }) => [choreId, toId]));
  const evened = chores.map((chore) => {
    const toId = takers.get(chore.id);
    return toId ? { ...chore, ...seatOf(chore.rotation, toId) } : chore;
  });
  return {
    handovers,
    before: loadsOf(rotaOf(chores, household, today)),
    after: loadsOf(rotaOf(evened, household, today)),
  };
}

/** Who should start a new rotating chore, given the others. Its present assignee wins a tie. */
export function suggestStarter(
  chore: Chore,
  others: readonly Chore[],
  household: Household,
  today: Day,
): string {
  const scales = scalesFor(household, today);
  const starterIds = startersOf([chore], household);
  const options = scales.weighStarters([chore], starterIds);
  return required(starterIds[mostEvenOption(scales.weigh(others), options, 0)]);
}
