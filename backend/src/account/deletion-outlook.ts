import {
  formatMoney,
  FORMER_FLATMATE,
  netOf,
  plainMoneyFormat,
  type DeletionOutlook,
} from '@flatmate/core';
import type { FlatChange } from '../write/flat-change.ts';

function balanceIn({ flat }: FlatChange, userId: string): string[] {
  const netMinor = netOf(flat.ledger, userId);
  if (netMinor === 0) return [];
  const amount = formatMoney(Math.abs(netMinor), plainMoneyFormat(flat));
  return [
    `You ${netMinor > 0 ? 'are owed' : 'owe'} ${amount} in ${flat.name}.`,
  ];
}

function futureOf(change: FlatChange, userId: string): string[] {
  const { flat, members, accountHolderIds } = change;
  if (
    !members.some((member) => member.hasAccount && member.userId !== userId)
  ) {
    return [
      `Nobody else in ${flat.name} has an account, so the flat and all its records are erased too.`,
    ];
  }
  const sentences =
    netOf(flat.ledger, userId) === 0
      ? []
      : [`That stays in its balances under “${FORMER_FLATMATE}”.`];
  const successorId =
    flat.adminId === userId && accountHolderIds.find((id) => id !== userId);
  return successorId
    ? [
        ...sentences,
        `${change.nameOf(successorId)} becomes the admin of ${flat.name}.`,
      ]
    : sentences;
}

/** What deleting an account would do to the flats that it has lived in. */
export function deletionOutlook(
  changes: FlatChange[],
  userId: string,
): DeletionOutlook {
  return {
    consequences: changes.flatMap((change) => [
      ...balanceIn(change, userId),
      ...futureOf(change, userId),
    ]),
    hasBalance: changes.some(({ flat }) => netOf(flat.ledger, userId) !== 0),
  };
}
