import { sumOf } from '../sum.ts';
import { netOf, type LedgerState } from './ledger-state.ts';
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

function figuresOf(tally: Tally, userId: string): Record<string, number> {
  const debts = debtsOf(tally, userId).map(
    (debt) => [`debt to ${debt.userId}`, debt.owedMinor] as const,
  );
  return { ...totalsOf(tally, userId), ...Object.fromEntries(debts) };
}

/** Where the stored state and a fresh tally of all the flat's entries disagree. Empty when all is well. */
export function findLedgerMismatches(
  ledger: LedgerState,
  records: Tally,
): string[] {
  const people = new Set([
    ...[...ledger.accounts, ...records.accounts].map(({ userId }) => userId),
    ...ledger.plan.flatMap(({ fromId, toId }) => [fromId, toId]),
    ...Object.keys(ledger.nets),
  ]);
  const mismatches = [
    ...differences('The net of', ledger.nets, netsOf(records)),
    ...differences('The total of', ledger.months, records.months),
    ...differences(
      'The number of',
      { entries: ledger.entryCount },
      { entries: records.entryCount },
    ),
  ];

  const sum = sumOf(Object.values(ledger.nets));
  if (sum !== 0) mismatches.push(`The nets sum to ${sum}, not to zero`);

  for (const userId of people) {
    mismatches.push(
      ...differences(
        `For ${userId},`,
        figuresOf(ledger, userId),
        figuresOf(records, userId),
      ),
    );
    const planned = (side: 'fromId' | 'toId'): number =>
      sumOf(
        ledger.plan.map((line) =>
          line[side] === userId ? line.amountMinor : 0,
        ),
      );
    const left = netOf(ledger, userId) + planned('fromId') - planned('toId');
    if (left !== 0) mismatches.push(`The plan leaves ${userId} at ${left}`);
  }
  return mismatches;
}
