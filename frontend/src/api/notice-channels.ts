import type { CalendarFeed, MailChoice, MailStatus } from '@flatmate/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '../session/request';
import { currentServerUrl } from '../session/session';
import { useWrite, type Write } from './write';

const MAIL = '/me/mail';
const CALENDAR = '/me/calendar';

/** These settings are not part of a sync, so a write has them read again before it resolves. */
function useRereading<Input, Answer>(
  path: string,
  write: Write<Input, Answer>,
): Write<Input, Answer> {
  const queries = useQueryClient();
  const reread = async <Result>(result: Result): Promise<Result> => {
    await queries.invalidateQueries({ queryKey: [path] });
    return result;
  };
  return {
    isPending: write.isPending,
    run: (input) => write.run(input).then(reread),
    attempt: (input) => write.attempt(input).then(reread),
  };
}

/** By `address`, because a changed one is no longer confirmed. */
export function useMailStatus(
  address: string | undefined,
): UseQueryResult<MailStatus> {
  return useQuery({
    queryKey: [MAIL, address],
    queryFn: () => request<MailStatus>({ path: MAIL }),
  });
}

export function useChooseMail(): Write<MailChoice, MailStatus> {
  return useRereading(
    MAIL,
    useWrite<MailChoice, MailStatus>((choice) => ({
      method: 'PUT',
      path: MAIL,
      body: { ...choice, serverUrl: currentServerUrl() },
    })),
  );
}

/** Null while the member has none. */
export function useCalendarUrl(): UseQueryResult<string | null> {
  return useQuery({
    queryKey: [CALENDAR],
    queryFn: async () => {
      const { path } = await request<CalendarFeed>({ path: CALENDAR });
      return path && currentServerUrl() + path;
    },
  });
}

export function useChangeCalendar(): Write<'replace' | 'end', unknown> {
  return useRereading(
    CALENDAR,
    useWrite((change: 'replace' | 'end') => ({
      method: change === 'end' ? 'DELETE' : 'POST',
      path: CALENDAR,
    })),
  );
}
