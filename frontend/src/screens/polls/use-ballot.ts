import type { Poll } from '@flatmate/core';
import { useRef, useState } from 'react';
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

export function useBallot(poll: Poll, isOpen: boolean): Ballot {
  const vote = useVote(poll.id);
  const [draft, setDraft] = useState<string[] | null>(null);
  const lastCast = useRef<string[]>([]);
  const sending = useRef(Promise.resolve());
  const chosen = (isOpen && draft) || poll.myOptionIds;
  const hasUnsentChoices =
    poll.multi &&
    [...chosen].sort().join() !== [...poll.myOptionIds].sort().join();
  useDiscardGuard({ isDirty: hasUnsentChoices, isSaved: () => false });

  /** One request at a time, so that on a slow connection the last tap is the vote. */
  function cast(optionIds: string[]): void {
    lastCast.current = optionIds;
    sending.current = sending.current.then(async () => {
      if (lastCast.current !== optionIds) return;
      const isSaved = await vote.attempt(optionIds);
      // Several ticks are worth keeping for another try; a single choice must not look cast.
      if (isSaved || !poll.multi) {
        setDraft((latest) => (latest === optionIds ? null : latest));
      }
    });
  }

  function choose(optionId: string): void {
    const others = chosen.filter((id) => id !== optionId);
    const toggled =
      others.length < chosen.length ? others : [...chosen, optionId];
    const optionIds = poll.multi ? toggled : [optionId];
    setDraft(optionIds);
    if (!poll.multi) cast(optionIds);
  }

  return {
    chosen,
    choose,
    hasUnsentChoices,
    send: () => cast(chosen),
    isSending: vote.isPending,
  };
}
