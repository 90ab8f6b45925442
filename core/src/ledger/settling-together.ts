import type { PlannedPayment } from '../contract/entries.ts';
import type { Couple } from '../contract/ledger.ts';
import { partnerOf } from './couples.ts';
import { advanceLedger, netOf, type LedgerState } from './ledger-state.ts';
import { suggestSettlement } from './settling.ts';

/** The question that someone's last parting left open. */
export function partingOf(
  { partings = [] }: { partings?: PlannedPayment[] },
  userId: string,
): PlannedPayment | undefined {
  return partings.find(({ fromId, toId }) => [fromId, toId].includes(userId));
}

export function withoutParting(
  ledger: LedgerState,
  userId: string,
): LedgerState {
  const answered = partingOf(ledger, userId);
  const partings = ledger.partings.filter((debt) => debt !== answered);
  return { ...ledger, partings };
}

/** Neither may have a partner yet. */
export function settleTogether(
  ledger: LedgerState,
  [one, other]: Couple,
  joinOrder: string[],
): LedgerState {
  const couple: Couple =
    joinOrder.indexOf(one) < joinOrder.indexOf(other)
      ? [one, other]
      : [other, one];
  return advanceLedger(
    {
      ...couple.reduce(withoutParting, ledger),
      couples: [...ledger.couples, couple],
    },
    joinOrder,
  );
}

/** Each has their own net again. What one then owes the other stays owed, and they are asked about it. */
export function settleApart(
  ledger: LedgerState,
  userId: string,
  joinOrder: string[],
): LedgerState {
  const partnerId = partnerOf(userId, ledger.couples);
  if (!partnerId) return ledger;
  const balances = [userId, partnerId].map((id) => ({
    userId: id,
    netMinor: netOf(ledger, id),
  }));
  const { payment } = suggestSettlement(balances, userId, partnerId);
  return advanceLedger(
    {
      ...ledger,
      couples: ledger.couples.filter((couple) => !couple.includes(userId)),
      partings: ledger.partings.concat(payment ?? []),
    },
    joinOrder,
  );
}
