import {
  formatMoney,
  FORMER_FLATMATE,
  hasBalance,
  inLanguage,
  netOf,
  plainMoneyFormat,
  stakesOf,
  t,
  type DeletionOutlook,
} from '@flatmate/core';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';

function balanceIn({ flat }: FlatChange, userId: string): string[] {
  const netMinor = netOf(flat.ledger, userId);
  const name = flat.name;
  if (netMinor === 0) return [];
  const amount = formatMoney(Math.abs(netMinor), plainMoneyFormat(flat));
  return [
    netMinor > 0
      ? t('You are owed {amount} in {name}.', { amount, name })
      : t('You owe {amount} in {name}.', { amount, name }),
  ];
}

function stakesIn({ flat }: FlatChange, userId: string): string[] {
  return stakesOf(flat.ledger, userId)
    .filter(({ stakeMinor }) => stakeMinor !== 0)
    .map(({ name: pot, stakeMinor }) =>
      t('Your stake in “{pot}” of {name} is {amount}.', {
        pot,
        name: flat.name,
        amount: formatMoney(stakeMinor, plainMoneyFormat(flat)),
      }),
    );
}

function futureOf(change: FlatChange, userId: string): string[] {
  const { flat, members, accountHolderIds } = change;
  if (
    !members.some((member) => member.hasAccount && member.userId !== userId)
  ) {
    return [
      t(
        'Nobody else in {name} has an account, so the flat and all its records are erased too.',
        { name: flat.name },
      ),
    ];
  }
  const sentences = hasBalance(flat.ledger, userId)
    ? [
        t('That stays in its balances under “{name}”.', {
          name: t(FORMER_FLATMATE),
        }),
      ]
    : [];
  const successorId =
    flat.adminId === userId && accountHolderIds.find((id) => id !== userId);
  return successorId
    ? [
        ...sentences,
        t('{successor} becomes the admin of {name}.', {
          successor: change.nameOf(successorId),
          name: flat.name,
        }),
      ]
    : sentences;
}

/** What deleting an account would do to the flats that it has lived in. */
export function deletionOutlook(
  changes: FlatChange[],
  { userId, language }: Caller,
): DeletionOutlook {
  return {
    consequences: inLanguage(language, () =>
      changes.flatMap((change) => [
        ...balanceIn(change, userId),
        ...stakesIn(change, userId),
        ...futureOf(change, userId),
      ]),
    ),
    hasBalance: changes.some(({ flat }) => hasBalance(flat.ledger, userId)),
  };
}
