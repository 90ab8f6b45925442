import type { Authority } from '@flatmate/core';
import { useMemo } from 'react';
import { useFlat, useMyId, useNameOf } from '../../api/flat';
import { useMoney, type Money } from '../../api/money';
import type { Tone } from '../../components';

export interface Wording extends Money {
  myId: string;
  nameOf: (userId: string) => string;
  /** To begin a sentence: "You" or a name. */
  subject: (userId: string) => string;
  /** Within one: "you" or a name. */
  object: (userId: string) => string;
  /** "You owe", "Ben owes". */
  does: (userId: string, verb: string) => string;
  /** "You are owed", "Ben owes", "Ben is settled up". */
  standing: (userId: string, netMinor: number) => string;
  /** "You are owed €6.66", "Ben is settled up". */
  position: (userId: string, netMinor: number) => string;
}

/** Money and people, put into words for the person holding the phone. */
export function useWording(): Wording {
  const myId = useMyId();
  const nameOf = useNameOf();
  const amounts = useMoney();
  return useMemo(() => {
    const { money } = amounts;
    const subject = (userId: string): string =>
      userId === myId ? 'You' : nameOf(userId);
    const object = (userId: string): string =>
      userId === myId ? 'you' : nameOf(userId);
    const does = (userId: string, verb: string): string =>
      `${subject(userId)} ${verb}${userId === myId ? '' : 's'}`;
    const standing = (userId: string, netMinor: number): string =>
      netMinor < 0
        ? does(userId, 'owe')
        : `${subject(userId)} ${userId === myId ? 'are' : 'is'} ${netMinor > 0 ? 'owed' : 'settled up'}`;
    return {
      ...amounts,
      myId,
      nameOf,
      subject,
      object,
      does,
      standing,
      position: (userId, netMinor) =>
        standing(userId, netMinor) +
        (netMinor === 0 ? '' : ` ${money(Math.abs(netMinor))}`),
    };
  }, [amounts, myId, nameOf]);
}

export function useAuthority(): Authority {
  return { userId: useMyId(), adminId: useFlat().adminId };
}

export function toneOf(netMinor: number): Tone {
  if (netMinor === 0) return 'muted';
  return netMinor > 0 ? 'positive' : 'negative';
}

/** Goes with a signed net, beside which "owes" would be a double negative. */
export function netCaption(netMinor: number): string {
  if (netMinor === 0) return 'settled up';
  return netMinor > 0 ? 'to get back' : 'to pay';
}
