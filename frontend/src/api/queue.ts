import { t } from '@flatmate/core';
import { useMemo, useSyncExternalStore } from 'react';
import { showError } from '../feedback/toast';
import type { ActionName, AnswerOf, PayloadOf } from '../offline/actions';
import type { Enqueued } from '../offline/flat-client';
import { disputedDay } from '../offline/http';
import { OUTDATED_SERVER_MESSAGE } from '../offline/server-version';
import { useStore } from '../offline/use-store';
import { useOpenFlat } from './flat';

export interface Queue {
  /** Resolves once the action is stored and shown; with null, after a toast, if it could not be stored. */
  enqueue: <Name extends ActionName>(
    kind: Name,
    payload: PayloadOf<Name>,
  ) => Promise<Enqueued<AnswerOf<Name>> | null>;
  /** False when the server may already have the action. */
  unqueue: (id: string) => Promise<boolean>;
}

export function useQueue(): Queue {
  const { client } = useOpenFlat();
  return useMemo(
    () => ({
      enqueue: <Name extends ActionName>(
        kind: Name,
        payload: PayloadOf<Name>,
      ) =>
        client.enqueue<AnswerOf<Name>>(kind, payload).catch(() => {
          showError(t('That was not saved: this phone’s storage is full.'));
          return null;
        }),
      unqueue: (id) => client.unqueue(id),
    }),
    [client],
  );
}

/** What stands between this phone and the server, in words for a banner. */
export function useSyncTrouble(): string | null {
  const { obstacle, held } = useOpenFlat().client;
  const heldCount = useSyncExternalStore(
    held.subscribe,
    () => held.get().length,
  );
  switch (useStore(obstacle)) {
    case 'offline':
      return t('Offline – changes will sync');
    case 'outdated':
      return t(OUTDATED_SERVER_MESSAGE);
    case 'failing':
      return t(
        'Server trouble – {count, plural, one {# change} other {# changes}} not sent yet',
        { count: heldCount },
      );
    case null:
      return null;
  }
}

export function useDisputedDay(): string | null {
  return useStore(disputedDay);
}

/** Whether a change to this row is held up. One that is simply on its way is not. */
export function useIsUnsent(id: string): boolean {
  const { held } = useOpenFlat().client;
  return useSyncExternalStore(held.subscribe, () =>
    held.get().some(({ rowId }) => rowId === id),
  );
}
