import {
  changedFields,
  dayAt,
  LAST_DAY_OF_MONTH,
  timeAt,
  type Reminder,
  type ReminderEdit,
  type Repeat,
  type Schedule,
} from '@flatmate/core';
import { dayAndTime } from '../../components';

const HOUR_MS = 3_600_000;

export type Refinements = Omit<Schedule, 'frequency'>;
export const UNREFINED: Refinements = {
  interval: 1,
  weekdays: [],
  weeksOfMonth: [],
  dayOfMonth: null,
};

export interface ReminderValues extends Refinements {
  title: string;
  /** As `DayAndTimeField` holds it. */
  fireAt: string;
  repeat: Repeat;
}

export function blankValues(timeZone: string): ReminderValues {
  const inAnHour = new Date(Date.now() + HOUR_MS);
  const fullHour = `${timeAt(inAnHour, timeZone).slice(0, 2)}:00`;
  return {
    title: '',
    fireAt: dayAndTime(dayAt(inAnHour, timeZone), fullHour),
    repeat: 'none',
    ...UNREFINED,
  };
}

export function valuesOf(reminder: Reminder): ReminderValues {
  const { title, repeat, interval, weekdays, weeksOfMonth } = reminder;
  return {
    ...{ title, repeat, interval, weekdays, weeksOfMonth },
    fireAt: dayAndTime(reminder.day, reminder.time),
    dayOfMonth:
      reminder.dayOfMonth === LAST_DAY_OF_MONTH ? LAST_DAY_OF_MONTH : null,
  };
}

function asEdit({ fireAt, ...values }: ReminderValues): ReminderEdit {
  const [day, time] = fireAt.split(' ');
  return { ...values, day, time };
}

/** Only what was changed, so that a flatmate's edit, or the reminder's going off meanwhile, is not undone. */
export function editFrom(
  opened: ReminderValues,
  values: ReminderValues,
): ReminderEdit {
  const edit = changedFields(asEdit(opened), asEdit(values));
  const { interval, weekdays, weeksOfMonth, dayOfMonth } = values;
  // Left out, these would be taken afresh from the new repeat or day.
  if (edit.repeat) {
    return { ...edit, interval, weekdays, weeksOfMonth, dayOfMonth };
  }
  return edit.day ? { ...edit, dayOfMonth } : edit;
}
