import { closingOf, t, type Poll } from '@flatmate/core';
import { useMemo } from 'react';
import { useClock } from '../../api/clock';
import { useMoment } from '../use-moment';

/** "Closes tomorrow at 18:00", "Closed Mon 4 Jan at 09:30"; null while it is open with no closing time. */
export function useClosingText(poll: Poll): string | null {
  const moment = useMoment();
  const closedAt = useClock((now) => closingOf(poll, now) ?? false);
  return useMemo(() => {
    const closing = closedAt || poll.closesAt;
    if (closing === null) return null;
    const when = moment(closing);
    return closedAt
      ? t('Closed {when}', { when })
      : t('Closes {when}', { when });
  }, [closedAt, poll.closesAt, moment]);
}
