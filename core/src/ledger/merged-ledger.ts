import type { Couple } from '../contract/ledger.ts';
import type { PersonMerge } from '../costs/merge-person.ts';
import { partnerOf, sideOf, type Parties } from './couples.ts';
import { advanceLedger, netOf, type LedgerState } from './ledger-state.ts';
import {
  addTallies,
  netsOf,
  renameInTally,
  tallyEntries,
  type EntryChange,
} from './tally.ts';

/** The ledger once all of one person's entries are another's. */
function renameInLedger(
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
    (id) =>
      hasPartner(id) ||
      inLines(
        ledger.plan.filter((line) => [line.fromId, line.toId].includes(id)),
      ).length > 0,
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

/**
 * The ledger after some of one person's entries have become another's. The plan is already the one that the whole move
 * leads to, and one more line, between the two, carries what is still to be moved.
 */
export function moveInLedger(
  ledger: LedgerState,
  change: EntryChange,
  merge: PersonMerge,
): LedgerState {
  const tally = addTallies(ledger, tallyEntries(change));
  const nets = netsOf(tally);
  const atTheEnd = renameInLedger({ ...ledger, ...tally }, merge);
  const [oldId, [newId]] = [
    merge.fromId,
    sideOf(merge.intoId, atTheEnd.couples),
  ];
  const restMinor = netOf({ nets }, oldId);
  const bridge = [
    { fromId: newId, toId: oldId, amountMinor: restMinor },
    { fromId: oldId, toId: newId, amountMinor: -restMinor },
  ].filter(({ amountMinor }) => amountMinor > 0);
  return { ...atTheEnd, ...tally, nets, plan: [...atTheEnd.plan, ...bridge] };
}
