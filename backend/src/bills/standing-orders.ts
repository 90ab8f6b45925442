import { isDeepStrictEqual } from 'node:util';
import {
  isStandingOrder,
  namesSomeoneGone,
  paidShareOf,
  unmatchedShareOf,
  whoIsAsked,
} from '@flatmate/core';
import { listBills, saveBillCost } from '../db/queries/bills.ts';
import { booksOf } from '../ledger/bookkeeping.ts';
import { withdrawNotices } from '../notices/withdraw.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** Tells whoever's share has moved away from their standing order. It is a last step, so it sees no half-made move. */
export async function matchStandingOrders(change: FlatChange): Promise<void> {
  const { db, flat, members, now } = change;
  const bills = await listBills(db, { flatId: flat.id });
  const books = booksOf(change);
  const { couples } = flat.ledger;
  for (const before of bills.filter(isStandingOrder)) {
    if (before.status === 'ended' || namesSomeoneGone(before, books)) continue;
    const paysFor = paidShareOf(before, { bills, books, couples });
    if (isDeepStrictEqual(paysFor, before.paysFor)) continue;
    const order = { ...before, paysFor };
    await saveBillCost(db, order);
    change.touch('bills');

    const share = unmatchedShareOf(order);
    if (share?.shareMinor === unmatchedShareOf(before)?.shareMinor) continue;
    const { id, description, amountMinor } = order;
    await withdrawNotices(change, id);
    if (!share) continue;
    const { shareMinor, from } = share;
    change.push([whoIsAsked(order, members, flat.adminId)], {
      key: `share:${id}:${flat.revision}`,
      code: 'shareChanged',
      params: { description, amountMinor, shareMinor, from },
      fireAt: now.toISOString(),
      subject: { type: 'billTerms', id },
    });
  }
}
