import { waitingNotices, type FlatSnapshot, type Notice } from '@flatmate/core';
import { useCallback } from 'react';
import { useMyId, useSnapshotDigest } from './flat';
import { useQueue } from './queue';

/** Newest first. */
export function useWaitingNotices(): Notice[] {
  const myId = useMyId();
  return useSnapshotDigest(
    useCallback(
      (snapshot: FlatSnapshot) => waitingNotices(snapshot, myId),
      [myId],
    ),
  );
}

export function useSeeNotices(): (keys: string[]) => void {
  const { enqueue } = useQueue();
  return useCallback((keys) => void enqueue('seeNotices', { keys }), [enqueue]);
}
