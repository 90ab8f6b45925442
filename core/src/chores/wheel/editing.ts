import type { Chore } from '../../contract/chores.ts';
import { LIMITS } from '../../contract/limits.ts';
import type { NewWheel, Wheel, WheelEdit } from '../../contract/wheels.ts';
import { phrase } from '../../language/index.ts';
import { RuleError } from '../../rule-error.ts';
import { checkLivesHere, type Household } from '../household.ts';
import { inNewOrder, OFF_THE_WHEEL } from '../order.ts';
import { changeChore } from '../settling.ts';
import { dueDayAfter, scheduledDayOf } from '../timing.ts';
import { isDueOnceARound, roundLengthOf, wheelMisfitOf } from './period.ts';
import { reviseWheels, type WheelsAndChores } from './upkeep.ts';

/** The wheel deals from the chore's first turn that is not overdue. Follow it with `reviseWheels`. */
export function putOnWheel(
  chore: Chore,
  { id: wheelId, order }: Pick<Wheel, 'id' | 'order'>,
  household: Household,
): Chore {
  const { today, members } = household;
  const day = scheduledDayOf(chore);
  return {
    ...inNewOrder(chore, order ?? [...members.keys()], household),
    wheelId,
    dealtFrom: day !== null && day < today ? dueDayAfter(chore, today) : day,
    passesOn: 'turn',
    undoBy: null,
  };
}

/** It is then a plain rotation from its present owner. */
export function takeOffWheel(chore: Chore, household: Household): Chore {
  return changeChore(chore, OFF_THE_WHEEL, household);
}

export function checkWheelsFit(chores: readonly Chore[], field?: string): void {
  for (const id of new Set(chores.flatMap(({ wheelId }) => wheelId ?? []))) {
    const misfit = wheelMisfitOf(
      chores.filter(({ wheelId }) => wheelId === id),
    );
    if (misfit) throw new RuleError('invalid', misfit, { field });
  }
}

/** Each with those that go round with it. */
function chosenFrom(
  chores: readonly Chore[],
  choreIds: readonly string[],
  wheelId: string,
): Set<string> {
  const field = 'choreIds';
  const byId = new Map(chores.map((chore) => [chore.id, chore]));
  const chosen = new Set<string>();
  for (const id of choreIds) {
    const chore = byId.get(id);
    if (!chore) {
      throw new RuleError(
        'missing',
        phrase('choreNotOpen', 'One of these chores is no longer here'),
        { field },
      );
    }
    if (chore.wheelId !== null && chore.wheelId !== wheelId) {
      throw new RuleError(
        'conflict',
        phrase('alreadyOnWheel', '“{title}” is already on a wheel', {
          title: chore.title,
        }),
        { field },
      );
    }
    if (chosen.has(id)) continue;
    chosen.add(id);
    if (chore.sharedRotationId === null) continue;
    for (const other of chores) {
      if (other.sharedRotationId === chore.sharedRotationId) {
        chosen.add(other.id);
      }
    }
  }
  return chosen;
}

/** `chores` are all the open ones. With no `choreIds` left, the wheel is gone. */
export function editWheel(
  wheel: Wheel,
  { choreIds = wheel.choreIds, order = wheel.order }: WheelEdit,
  chores: readonly Chore[],
  household: Household,
): WheelsAndChores {
  for (const userId of order ?? []) checkLivesHere(household, userId, 'order');
  const chosen = chosenFrom(chores, choreIds, wheel.id);
  const edited = { ...wheel, choreIds: [...chosen], order };
  const placed = chores.map((chore) => {
    const isOn = chore.wheelId === wheel.id;
    if (isOn === chosen.has(chore.id)) return chore;
    return isOn
      ? takeOffWheel(chore, household)
      : putOnWheel(chore, edited, household);
  });
  checkWheelsFit(placed, 'choreIds');
  return reviseWheels(placed, {
    ...household,
    wheels: household.wheels.map((each) =>
      each.id === wheel.id ? edited : each,
    ),
  });
}

export function createWheel(
  id: string,
  input: NewWheel,
  chores: readonly Chore[],
  household: Household,
): WheelsAndChores {
  if (household.wheels.length >= LIMITS.wheels) {
    throw new RuleError(
      'conflict',
      phrase('tooManyWheels', 'A flat can have at most {limit} wheels', {
        limit: LIMITS.wheels,
      }),
    );
  }
  const blank: Wheel = {
    id,
    choreIds: [],
    order: null,
    people: [],
    jobs: [],
    rounds: [],
    standIns: {},
  };
  const wheels = [...household.wheels, blank];
  return editWheel(blank, input, chores, { ...household, wheels });
}

/** The wheel that a new chore joins unasked: one in each of whose rounds it is due exactly once, and everyone's if there is a choice. */
export function usualWheelFor(
  chore: Parameters<typeof isDueOnceARound>[0],
  wheels: readonly Wheel[],
): Wheel | undefined {
  const fitting = wheels.filter(({ jobs }) =>
    isDueOnceARound(chore, roundLengthOf(jobs.flat())),
  );
  return fitting.find(({ order }) => order === null) ?? fitting[0];
}

/** The largest set of chores that go round the same people at the same pace, each by an order of its own. */
export function suggestWheel(
  chores: readonly Chore[],
  { members }: Household,
): NewWheel | null {
  const sets = new Map<string, Chore[]>();
  for (const chore of chores) {
    const { status, wheelId, rotation } = chore;
    if (status !== 'pending' || wheelId !== null || rotation.length < 2) {
      continue;
    }
    if (wheelMisfitOf([chore])) continue;
    const { frequency, interval } = roundLengthOf([chore]);
    const key = [frequency, interval, ...[...rotation].sort()].join();
    const set = sets.get(key) ?? [];
    sets.set(key, set);
    set.push(chore);
  }
  const [largest = []] = [...sets.values()].sort((a, b) => b.length - a.length);
  const [first, second] = largest;
  if (!first || !second) return null;
  return {
    choreIds: largest.map(({ id }) => id),
    order: first.rotation.length === members.size ? null : first.rotation,
  };
}
