import type { PlannedPayment } from '../contract/entries.ts';
import { drawPlan, payAlongPlan } from './plan.ts';
import {
  addTallies,
  EMPTY_TALLY,
  netsOf,
  tallyEntries,
  type EntryChange,
  type Tally,
} from './tally.ts';

/** What is kept with the flat on every ledger change, so that reads never scan history. */
export interface LedgerState extends Tally {
  /** Rises with every change, which tells whether something worked out earlier still holds. */
  version: number;
  nets: Record<string, number>;
  plan: PlannedPayment[];
  /** The published imports. Entries of any other import are being staged or removed, and nobody sees them. */
  importIds: string[];
}

export const EMPTY_LEDGER: LedgerState = {
  ...EMPTY_TALLY,
  version: 0,
  nets: {},
  plan: [],
  importIds: [],
};

export function netOf(
  ledger: Pick<LedgerState, 'nets'>,
  userId: string,
): number {
  return ledger.nets[userId] ?? 0;
}

function advance(
  ledger: LedgerState,
  tally: Tally,
  joinOrder: string[],
  keptPlan: PlannedPayment[] | null = null,
): LedgerState {
  const nets = netsOf(tally);
  const plan =
    keptPlan ??
    drawPlan(
      Object.entries(nets)
        .map(([userId, netMinor]) => ({ userId, netMinor }))
        .sort(
          (a, b) => joinOrder.indexOf(a.userId) - joinOrder.indexOf(b.userId),
        ),
    );
  return { ...ledger, ...tally, version: ledger.version + 1, nets, plan };
}

/** A new payment along a line of the plan changes that line alone; any other change draws a new plan. */
export function changeLedger(
  ledger: LedgerState,
  change: EntryChange,
  joinOrder: string[],
): LedgerState {
  const [first, ...others] = change.added ?? [];
  const isOnePayment =
    first?.kind === 'settlement' && others.length === 0 && !change.removed;
  return advance(
    ledger,
    tallyEntries(change, ledger),
    joinOrder,
    isOnePayment ? payAlongPlan(ledger.plan, first) : null,
  );
}

/** Applies a change that was tallied beforehand, however many entries it covers, and draws a new plan. */
export function applyTally(
  ledger: LedgerState,
  change: Tally,
  joinOrder: string[],
): LedgerState {
  return advance(ledger, addTallies(ledger, change), joinOrder);
}
