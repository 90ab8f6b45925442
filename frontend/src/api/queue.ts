import { useMemo } from 'react';
import { showError } from '../components/toast';
import type { ActionName, AnswerOf, PayloadOf } from '../offline/actions';
import type { Enqueued } from '../offline/flat-client';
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
          showError('That was not saved: this phone’s storage is full.');
          return null;
        }),
      unqueue: (id) => client.unqueue(id),
    }),
    [client],
  );
}
