import type { Day } from '../calendar/index.ts';
import type { Chore, Handover } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { loadsOf, type MemberLoad } from './fairness.ts';
import { peopleOn, upcomingDays } from './forecast.ts';
import { dayToBeHome, isHome, type Household } from './household.ts';
import {
  addLoads,
  mostEvenOption,
  searchEvenPicks,
  type Loads,
} from './local-search.ts';
import { startWith } from './order.ts';
import { rotaOf, rotaSpanFrom } from './rota.ts';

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

function scalesFor(household: Household): Scales {
  const { lastDay, weekCount, weekOf } = rotaSpanFrom(household.today);
  const firstCells = new Map<string | null, number>(
    [...household.members.keys()].map((id, row) => [id, row * weekCount]),
  );
  const blank = (): Loads => new Int32Array(firstCells.size * weekCount);
  const datesOf = (chore: Chore) => {
    const days = upcomingDays(chore, household, { until: lastDay });
    return { chore, days, weeks: days.map(weekOf) };
  };
  const weighDated = (dated: ReturnType<typeof datesOf>[]): Loads => {
    const loads = blank();
    for (const { chore, days, weeks } of dated) {
      peopleOn(chore, days, household).forEach(({ assigneeId }, at) => {
        const first = firstCells.get(assigneeId);
        if (first === undefined) return;
        const cell = first + required(weeks[at]);
        loads[cell] = (loads[cell] ?? 0) + chore.xpValue;
      });
    }
    return loads;
  };

  return {
    weigh: (chores) => weighDated(chores.map(datesOf)),
    weighStarters(chores, starterIds) {
      // The days are the same whoever starts, so they are worked out once.
      const dated = chores.map(datesOf);
      return starterIds.map((starterId) =>
        weighDated(
          dated.map(({ chore, ...dates }) => ({
            ...dates,
            chore: {
              ...chore,
              rotationIndex: chore.rotation.indexOf(starterId),
            },
          })),
        ),
      );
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
        isHome(household, userId, dayToBeHome(chore.dueDay, household)),
    );
  return [required(assigneeId), ...rotation.filter(canStart)];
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
): EvenOutProposal {
  const scales = scalesFor(household);
  const fixed = scales.weigh([]);
  const movable: { bundle: Chore[]; starterIds: string[] }[] = [];
  for (const bundle of bundlesOf(chores)) {
    if (bundle.every((chore) => canHandOver(chore, household.today))) {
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
  const scales = scalesFor(household);
  const starterIds = startersOf([chore], household);
  const options = scales.weighStarters([chore], starterIds);
  return required(starterIds[mostEvenOption(scales.weigh(others), options, 0)]);
}
