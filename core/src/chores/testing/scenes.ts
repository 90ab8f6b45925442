import { instantAt } from '../../calendar/index.ts';
import type { Absence, Chore, NewChore } from '../../contract/index.ts';
import {
  completeTurn,
  createChore,
  type FinishedTurn,
  type Household,
} from '../index.ts';

export function flatOf(
  names: string,
  away: Record<string, Absence> = {},
  timeZone = 'Europe/London',
): Household {
  return {
    timeZone,
    members: new Map([...names].map((name) => [name, away[name] ?? null])),
  };
}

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
  day = chore.dueDay,
  userId = chore.assigneeId ?? 'A',
  flat = ABC,
): FinishedTurn {
  const result = completeTurn(chore, tapOn(day, userId, flat), flat);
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
