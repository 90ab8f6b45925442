import type { PlannedPayment } from '../contract/entries.ts';
import type { Couple } from '../contract/ledger.ts';
import { betweenSides, netsOfSides, type Parties } from './couples.ts';
import { drawPlan, findLine, payAlongPlan } from './plan.ts';
import {
  addTallies,
  EMPTY_TALLY,
  netsOf,
  tallyEntries,
  type EntryChange,
  type Tally,
} from './tally.ts';

export interface PotRecord {
  id: string;
  name: string;
  isClosed: boolean;
}

/** What is kept with the flat on every ledger change, so that reads never scan history. */
export interface LedgerState extends Tally {
  /** Rises with every change, which tells whether something worked out earlier still holds. */
  version: number;
  /** Of the flat's own books, as the plan is. */
  nets: Record<string, number>;
  plan: PlannedPayment[];
  /** The published imports. Entries of any other import are being staged or removed, and nobody sees them. */
  importIds: string[];
  /** Oldest first. */
  pots: PotRecord[];
  couples: Couple[];
  /** What one of two who stopped settling together owed the other, until they keep it or call it even. */
  partings: PlannedPayment[];
  /** The lines of the plan that someone has been reminded of, until they are gone or a payment is made along them. */
  reminded: Parties[];
}

export const EMPTY_LEDGER: LedgerState = {
  ...EMPTY_TALLY,
  version: 0,
  nets: {},
  plan: [],
  importIds: [],
  pots: [],
  couples: [],
  partings: [],
  reminded: [],
};

export function netOf(
  ledger: Pick<LedgerState, 'nets'>,
  userId: string,
): number {
  return ledger.nets[userId] ?? 0;
}

/** The next version of a ledger whose tally or couples have changed. */
export function advanceLedger(
  ledger: LedgerState,
  joinOrder: string[],
  keptPlan: PlannedPayment[] | null = null,
): LedgerState {
  const nets = netsOf(ledger);
  const plan =
    keptPlan ??
    drawPlan(
      Object.entries(netsOfSides(nets, ledger.couples))
        .map(([userId, netMinor]) => ({ userId, netMinor }))
        .sort(
          (a, b) => joinOrder.indexOf(a.userId) - joinOrder.indexOf(b.userId),
        ),
    );
  // What has been paid off since can no longer be called even.
  const partings = ledger.partings
    .map((debt) => ({
      ...debt,
      amountMinor: Math.min(debt.amountMinor, -netOf({ nets }, debt.fromId)),
    }))
    .filter(({ amountMinor }) => amountMinor > 0);
  const reminded = ledger.reminded.filter((line) =>
    findLine(plan, betweenSides(line, ledger.couples)),
  );
  const version = ledger.version + 1;
  return { ...ledger, version, nets, plan, partings, reminded };
}

function planAfter(
  { plan, couples }: LedgerState,
  { added = [], removed = [] }: EntryChange,
): PlannedPayment[] | null {
  if (removed.some(({ potId }) => !potId)) return null;
  let kept: PlannedPayment[] | null = plan;
  for (const entry of added.filter(({ potId }) => !potId)) {
    if (!kept || entry.kind !== 'settlement') return null;
    const payment = betweenSides(entry, couples);
    if (payment.fromId !== payment.toId) kept = payAlongPlan(kept, payment);
  }
  return kept;
}

/** A new payment along a line of the plan changes that line alone, and a pot's entry none; any other change draws a new plan. */
export function changeLedger(
  ledger: LedgerState,
  change: EntryChange,
  joinOrder: string[],
): LedgerState {
  const payments = (change.added ?? []).flatMap((entry) =>
    entry.kind === 'settlement' && !entry.potId && !entry.deletedAt
      ? [betweenSides(entry, ledger.couples)]
      : [],
  );
  const isUnpaid = (line: Parties): boolean =>
    !findLine(payments, betweenSides(line, ledger.couples));
  return advanceLedger(
    {
      ...ledger,
      ...tallyEntries(change, ledger),
      reminded: ledger.reminded.filter(isUnpaid),
      partings: ledger.partings.filter(isUnpaid),
    },
    joinOrder,
    planAfter(ledger, change),
  );
}

/** Applies a change that was tallied beforehand, however many entries it covers, and draws a new plan. */
export function applyTally(
  ledger: LedgerState,
  change: Tally,
  joinOrder: string[],
): LedgerState {
  // Undoing an import takes the names that it brought along.
  const couples = ledger.couples.filter((couple) =>
    couple.every((id) => joinOrder.includes(id)),
  );
  return advanceLedger(
    { ...ledger, ...addTallies(ledger, change), couples },
    joinOrder,
  );
}
