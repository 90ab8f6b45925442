import { sumOf } from '../sum.ts';
import { netsOfSides } from './couples.ts';
import type { LedgerState } from './ledger-state.ts';
import { debtsOf, netsOf, totalsOf, type Tally } from './tally.ts';

function differences(
  subject: string,
  stored: Record<string, number>,
  recomputed: Record<string, number>,
): string[] {
  return Object.keys({ ...stored, ...recomputed }).flatMap((key) => {
    const [kept, found] = [stored[key] ?? 0, recomputed[key] ?? 0];
    return kept === found
      ? []
      : [
          `${subject} ${key} is stored as ${kept}, but the records give ${found}`,
        ];
  });
}

function accountMismatches(
  stored: Tally,
  records: Tally,
  potId?: string,
): string[] {
  const parties = [stored, records]
    .flatMap((tally) =>
      potId ? (tally.potAccounts[potId] ?? []) : tally.accounts,
    )
    .map(({ userId }) => userId);
  return [...new Set(parties)].flatMap((userId) => {
    const figuresIn = (tally: Tally): Record<string, number> => {
      const debts = debtsOf(tally, userId, potId).map(
        (debt) => [`debt to ${debt.userId}`, debt.owedMinor] as const,
      );
      return {
        ...totalsOf(tally, userId, potId),
        ...Object.fromEntries(debts),
      };
    };
    return differences(
      potId ? `For ${userId} in pot ${potId},` : `For ${userId},`,
      figuresIn(stored),
      figuresIn(records),
    );
  });
}

function planMismatches({ nets, couples, plan }: LedgerState): string[] {
  const left = netsOfSides(nets, couples);
  for (const { fromId, toId, amountMinor } of plan) {
    left[fromId] = (left[fromId] ?? 0) + amountMinor;
    left[toId] = (left[toId] ?? 0) - amountMinor;
  }
  return Object.entries(left)
    .filter(([, netMinor]) => netMinor !== 0)
    .map(([userId, netMinor]) => `The plan leaves ${userId} at ${netMinor}`);
}

/** Where the stored state and a fresh tally of all the flat's entries disagree. Empty when all is well. */
export function findLedgerMismatches(
  ledger: LedgerState,
  records: Tally,
): string[] {
  const potIds = Object.keys({ ...ledger.potAccounts, ...records.potAccounts });
  const sum = sumOf(Object.values(ledger.nets));
  return [
    ...differences('The net of', ledger.nets, netsOf(records)),
    ...differences('The total of', ledger.months, records.months),
    ...differences(
      'The number of',
      { entries: ledger.entryCount },
      { entries: records.entryCount },
    ),
    ...(sum === 0 ? [] : [`The nets sum to ${sum}, not to zero`]),
    ...accountMismatches(ledger, records),
    ...planMismatches(ledger),
    ...differences('The rounding of', ledger.roundings, records.roundings),
    ...potIds.flatMap((potId) =>
      ledger.pots.some(({ id }) => id === potId)
        ? accountMismatches(ledger, records, potId)
        : [`There are entries of an unknown pot, ${potId}`],
    ),
  ];
}
