import {
  afterLeaving,
  afterTakingBack,
  heldWhileUnplaced,
  isStandingOrder,
  mergePersonInBill,
  peopleOnBill,
  phrase,
  RuleError,
} from '@flatmate/core';
import { booksOf } from '../ledger/bookkeeping.ts';
import { noteOnClaim } from '../people/claim-notes.ts';
import type { FlatChange } from '../write/flat-change.ts';
import type { FlatHooks } from '../write/flat-hooks.ts';
import { recordHold } from './holding.ts';
import { billsIn, bringUpToDate, storeBill, storeProgress } from './posting.ts';
import { matchStandingOrders } from './standing-orders.ts';

async function holdOrRelease(change: FlatChange): Promise<void> {
  for (const before of await billsIn(change)) {
    const bill = heldWhileUnplaced(before, booksOf(change));
    if (bill === before) continue;
    if (!before.review) recordHold(change, bill);
    await bringUpToDate(
      change,
      await storeProgress(change, { bill, entries: [] }),
    );
  }
}

async function noteOrders(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const { claim } = change.members.find((each) => each.userId === userId) ?? {};
  if (!claim) return;
  const running = (await billsIn(change))
    .filter((bill) => isStandingOrder(bill) && bill.status !== 'ended')
    .map(({ id, status }) => [id, status]);
  await noteOnClaim(change, userId, () => ({
    orders: { ...claim.orders, ...Object.fromEntries(running) },
  }));
}

/** What bills do when their flat changes. */
export function followTheFlat(hooks: FlatHooks): void {
  hooks.on('presenceChanged', noteOrders);
  hooks.on('memberLeft', noteOrders);
  hooks.on('memberLeft', async (change, { userId }) => {
    for (const stored of await billsIn(change)) {
      if (!peopleOnBill(stored).includes(userId)) continue;
      // What fell due while they still lived here is theirs to share.
      const before = await bringUpToDate(change, stored);
      const bill = afterLeaving(before);
      if (!before.review) recordHold(change, bill);
      await storeProgress(change, { bill, entries: [] });
    }
  });

  hooks.on('claimTakenBack', async (change, claim) => {
    for (const stored of await billsIn(change)) {
      const bill = afterTakingBack(stored, claim, booksOf(change));
      if (bill === stored) continue;
      await bringUpToDate(
        change,
        await storeProgress(change, { bill, entries: [] }),
      );
    }
  });
  for (const event of ['presenceChanged', 'roomsChanged'] as const) {
    hooks.on(event, async ({ lastSteps }) => {
      lastSteps.add(holdOrRelease).add(matchStandingOrders);
    });
  }

  hooks.on('personMerged', async (change, people) => {
    const merge = {
      ...people,
      joinOrder: change.members.map(({ userId }) => userId),
    };
    for (const bill of await billsIn(change)) {
      await storeBill(change, mergePersonInBill(bill, merge, booksOf(change)));
      change.touch('bills');
    }
  });

  hooks.on('timeZoneChanged', async (change) => {
    for (const bill of await billsIn(change)) {
      await storeBill(change, await bringUpToDate(change, bill));
    }
  });

  hooks.on('currencyChanging', async (change) => {
    if ((await billsIn(change)).length > 0) {
      throw new RuleError(
        'conflict',
        phrase(
          'currencyHasBills',
          'The currency cannot change while there are recurring bills',
        ),
        { field: 'currency' },
      );
    }
  });
}
