import type { Couple } from '../contract/ledger.ts';
import type { PersonMerge } from '../costs/merge-person.ts';
import { partnerOf, type Parties } from './couples.ts';
import { advanceLedger, netOf, type LedgerState } from './ledger-state.ts';
import { renameInTally } from './tally.ts';

/** The ledger once one person's entries are another's. No entry may name both. */
export function renameInLedger(
  ledger: LedgerState,
  { fromId, intoId, joinOrder }: PersonMerge,
): LedgerState {
  const renamed = (id: string): string => (id === fromId ? intoId : id);
  const inLines = <Line extends Parties>(lines: Line[]): Line[] =>
    lines
      .map((line) => ({
        ...line,
        fromId: renamed(line.fromId),
        toId: renamed(line.toId),
      }))
      .filter((line) => line.fromId !== line.toId);
  const hasPartner = (id: string): boolean =>
    partnerOf(id, ledger.couples) !== null;
  const couples = ledger.couples
    .filter((couple) => !(couple.includes(fromId) && hasPartner(intoId)))
    .map(([first, second]): Couple => [renamed(first), renamed(second)]);
  const bothCount = [fromId, intoId].every(
    (id) => netOf(ledger, id) !== 0 || hasPartner(id),
  );
  return advanceLedger(
    {
      ...ledger,
      ...renameInTally(ledger, renamed),
      couples,
      partings: inLines(ledger.partings),
      reminded: inLines(ledger.reminded),
    },
    joinOrder,
    // Where no balance has moved, people go on paying along the plan that they know.
    bothCount ? null : inLines(ledger.plan),
  );
}
