import { dequal } from 'dequal/lite';
import {
  dayAt,
  describeSchedule,
  nextDueDay,
  nextDueDayAfter,
  previousDueDay,
  repeats,
  scheduleOf,
  timetableFrom,
  type Day,
  type Schedule,
} from '../calendar/index.ts';
import type { Chore, ChoreEdit } from '../contract/chores.ts';
import { t } from '../language/index.ts';
import type { Household } from './household.ts';

export type Timing = Schedule &
  Pick<Chore, 'repeatFrom' | 'passesOn' | 'dueDay'>;

const NO_CHOSEN_DAYS = { weekdays: [], weeksOfMonth: [], dayOfMonth: null };

export const NO_TIMING: Timing = {
  frequency: 'needed',
  interval: 1,
  ...NO_CHOSEN_DAYS,
  repeatFrom: 'due',
  passesOn: 'turn',
  dueDay: null,
};

export function timingOf(chore: Timing): Timing {
  const { repeatFrom, passesOn, dueDay } = chore;
  return { ...scheduleOf(chore), repeatFrom, passesOn, dueDay };
}

/** Only a client that sends a whole chore back gives its due day twice. What it left as it was is no choice. */
export function isSentBack({ dueAt, dueDay }: ChoreEdit): boolean {
  return dueAt !== undefined && dueDay !== undefined;
}

/** Drops what does not apply: a chore that counts from the day done has no chosen days. */
export function editedTiming(
  chore: Timing,
  edit: ChoreEdit,
  { timeZone, today }: Household,
): Timing {
  const frequency = edit.frequency ?? chore.frequency;
  if (frequency === 'needed') {
    const dueDay = chore.frequency === 'needed' ? chore.dueDay : null;
    return { ...NO_TIMING, dueDay };
  }
  // A client that sends the whole chore back has changed only one of the two.
  const dueDay =
    [edit.dueDay, edit.dueAt && dayAt(new Date(edit.dueAt), timeZone)].find(
      (day) => day && day !== chore.dueDay,
    ) ??
    chore.dueDay ??
    today;
  const { repeatFrom = chore.repeatFrom, passesOn = chore.passesOn } = edit;
  const isFromDone = repeats({ frequency }) && repeatFrom === 'done';
  // With the whole chore sent back, a new due day still sets a new day of the month.
  const isDateSentBack =
    edit.dayOfMonth === chore.dayOfMonth && isSentBack(edit);
  const timetable = timetableFrom(
    {
      frequency,
      dueDay,
      interval: edit.interval,
      weekdays: edit.weekdays,
      weeksOfMonth: edit.weeksOfMonth,
      dayOfMonth: isDateSentBack ? undefined : edit.dayOfMonth,
      ...(isFromDone && NO_CHOSEN_DAYS),
    },
    { ...scheduleOf(chore), dueDay: chore.dueDay ?? today },
  );
  // A turn that an earlier release put on a day outside its schedule stays there until either is edited.
  const isUnmoved =
    dueDay === chore.dueDay && dequal(scheduleOf(timetable), scheduleOf(chore));
  return {
    ...timetable,
    ...(isUnmoved && { dueDay }),
    ...(isFromDone && NO_CHOSEN_DAYS),
    repeatFrom: isFromDone ? 'done' : 'due',
    passesOn: repeats({ frequency }) ? passesOn : 'turn',
  };
}

type TimedTurn = Timing & Pick<Chore, 'movedFrom' | 'dealtFrom'>;

/** The day that the schedule gave the open turn, wherever it has been moved to. */
export function scheduledDayOf({ movedFrom, dueDay }: TimedTurn): Day | null {
  return movedFrom ?? dueDay;
}

/** Null after a one-off, and until a chore that is done when needed needs doing again. */
export function dueDayAfter(timing: TimedTurn, doneDay: Day): Day | null {
  return timing.repeatFrom === 'done'
    ? nextDueDay(timing, doneDay)
    : nextDueDayAfter(timing, scheduledDayOf(timing) ?? doneDay, doneDay);
}

/** On a wheel, the day of the turn after the open one. Days from before the chore came onto it are no turns. */
export function nextDealtDayOf(timing: TimedTurn): Day | null {
  const day = scheduledDayOf(timing);
  const { dealtFrom } = timing;
  if (day === null || dealtFrom === null) return null;
  return day < dealtFrom ? dealtFrom : nextDueDay(timing, day);
}

/** Whether the turn is a whole period or more away, so that a tap may be a mistake. */
export function isFarAhead(timing: Timing, today: Day): boolean {
  const previous = timing.dueDay && previousDueDay(timing, timing.dueDay);
  return previous !== null && today <= previous;
}

/** "Every 3 weeks from the day it is done", "Every day, passing on each week". */
export function describeTiming(
  chore: Omit<Timing, 'dueDay'> & Pick<Chore, 'assignment'>,
): string {
  const every = describeSchedule(chore);
  const schedule =
    chore.repeatFrom === 'done'
      ? t('{every} from the day it is done|Every 3 weeks from…', { every })
      : every;
  if (chore.assignment !== 'rotation' || chore.passesOn === 'turn') {
    return schedule;
  }
  return chore.passesOn === 'week'
    ? t('{schedule}, passing on each week|Every day, passing…', { schedule })
    : t('{schedule}, passing on each month|Every day, passing…', { schedule });
}
