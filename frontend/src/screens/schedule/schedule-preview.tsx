import {
  comingDueDays,
  describeSchedule,
  formatDay,
  repeats,
  type Timetable,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../api/flat';
import { Note } from '../../components';

const SHOWN_DAYS = 5;

/** Says a schedule back, with its next days. Pass what `timetableFrom` gives. */
export function SchedulePreview({
  timetable,
}: {
  timetable: Timetable;
}): ReactNode {
  const today = useToday();
  if (!repeats(timetable)) return null;
  const days = comingDueDays(timetable, SHOWN_DAYS).map((day) =>
    formatDay(day, today),
  );
  return <Note text={`${describeSchedule(timetable)}: ${days.join(', ')}…`} />;
}
