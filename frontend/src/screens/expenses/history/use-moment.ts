import { dayAt, formatDay, timeAt } from '@flatmate/core';
import { useFlat, useToday } from '../../../api/flat';

/** "Mon 4 Jan, 09:00", in the flat's zone. */
export function useMoment(): (instant: string) => string {
  const { timeZone } = useFlat();
  const today = useToday();
  return (instant) => {
    const moment = new Date(instant);
    return `${formatDay(dayAt(moment, timeZone), today)}, ${timeAt(moment, timeZone).slice(0, 5)}`;
  };
}
