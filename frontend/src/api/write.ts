import { t } from '@flatmate/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { confirm } from '../feedback/confirm';
import { showError } from '../feedback/toast';
import {
  ApiError,
  wentUnanswered,
  type ApiRequest,
  type Send,
} from '../offline/transport';
import { newId } from '../platform/new-id';
import { messageOf } from '../offline/failure';
import { openFlat } from '../session/open-flat';
import { request } from '../session/request';
import { serverVersionOf } from '../session/server-version';
import { currentServerUrl } from '../session/session';
import { createWriter, Declined } from '../offline/writer';

export interface Write<Input, Answer> {
  /** For forms: rejects, so that `useSubmit` can show the error in place. */
  run: (input: Input) => Promise<Answer>;
  /** For buttons: a failure becomes a toast and null. */
  attempt: (input: Input) => Promise<{ answer: Answer } | null>;
  isPending: boolean;
}

export interface WriteOptions {
  /** Words for the question that the server may ask; its own message explains why. */
  confirmTitle?: string;
  confirmLabel?: string;
  /** False for a write that ends the membership or the session. */
  syncsAfter?: boolean;
}

async function writeOnline<Answer>(
  send: Send,
  call: ApiRequest,
  syncsAfter: boolean,
): Promise<Answer> {
  const client = openFlat.get()?.client;
  // What was tapped first reaches the server first.
  await client?.flush();
  if (client?.syncer.connection.get() === 'offline') {
    void client.syncer.sync();
    const message = t('You’re offline. This needs a connection.');
    showError(message);
    throw new ApiError('unreachable', {
      code: 'offline',
      message,
    });
  }
  try {
    await serverVersionOf(currentServerUrl()).requireCurrent();
    const answer = await send<Answer>(call);
    if (syncsAfter) await client?.syncer.sync();
    return answer;
  } catch (error) {
    if (wentUnanswered(error)) client?.syncer.noteOffline();
    throw error;
  }
}

/** A change that needs a connection. It resolves once the snapshot shows it. */
export function useWrite<Input = void, Answer = unknown>(
  describe: (input: Input) => ApiRequest,
  {
    confirmTitle = t('Go ahead?'),
    confirmLabel = t('Go ahead'),
    syncsAfter = true,
  }: WriteOptions = {},
): Write<Input, Answer> {
  const [send] = useState(() =>
    createWriter({
      send: request,
      newId,
      askToGoOn: (message) =>
        confirm({ title: confirmTitle, message, confirmLabel }),
      askToSaveAnother: () =>
        confirm({
          title: 'Already saved',
          message:
            'Your earlier try reached the server after all, without the changes you made since.',
          confirmLabel: 'Save this as well',
          cancelLabel: 'Keep the first',
        }),
    }),
  );
  const { mutateAsync: run, isPending } = useMutation({
    mutationFn: (input: Input) =>
      writeOnline<Answer>(send, describe(input), syncsAfter),
  });
  const attempt = useCallback(
    (input: Input) =>
      run(input).then(
        (answer) => ({ answer }),
        (error: unknown) => {
          if (!(error instanceof Declined)) showError(messageOf(error));
          return null;
        },
      ),
    [run],
  );
  return { run, attempt, isPending };
}
