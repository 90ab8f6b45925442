import {
  daysBetween,
  describeSchedule,
  formatDayAndTime,
  msg,
  reminderTimetableOf,
  t,
  type Reminder,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../api/flat';
import { Card, type CardProps } from '../../components';
import { joinParts } from '../wording';

const SHORTEST_MONTH = 28;
const NEAR_DAYS: Partial<Record<number, string>> = {
  [-1]: msg('Yesterday at {time}'),
  0: msg('Today at {time}'),
  1: msg('Tomorrow at {time}'),
};

/** The date beside it already gives the day, unless a short month can move it. */
function describeRepeat(reminder: Reminder): string {
  const timetable = reminderTimetableOf(reminder);
  const { dayOfMonth } = timetable;
  return describeSchedule(
    dayOfMonth !== null && dayOfMonth < SHORTEST_MONTH
      ? { ...timetable, dayOfMonth: null }
      : timetable,
  );
}

export function ReminderCard({
  reminder,
  ...card
}: { reminder: Reminder } & Pick<CardProps, 'onPress' | 'action'>): ReactNode {
  const { title, day, time, repeat, status } = reminder;
  const today = useToday();
  const when = formatDayAndTime(day, time, today);
  const near = NEAR_DAYS[daysBetween(today, day)];
  const due = near ? t(near, { time: time.slice(0, 5) }) : when;
  const details = joinParts(
    status === 'sent' ? t('Sent {when}', { when }) : due,
    repeat !== 'none' && describeRepeat(reminder),
  );
  return (
    <Card
      {...card}
      icon={status === 'sent' ? 'bell-check-outline' : 'bell-outline'}
      title={title}
      subtitle={details}
    />
  );
}
