import type { PlannedPayment } from '../contract/entries.ts';
import type { Balance, Couple, Debt, Ledger } from '../contract/ledger.ts';
import { sumOf } from '../sum.ts';
import { betweenSides, partnerOf, sideOf } from './couples.ts';

export function balanceOf(balances: Balance[], userId: string): number {
  return balances.find((balance) => balance.userId === userId)?.netMinor ?? 0;
}

type Standings = Pick<Ledger, 'balances' | 'couples'>;

/** What someone has to settle: their net, with that of whoever they settle together with. */
export function standingOf(
  { balances, couples }: Standings,
  userId: string,
): number {
  return sumOf(sideOf(userId, couples).map((id) => balanceOf(balances, id)));
}

/** The two balances that a payment between these people is measured by. Between partners, each has their own. */
export function balancesBetween(
  ledger: Standings,
  firstId: string,
  secondId: string,
): Balance[] {
  if (partnerOf(firstId, ledger.couples) === secondId) return ledger.balances;
  return [firstId, secondId].map((userId) => ({
    userId,
    netMinor: standingOf(ledger, userId),
  }));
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

/**
 * The lines of the plan that someone pays or is paid, largest first, in their own name even if they settle together
 * with someone. They all run one way, and add up to that person's standing.
 */
export function linesOf(
  plan: PlannedPayment[],
  userId: string,
  couples?: Couple[],
): PlannedPayment[] {
  const [sideId] = sideOf(userId, couples);
  return plan
    .flatMap((line) => {
      if (line.fromId === sideId) return { ...line, fromId: userId };
      return line.toId === sideId ? { ...line, toId: userId } : [];
    })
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
  { plan, ...ledger }: Standings & Pick<Ledger, 'plan'>,
  explained: PlannedPayment,
): LineExplanation {
  const { fromId, toId } = betweenSides(explained, ledger.couples);
  return {
    owesMinor: -standingOf(ledger, fromId),
    isOwedMinor: standingOf(ledger, toId),
    alsoPays: plan.filter(
      (line) => line.fromId === fromId && line.toId !== toId,
    ),
    alsoReceives: plan.filter(
      (line) => line.toId === toId && line.fromId !== fromId,
    ),
  };
}

/** The debts of someone and their partner, added up by side, without those between the two. */
export function debtsOfSide(
  userId: string,
  debts: Debt[],
  couples?: Couple[],
): Debt[] {
  const bySide = new Map<string, number>();
  for (const debt of debts) {
    const [sideId] = sideOf(debt.userId, couples);
    bySide.set(sideId, (bySide.get(sideId) ?? 0) + debt.owedMinor);
  }
  bySide.delete(sideOf(userId, couples)[0]);
  return [...bySide]
    .map(([sideId, owedMinor]) => ({ userId: sideId, owedMinor }))
    .filter(({ owedMinor }) => owedMinor !== 0);
}

/** How much of a line is the sender's debt to others, passed straight on to the receiver. */
export function passedOnIn(
  line: PlannedPayment,
  senderDebts: Debt[],
  couples?: Couple[],
): number {
  const receivers = sideOf(line.toId, couples);
  const direct = sumOf(
    senderDebts.map(({ userId, owedMinor }) =>
      receivers.includes(userId) ? owedMinor : 0,
    ),
  );
  return Math.max(0, line.amountMinor - Math.max(0, direct));
}
