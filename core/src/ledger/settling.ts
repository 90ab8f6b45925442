import type { Entry, PlannedPayment, Settlement } from '../contract/entries.ts';
import type { Balance, Debt, Ledger } from '../contract/ledger.ts';
import { sumOf } from '../sum.ts';

export function balanceOf(balances: Balance[], userId: string): number {
  return balances.find((balance) => balance.userId === userId)?.netMinor ?? 0;
}

export type Suggestion =
  | { payment: PlannedPayment; reason?: undefined }
  | {
      payment?: undefined;
      reason: 'firstIsSettled' | 'secondIsSettled' | 'bothOwe' | 'bothAreOwed';
    };

/** The smaller of two opposite nets, from the one who owes; otherwise why there is nothing to suggest. */
export function suggestSettlement(
  balances: Balance[],
  firstId: string,
  secondId: string,
): Suggestion {
  const first = balanceOf(balances, firstId);
  const second = balanceOf(balances, secondId);
  if (first === 0) return { reason: 'firstIsSettled' };
  if (second === 0) return { reason: 'secondIsSettled' };
  if (first < 0 && second < 0) return { reason: 'bothOwe' };
  if (first > 0 && second > 0) return { reason: 'bothAreOwed' };
  const amountMinor = Math.min(Math.abs(first), Math.abs(second));
  return {
    payment:
      first < 0
        ? { fromId: firstId, toId: secondId, amountMinor }
        : { fromId: secondId, toId: firstId, amountMinor },
  };
}

/** How much of a payment goes beyond what the sender owes or the receiver is owed. */
export function overpaymentOf(
  balances: Balance[],
  { fromId, toId, amountMinor }: PlannedPayment,
): number {
  const owed = Math.min(
    -balanceOf(balances, fromId),
    balanceOf(balances, toId),
  );
  return Math.max(0, amountMinor - Math.max(0, owed));
}

export const SAME_PAYMENT_WITHIN_MS = 3 * 86_400_000;

/** Payer and receiver may each record one payment: the record that someone else made of it lately, if there is one. */
export function earlierRecordOf(
  payment: PlannedPayment,
  entries: Entry[],
  { userId, now }: { userId: string; now: Date },
): Settlement | undefined {
  return entries.find(
    (entry): entry is Settlement =>
      entry.kind === 'settlement' &&
      entry.fromId === payment.fromId &&
      entry.toId === payment.toId &&
      entry.amountMinor === payment.amountMinor &&
      entry.createdBy !== userId &&
      !entry.deletedAt &&
      !entry.importId &&
      now.getTime() - Date.parse(entry.createdAt) <= SAME_PAYMENT_WITHIN_MS,
  );
}

/** Someone's lines of the plan, largest first. They all run one way, and add up to that person's net. */
export function linesOf(
  plan: PlannedPayment[],
  userId: string,
): PlannedPayment[] {
  return plan
    .filter(({ fromId, toId }) => fromId === userId || toId === userId)
    .sort((a, b) => b.amountMinor - a.amountMinor);
}

export interface LineExplanation {
  /** What the sender owes the flat as a whole. */
  owesMinor: number;
  /** What the flat as a whole owes the receiver. */
  isOwedMinor: number;
  /** The sender's other lines, and the receiver's. */
  alsoPays: PlannedPayment[];
  alsoReceives: PlannedPayment[];
}

/** Why the plan has this line: both people's nets, and the lines that make up the rest of them. */
export function explainLine(
  { balances, plan }: Pick<Ledger, 'balances' | 'plan'>,
  { fromId, toId }: PlannedPayment,
): LineExplanation {
  return {
    owesMinor: -balanceOf(balances, fromId),
    isOwedMinor: balanceOf(balances, toId),
    alsoPays: plan.filter(
      (line) => line.fromId === fromId && line.toId !== toId,
    ),
    alsoReceives: plan.filter(
      (line) => line.toId === toId && line.fromId !== fromId,
    ),
  };
}

/** How much of a line is the sender's debt to others, passed straight on to the receiver. */
export function passedOnIn(line: PlannedPayment, senderDebts: Debt[]): number {
  const direct = sumOf(
    senderDebts.map(({ userId, owedMinor }) =>
      userId === line.toId ? owedMinor : 0,
    ),
  );
  return Math.max(0, line.amountMinor - Math.max(0, direct));
}
