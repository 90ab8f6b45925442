import {
  noticeWordsOf,
  waitingNotices,
  wordNotice,
  type FlatSnapshot,
  type Notice,
} from '@flatmate/core';
import { useCallback } from 'react';
import { useMyId, useSnapshotDigest, useToday } from './flat';
import { useMoney } from './money';
import { useQueue } from './queue';

/** Newest first, in this device's language. */
export function useWaitingNotices(): Notice[] {
  const myId = useMyId();
  const today = useToday();
  const { format } = useMoney();
  return useSnapshotDigest(
    useCallback(
      (snapshot: FlatSnapshot) => {
        const words = noticeWordsOf(snapshot.members, format, today);
        return waitingNotices(snapshot, myId).map((notice) =>
          wordNotice(notice, words),
        );
      },
      [myId, format, today],
    ),
  );
}

export function useSeeNotices(): (keys: string[]) => void {
  const { enqueue } = useQueue();
  return useCallback((keys) => void enqueue('seeNotices', { keys }), [enqueue]);
}
