import {
  upcomingReminders,
  type NewReminder,
  type Reminder,
  type ReminderEdit,
} from '@flatmate/core';
import { useMemo } from 'react';
import { useClock } from './clock';
import { useFlat, useSection } from './flat';
import { useWrite, type Write } from './write';

/** Each at its next occurrence, soonest first. */
export function useUpcomingReminders(): Reminder[] {
  const reminders = useSection('reminders');
  const { timeZone } = useFlat();
  const minute = useClock((now) => now.toISOString().slice(0, 16));
  return useMemo(
    () =>
      upcomingReminders(reminders, { now: new Date(`${minute}Z`), timeZone }),
    [reminders, minute, timeZone],
  );
}

export function useCreateReminder(): Write<NewReminder, Reminder> {
  return useWrite((body) => ({ method: 'POST', path: '/reminders', body }));
}

export function useEditReminder(): Write<
  ReminderEdit & { id: string },
  Reminder
> {
  return useWrite(({ id, ...body }) => ({
    method: 'PATCH',
    path: `/reminders/${id}`,
    body,
  }));
}

export function useDeleteReminder(): Write<string, unknown> {
  return useWrite((id) => ({ method: 'DELETE', path: `/reminders/${id}` }));
}
