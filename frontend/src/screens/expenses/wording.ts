import {
  listInWords,
  offeredOnBalance,
  sideOf,
  t,
  type Authority,
  type Couple,
  type FlatSnapshot,
  type Offered,
  type Parties,
} from '@flatmate/core';
import { useMemo } from 'react';
import { useFlat, useMyId, useNameOf, useSnapshotDigest } from '../../api/flat';
import { useMoney, type Money } from '../../api/money';
import type { Tone } from '../../components';

export interface Wording extends Money {
  myId: string;
  nameOf: (userId: string) => string;
  /** "Ben and Cleo" */
  sideName: (userId: string) => string;
  /** "You owe Ben" */
  owes: (line: Parties, otherName?: string) => string;
  /** "You paid Ben", "Ben paid into Kitty" */
  paid: (payment: Parties & { potId?: string }) => string;
  /** "You are owed €6.66", "Ben is settled up" */
  position: (userId: string, netMinor: number) => string;
}

function myPosition(netMinor: number, amount: string): string {
  if (netMinor === 0) return t('You are settled up');
  return netMinor > 0
    ? t('You are owed {amount}', { amount })
    : t('You owe {amount}', { amount });
}

function theirPosition(
  netMinor: number,
  values: { name: string; count: number; amount: string },
): string {
  if (netMinor === 0) {
    return t(
      '{count, plural, one {{name} is settled up} other {{name} are settled up}}',
      values,
    );
  }
  return netMinor > 0
    ? t(
        '{count, plural, one {{name} is owed {amount}} other {{name} are owed {amount}}}',
        values,
      )
    : t(
        '{count, plural, one {{name} owes {amount}} other {{name} owe {amount}}}',
        values,
      );
}

function paymentInWords(
  { fromId, toId, potId }: Parties & { potId?: string },
  { myId, nameOf }: Pick<Wording, 'myId' | 'nameOf'>,
): string {
  const [payer, receiver] = [nameOf(fromId), nameOf(toId)];
  if (toId === potId) {
    return fromId === myId
      ? t('You paid into {pot}', { pot: receiver })
      : t('{payer} paid into {pot}', { payer, pot: receiver });
  }
  if (fromId === potId) {
    return toId === myId
      ? t('You took from {pot}', { pot: payer })
      : t('{receiver} took from {pot}', { receiver, pot: payer });
  }
  if (fromId === myId) return t('You paid {receiver}', { receiver });
  return toId === myId
    ? t('{payer} paid you', { payer })
    : t('{payer} paid {receiver}', { payer, receiver });
}

const selectOffered = ({ ledger }: FlatSnapshot): Offered[] | undefined =>
  ledger.offered;

/** Money and people, put into words for the person holding the phone. Given `couples`, each owes and is owed as one. */
export function useWording(couples?: Couple[]): Wording {
  const myId = useMyId();
  const nameOf = useNameOf();
  const amounts = useMoney();
  const offered = useSnapshotDigest(selectOffered);
  return useMemo(() => {
    const isMine = (userId: string): boolean =>
      sideOf(userId, couples).includes(myId);
    const side = (userId: string): { name: string; count: number } => {
      const names = sideOf(userId, couples).map(nameOf);
      return { name: listInWords(names), count: names.length };
    };
    return {
      ...amounts,
      myId,
      nameOf,
      sideName: (userId) => side(userId).name,
      owes({ fromId, toId }, otherName) {
        const receiver = otherName ?? side(toId).name;
        if (isMine(fromId)) return t('You owe {receiver}', { receiver });
        return isMine(toId)
          ? t('{count, plural, one {{name} owes you} other {{name} owe you}}', {
              ...side(fromId),
              ...(otherName && { name: otherName }),
            })
          : t(
              '{count, plural, one {{name} owes {receiver}} other {{name} owe {receiver}}}',
              { ...side(fromId), receiver },
            );
      },
      paid: (payment) => paymentInWords(payment, { myId, nameOf }),
      position(userId, netMinor) {
        if (
          netMinor === 0 &&
          offeredOnBalance({ offered, couples }, userId) !== 0
        ) {
          return isMine(userId)
            ? t('You are even for now')
            : t(
                '{count, plural, one {{name} is even for now} other {{name} are even for now}}',
                side(userId),
              );
        }
        const amount = amounts.money(Math.abs(netMinor));
        return isMine(userId)
          ? myPosition(netMinor, amount)
          : theirPosition(netMinor, { ...side(userId), amount });
      },
    };
  }, [amounts, myId, nameOf, couples, offered]);
}

export function useAuthority(): Authority {
  return { userId: useMyId(), adminId: useFlat().adminId };
}

export function toneOf(netMinor: number): Tone {
  if (netMinor === 0) return 'muted';
  return netMinor > 0 ? 'positive' : 'negative';
}

/** Stands above my amount. Nobody is settled up while an offer would change their share. */
export function myStanding(netMinor: number, offeredMinor = 0): string {
  if (netMinor === 0) {
    return offeredMinor === 0 ? t('You are settled up') : t('Even for now');
  }
  return netMinor > 0 ? t('You are owed') : t('You owe');
}

/** Goes with a signed net, beside which "owes" would be a double negative. */
export function netCaption(netMinor: number, offeredMinor = 0): string {
  if (netMinor === 0) {
    return offeredMinor === 0 ? t('settled up') : t('even for now');
  }
  return netMinor > 0 ? t('to get back') : t('to pay');
}
