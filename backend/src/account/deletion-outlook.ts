import {
  formatMoney,
  FORMER_FLATMATE,
  netOf,
  plainMoneyFormat,
  type DeletionOutlook,
} from '@flatmate/core';
import { listMemberProfiles } from '../db/queries/memberships.ts';
import type { FlatChange } from '../write/flat-change.ts';

function balanceIn({ flat }: FlatChange, userId: string): string[] {
  const netMinor = netOf(flat.ledger, userId);
  if (netMinor === 0) return [];
  const amount = formatMoney(Math.abs(netMinor), plainMoneyFormat(flat));
  return [
    `You ${netMinor > 0 ? 'are owed' : 'owe'} ${amount} in ${flat.name}.`,
  ];
}

async function futureOf(change: FlatChange, userId: string): Promise<string[]> {
  const { db, flat, members, accountHolderIds } = change;
  if (
    !members.some((member) => member.hasAccount && member.userId !== userId)
  ) {
    return [
      `Nobody else in ${flat.name} has an account, so the flat and all its records are erased too.`,
    ];
  }
  const sentences = balanceIn(change, userId).map(
    () => `That stays in its balances under “${FORMER_FLATMATE}”.`,
  );
  const successorId =
    flat.adminId === userId && accountHolderIds.find((id) => id !== userId);
  if (!successorId) return sentences;
  const successor = (await listMemberProfiles(db, { flatId: flat.id })).find(
    (member) => member.userId === successorId,
  );
  return [
    ...sentences,
    `${successor?.displayName} becomes the admin of ${flat.name}.`,
  ];
}

/** What deleting an account would do to the flats that it has lived in. */
export async function deletionOutlook(
  changes: FlatChange[],
  userId: string,
): Promise<DeletionOutlook> {
  const consequences: string[] = [];
  for (const change of changes) {
    consequences.push(
      ...balanceIn(change, userId),
      ...(await futureOf(change, userId)),
    );
  }
  return {
    consequences,
    hasBalance: changes.some(({ flat }) => netOf(flat.ledger, userId) !== 0),
  };
}
