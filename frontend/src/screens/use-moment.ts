import {
  dayAt,
  daysBetween,
  formatDayAndTime,
  t,
  timeAt,
} from '@flatmate/core';
import { useCallback } from 'react';
import { useFlat, useToday } from '../api/flat';

type DescribeMoment = (
  instant: string,
  place?: 'inSentence' | 'alone',
) => string;

/** An instant on the flat's clock: "today at 19:00", or "Today at 19:00" where it stands alone. */
export function useMoment(): DescribeMoment {
  const { timeZone } = useFlat();
  const today = useToday();
  return useCallback(
    (instant, place) => {
      const at = new Date(instant);
      const day = dayAt(at, timeZone);
      const time = timeAt(at, timeZone).slice(0, 5);
      const daysAgo = place === 'alone' && daysBetween(day, today);
      if (daysAgo === 0) return t('Today at {time}', { time });
      if (daysAgo === 1) return t('Yesterday at {time}', { time });
      return formatDayAndTime(day, time, today);
    },
    [timeZone, today],
  );
}
