import type { Poll } from '@flatmate/core';
import { useCallback, useRef, useState } from 'react';
import { useVote } from '../../api/polls';
import { useDiscardGuard } from '../../components';

interface Ballot {
  chosen: string[];
  choose: (optionId: string) => void;
  /** Only a multiple choice waits for `send`. */
  hasUnsentChoices: boolean;
  send: () => void;
  isSending: boolean;
}

function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

export function useBallot(poll: Poll, isOpen: boolean): Ballot {
  const { multi, myOptionIds } = poll;
  const { attempt, isPending } = useVote(poll.id);
  const [draft, setDraft] = useState<string[] | null>(null);
  const lastCast = useRef<string[]>([]);
  const sending = useRef(Promise.resolve());
  const chosen = (isOpen && draft) || myOptionIds;
  const hasUnsentChoices =
    multi && [...chosen].sort().join() !== [...myOptionIds].sort().join();
  useDiscardGuard({ isDirty: hasUnsentChoices, isSaved: () => false });

  /** One request at a time, so that on a slow connection the last tap is the vote. */
  const cast = useCallback(
    (optionIds: string[]) => {
      lastCast.current = optionIds;
      sending.current = sending.current.then(async () => {
        if (lastCast.current !== optionIds) return;
        const isSaved = await attempt(optionIds);
        // Several ticks are worth keeping for another try; a single choice must not look cast.
        if (isSaved || !multi) {
          setDraft((latest) => (latest === optionIds ? null : latest));
        }
      });
    },
    [attempt, multi],
  );

  const choose = useCallback(
    (optionId: string) => {
      if (multi) {
        return setDraft((ids) => toggled(ids ?? myOptionIds, optionId));
      }
      const optionIds = [optionId];
      setDraft(optionIds);
      cast(optionIds);
    },
    [cast, multi, myOptionIds],
  );

  return {
    chosen,
    choose,
    hasUnsentChoices,
    send: () => cast(chosen),
    isSending: isPending,
  };
}
