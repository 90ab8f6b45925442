import {
  bySoonest,
  noticeWordsOf,
  remindersDueBy,
  waitingNotices,
  wordNotice,
  type FlatSnapshot,
  type Notice,
} from '@flatmate/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useClock } from './clock';
import { useMyId, useOpenFlat, useSnapshotDigest, useToday } from './flat';
import { useMoney } from './money';
import { useQueue } from './queue';

/** Null while there is a connection. */
function useOfflineMinute(): string | null {
  const { connection } = useOpenFlat().client.syncer;
  const isOffline = useSyncExternalStore(
    connection.subscribe,
    () => connection.get() === 'offline',
  );
  return (
    useClock((now) => isOffline && `${now.toISOString().slice(0, 16)}Z`) || null
  );
}

/** Newest first, in this device's language. Offline, with the reminders that have come since the last sync. */
export function useWaitingNotices(): Notice[] {
  const myId = useMyId();
  const today = useToday();
  const { format } = useMoney();
  const minute = useOfflineMinute();
  return useSnapshotDigest(
    useCallback(
      (snapshot: FlatSnapshot) => {
        const { members, reminders, flat } = snapshot;
        const words = noticeWordsOf(members, format, today);
        const unsynced = minute
          ? remindersDueBy(reminders, {
              now: new Date(minute),
              timeZone: flat.timeZone,
            })
          : [];
        return [
          ...unsynced.map((draft) => ({ ...draft, fromId: null })),
          ...waitingNotices(snapshot, myId).filter(
            ({ subject }) =>
              !unsynced.some((newer) => newer.subject.id === subject.id),
          ),
        ]
          .sort((a, b) => bySoonest(b, a))
          .map((notice) => wordNotice(notice, words));
      },
      [myId, format, today, minute],
    ),
  );
}

export function useSeeNotices(): (keys: string[]) => void {
  const { enqueue } = useQueue();
  return useCallback((keys) => void enqueue('seeNotices', { keys }), [enqueue]);
}
