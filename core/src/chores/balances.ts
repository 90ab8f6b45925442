import type { Chore, TurnBalances } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { sumOf } from '../sum.ts';

export interface TurnDebt {
  fromId: string;
  toId: string;
  turns: number;
}

export function withoutZeros(balances: TurnBalances): TurnBalances {
  return Object.fromEntries(
    Object.entries(balances).filter(([, turns]) => turns !== 0),
  );
}

/** One balance rises by a turn and the other falls by it. */
export function creditTurn(
  balances: TurnBalances,
  creditedId: string,
  debitedId: string,
): TurnBalances {
  if (creditedId === debitedId) return balances;
  return withoutZeros({
    ...balances,
    [creditedId]: (balances[creditedId] ?? 0) + 1,
    [debitedId]: (balances[debitedId] ?? 0) - 1,
  });
}

/** The same between two who are both still in the order, and otherwise nothing. */
export function creditWithin(
  order: readonly string[],
  balances: TurnBalances,
  creditedId: string | null = null,
  debitedId: string | null = null,
): TurnBalances {
  const isBetweenTwo =
    creditedId !== null &&
    debitedId !== null &&
    creditedId !== debitedId &&
    order.includes(creditedId) &&
    order.includes(debitedId);
  return isBetweenTwo ? creditTurn(balances, creditedId, debitedId) : balances;
}

/** Each person's turns over all open chores: positive for someone who is owed. */
export function turnsOwedOver(chores: readonly Chore[]): TurnBalances {
  const totals: TurnBalances = {};
  for (const { status, turnBalances } of chores) {
    if (status !== 'pending') continue;
    for (const [userId, turns] of Object.entries(turnBalances)) {
      totals[userId] = (totals[userId] ?? 0) + turns;
    }
  }
  return withoutZeros(totals);
}

/** Whoever is not in `order` loses theirs, and the largest on the other side shrink until the sum is zero. */
export function balancesWithin(
  balances: TurnBalances,
  order: readonly string[],
): TurnBalances {
  const kept = order.map((userId) => balances[userId] ?? 0);
  const side = Math.sign(sumOf(kept));
  while (sumOf(kept) !== 0) {
    const sizes = kept.map((turns) => turns * side);
    const largest = sizes.indexOf(Math.max(...sizes));
    kept[largest] = required(kept[largest]) - side;
  }
  return withoutZeros(
    Object.fromEntries(order.map((id, at) => [id, required(kept[at])])),
  );
}

/** The balances as who owes whom, matching the largest first. */
export function turnDebtsOf({
  rotation,
  turnBalances,
}: {
  rotation: readonly string[];
  turnBalances: TurnBalances;
}): TurnDebt[] {
  const open = rotation
    .map((userId) => ({ userId, turns: turnBalances[userId] ?? 0 }))
    .sort((a, b) => Math.abs(b.turns) - Math.abs(a.turns));
  const debts: TurnDebt[] = [];
  for (const debtor of open.filter(({ turns }) => turns < 0)) {
    for (const owed of open) {
      const turns = Math.min(-debtor.turns, owed.turns);
      if (turns <= 0) continue;
      debts.push({ fromId: debtor.userId, toId: owed.userId, turns });
      debtor.turns += turns;
      owed.turns -= turns;
    }
  }
  return debts;
}
