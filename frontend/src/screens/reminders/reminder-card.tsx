import {
  describeSchedule,
  formatDayAndTime,
  reminderTimetableOf,
  type Reminder,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../api/flat';
import { Card, type CardProps } from '../../components';
import { joinParts } from '../wording';

const SHORTEST_MONTH = 28;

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
  const when = formatDayAndTime(day, time, useToday());
  const details = joinParts(
    status === 'sent'
      ? `Sent ${when}`
      : when.charAt(0).toUpperCase() + when.slice(1),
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
