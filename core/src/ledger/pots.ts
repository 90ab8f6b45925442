import type { PlannedPayment } from '../contract/entries.ts';
import type { OwnStake, Pot } from '../contract/pots.ts';
import type { Member } from '../contract/people.ts';
import { netOf, type LedgerState, type PotRecord } from './ledger-state.ts';
import { netsOf, tallyEntries, type EntryChange, type Tally } from './tally.ts';

/** What is in a pot. It owes that to those who have a stake, so this is the opposite of its own net. */
export function contentsOf(tally: Tally, potId: string): number {
  return 0 - (netsOf(tally, potId)[potId] ?? 0);
}

export function hasStakes(tally: Tally, potId: string): boolean {
  return Object.keys(netsOf(tally, potId)).length > 0;
}

/** A closed pot opens again if a stake in it moves, as when one of its expenses follows a change of days. */
export function openPotsOf(ledger: LedgerState): PotRecord[] {
  return ledger.pots.filter(
    ({ id, isClosed }) => !isClosed || hasStakes(ledger, id),
  );
}

export function describePot(
  ledger: LedgerState,
  { id, name }: PotRecord,
  members: Pick<Member, 'userId' | 'status'>[],
): Pot {
  const nets = netsOf(ledger, id);
  return {
    id,
    name,
    balanceMinor: contentsOf(ledger, id),
    stakes: members
      .filter(({ userId, status }) => status === 'active' || userId in nets)
      .map(({ userId }) => ({ userId, stakeMinor: nets[userId] ?? 0 })),
  };
}

export function stakeIn({ stakes }: Pot, userId: string): number {
  return stakes.find((stake) => stake.userId === userId)?.stakeMinor ?? 0;
}

/** In each pot whose entries name them. */
export function stakesOf(ledger: LedgerState, userId: string): OwnStake[] {
  return ledger.pots.flatMap(({ id: potId, name }) => {
    const accounts = ledger.potAccounts[potId] ?? [];
    if (accounts.every((account) => account.userId !== userId)) return [];
    return { potId, name, stakeMinor: netsOf(ledger, potId)[userId] ?? 0 };
  });
}

/** A net, or a stake in any pot. */
export function hasBalance(ledger: LedgerState, userId: string): boolean {
  return (
    netOf(ledger, userId) !== 0 ||
    stakesOf(ledger, userId).some(({ stakeMinor }) => stakeMinor !== 0)
  );
}

/** The payment that brings a stake to zero: with the pot itself, or with whoever takes the stake over. */
export function paymentClearing(
  { potId, stakeMinor }: Omit<OwnStake, 'name'>,
  userId: string,
  otherId = potId,
): PlannedPayment & { potId: string } {
  return stakeMinor > 0
    ? { potId, fromId: otherId, toId: userId, amountMinor: stakeMinor }
    : { potId, fromId: userId, toId: otherId, amountMinor: -stakeMinor };
}

/** How far below empty a change leaves a pot that it takes money out of; otherwise zero. */
export function shortfallOf(
  tally: Tally,
  change: EntryChange,
  potId: string,
): number {
  const movedMinor = contentsOf(tallyEntries(change), potId);
  const afterMinor = contentsOf(tally, potId) + movedMinor;
  return movedMinor < 0 && afterMinor < 0 ? -afterMinor : 0;
}
