import { instantAt } from '../../calendar/index.ts';
import type { Chore, NewChore } from '../../contract/index.ts';
import {
  completeTurn,
  createChore,
  type FinishedTurn,
  type Household,
  type Tap,
} from '../index.ts';

type Trip = { from: string; to: string };

/** On Monday 2027-01-04, unless told otherwise. A name in lower case has no account. */
export function flatOf(
  names: string,
  away: Record<string, Trip | Trip[]> = {},
  timeZone = 'Europe/London',
): Household {
  const memberOf = (userId: string) => ({
    userId,
    hasAccount: userId === userId.toUpperCase(),
    stays: [{ from: null, to: null }],
    absences: [away[userId] ?? []].flat().map((trip) => ({ id: '', ...trip })),
  });
  return {
    timeZone,
    today: '2027-01-04',
    members: new Map([...names].map((name) => [name, memberOf(name)])),
    leavers: new Map(),
    wheels: [],
  };
}

export const on = (today: string, flat = ABC): Household => ({
  ...flat,
  today,
});

export const ABC = flatOf('ABC');

let lastId = 0;

/** Weekly, A→B→C, due on Monday 2027-01-04, unless told otherwise. */
export function choreOf(input: Partial<NewChore> = {}, flat = ABC): Chore {
  return createChore(
    {
      title: 'Bins',
      xpValue: 10,
      frequency: 'weekly',
      dueDay: '2027-01-04',
      rotation: [...flat.members.keys()],
      ...input,
    },
    { id: `chore-${(lastId += 1)}`, flatId: 'flat', createdBy: 'A' },
    flat,
  );
}

export function tapOn(day: string, userId = 'A', flat = ABC) {
  return { userId, tappedAt: instantAt(day, '12:00', flat.timeZone) };
}

export function done(
  chore: Chore,
  day = chore.dueDay ?? ABC.today,
  userId = chore.assigneeId ?? 'A',
  flat = ABC,
  how: Pick<Tap, 'cover' | 'doneBy'> = {},
): FinishedTurn {
  const tap = { ...tapOn(day, userId, flat), ...how };
  const result = completeTurn(chore, tap, on(day, flat));
  if (result.outcome !== 'counted') throw new Error(result.outcome);
  return result;
}

/** The current turn and those that follow when each is done on its day. */
export function play(chore: Chore, count: number, flat = ABC): Chore[] {
  const turns = [chore];
  while (turns.length < count) {
    turns.push(done(turns.at(-1)!, undefined, undefined, flat).chore);
  }
  return turns;
}

export function namesOf(chore: Chore, count: number, flat = ABC): string {
  return play(chore, count, flat)
    .map(({ assigneeId }) => assigneeId ?? '-')
    .join('');
}
