import {
  closingOf,
  dayAt,
  formatDayAndTime,
  timeAt,
  type Poll,
} from '@flatmate/core';
import { useMemo } from 'react';
import { useClock } from '../../api/clock';
import { useFlat, useToday } from '../../api/flat';

/** "Closes tomorrow at 18:00", "Closed Mon 4 Jan at 09:30"; null while it is open with no closing time. */
export function useClosingText(poll: Poll): string | null {
  const { timeZone } = useFlat();
  const today = useToday();
  const closedAt = useClock((now) => closingOf(poll, now) ?? false);
  return useMemo(() => {
    const closing = closedAt || poll.closesAt;
    if (closing === null) return null;
    const instant = new Date(closing);
    const when = formatDayAndTime(
      dayAt(instant, timeZone),
      timeAt(instant, timeZone),
      today,
    );
    return `${closedAt ? 'Closed' : 'Closes'} ${when}`;
  }, [closedAt, poll.closesAt, timeZone, today]);
}
