import { t } from '@flatmate/core';
import { useLayoutEffect, useRef, useState } from 'react';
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

function writerAsking(optionsNow: () => WriteOptions): Send {
  return createWriter({
    send: request,
    newId,
    askToGoOn(message) {
      const { confirmTitle = t('Go ahead?'), confirmLabel = t('Go ahead') } =
        optionsNow();
      return confirm({ title: confirmTitle, message, confirmLabel });
    },
    askToSaveAnother: () =>
      confirm({
        title: t('Already saved'),
        message: t(
          'Your earlier try reached the server after all, without the changes you made since.',
        ),
        confirmLabel: t('Save this as well'),
        cancelLabel: t('Keep the first'),
      }),
  });
}

/**
 * A change that needs a connection. It resolves once the snapshot shows it.
 * Not `useMutation`: every chore's row has two, and each would set up an observer.
 */
export function useWrite<Input = void, Answer = unknown>(
  describe: (input: Input) => ApiRequest,
  options: WriteOptions = {},
): Write<Input, Answer> {
  const latest = useRef({ describe, ...options });
  useLayoutEffect(() => void (latest.current = { describe, ...options }));
  const [pendingCount, setPendingCount] = useState(0);
  const [actions] = useState(() => {
    const send = writerAsking(() => latest.current);
    async function run(input: Input): Promise<Answer> {
      const { describe, syncsAfter = true } = latest.current;
      setPendingCount((count) => count + 1);
      try {
        return await writeOnline<Answer>(send, describe(input), syncsAfter);
      } finally {
        setPendingCount((count) => count - 1);
      }
    }
    async function attempt(input: Input): Promise<{ answer: Answer } | null> {
      try {
        return { answer: await run(input) };
      } catch (error) {
        if (!(error instanceof Declined)) showError(messageOf(error));
        return null;
      }
    }
    return { run, attempt };
  });
  return { ...actions, isPending: pendingCount > 0 };
}
