import {
  addDays,
  formatDay,
  nextDueDayAfter,
  repeats,
  type Day,
} from '../calendar/index.ts';
import type { Chore, ChorePause, TurnMove } from '../contract/chores.ts';
import { phrase, shown } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import type { Household } from './household.ts';
import { changeChore, checkCurrentTurn, checkOpenTurn } from './settling.ts';
import { dueDayAfter, nextDealtDayOf, scheduledDayOf } from './timing.ts';

/** The day that the open turn must stay before; null where the next one depends on it, or there is none. */
export function moveLimitOf(chore: Chore, today: Day): Day | null {
  if (chore.wheelId !== null) return nextDealtDayOf(chore);
  return chore.repeatFrom === 'done' ? null : dueDayAfter(chore, today);
}

/** Gives this turn another day. It keeps its owner, and later turns their days. */
export function moveTurn(
  chore: Chore,
  { dueDay, turn }: TurnMove,
  household: Household,
): Chore {
  checkOpenTurn(chore, turn);
  const { today } = household;
  const scheduledDay = scheduledDayOf(chore);
  if (scheduledDay === null) {
    throw new RuleError(
      'conflict',
      phrase('noDayToMove', '“{title}” has no due day to move', {
        title: chore.title,
      }),
    );
  }
  const limit = moveLimitOf(chore, today);
  if (limit !== null && dueDay >= limit) {
    throw new RuleError(
      'invalid',
      phrase(
        'movedPastNextTurn',
        'Choose a day before the next turn, on {day}',
        {
          day: shown(limit, (day) => formatDay(day, today)),
        },
      ),
      { field: 'dueDay' },
    );
  }
  const isBack = dueDay === scheduledDay;
  return changeChore(
    chore,
    {
      dueDay,
      movedFrom: isBack ? null : scheduledDay,
      keptOwnerId: isBack && chore.swap === null ? null : chore.ownerId,
    },
    household,
  );
}

/** The first due day of a paused chore that resumes on `day`. */
export function resumedDayOf(chore: Chore, day: Day): Day | null {
  const dueDay = chore.pause?.dueDay ?? null;
  if (dueDay === null || dueDay >= day) return dueDay;
  return repeats(chore) && chore.repeatFrom === 'due'
    ? nextDueDayAfter(chore, dueDay, addDays(day, -1))
    : day;
}

/** On a chore that is paused already, it changes the day to resume. */
export function pauseChore(
  chore: Chore,
  { until = null, now }: ChorePause & { now: Date },
  household: Household,
): Chore {
  checkCurrentTurn(chore);
  if (until !== null && until <= household.today) {
    throw new RuleError(
      'invalid',
      phrase('resumesTooSoon', 'Choose a day after today to resume on'),
      { field: 'until' },
    );
  }
  const dueDay = chore.frequency === 'needed' ? null : scheduledDayOf(chore);
  return changeChore(
    chore,
    {
      pause: { dueDay, since: now.toISOString(), ...chore.pause, until },
      dueDay: null,
      movedFrom: null,
      swap: null,
      keptOwnerId: null,
      inheritedOn: {},
    },
    household,
  );
}

/** Returns the same object when it is not paused. */
export function resumeChore(
  chore: Chore,
  household: Household,
  day: Day = household.today,
): Chore {
  checkCurrentTurn(chore);
  if (chore.pause === null) return chore;
  const dueDay = resumedDayOf(chore, day);
  const isSameTurn = dueDay === chore.pause.dueDay;
  return changeChore(
    chore,
    {
      pause: null,
      dueDay,
      ...(!isSameTurn && { missed: null, ownedUntil: {} }),
      ...(chore.wheelId !== null &&
        !(isSameTurn && chore.dealtFrom) && { dealtFrom: dueDay }),
    },
    household,
  );
}
