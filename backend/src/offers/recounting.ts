import { isDeepStrictEqual } from 'node:util';
import {
  briefChange,
  contentOf,
  isRecountable,
  outcomeOf,
  refundsFollowing,
  required,
  weightsAwaited,
  withContent,
  type Counting,
  type DayCause,
  type Expense,
  type OfferRecord,
  type Resplit,
  type Warrant,
} from '@flatmate/core';
import { holdForWeights } from '../bills/holding.ts';
import {
  createEditRecords,
  listRefundsOf,
  replaceEntries,
} from '../db/queries/entries.ts';
import { replaceOffers } from '../db/queries/offers.ts';
import {
  addRecounts,
  deleteRecounts,
  listFlatIdsWithRecounts,
  listRecounts,
  listStandings,
  type Reach,
  type Recount,
} from '../db/queries/recounts.ts';
import { booksOf, confirmEntry, moveLedger } from '../ledger/bookkeeping.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { countingOf, inBatches, MOST_IN_BATCH } from './counting.ts';

/** More than these are told in one line of the activity. Each still has its own edit. */
const MOST_TOLD_SINGLY = 5;

interface MadeResplit extends Resplit {
  editedBy: string;
  causes?: DayCause[];
}

/** What followed a change of days is nobody's own doing. */
function tell(change: FlatChange, resplits: MadeResplit[]): void {
  const count = resplits.length;
  const told = count > MOST_TOLD_SINGLY ? resplits.slice(0, 1) : resplits;
  for (const { before, after, editedBy, causes } of told) {
    change.record(
      told === resplits
        ? {
            kind: 'entryResplit',
            entryId: after.id,
            causes,
            ...briefChange({
              before: contentOf(before),
              after: contentOf(after),
            }),
          }
        : { kind: 'entriesResplit', count, causes },
      causes ? null : editedBy,
    );
  }
}

async function storeResplits(
  change: FlatChange,
  resplits: MadeResplit[],
): Promise<void> {
  if (resplits.length === 0) return;
  const editedAt = change.now.toISOString();
  const added = resplits.map(({ after }) => ({ ...after, editedAt }));
  moveLedger(change, { removed: resplits.map(({ before }) => before), added });
  await replaceEntries(change.db, added);
  await createEditRecords(
    change.db,
    resplits.map(({ before, after, ...edit }) => ({
      ...edit,
      expenseId: after.id,
      editedAt,
      before: contentOf(before),
      after: contentOf(after),
    })),
  );
}

async function askForWeights(
  change: FlatChange,
  expenses: Expense[],
  counting: Counting,
): Promise<void> {
  for (const bill of counting.bills) {
    const awaited = expenses
      .filter(({ billId }) => billId === bill.id)
      .flatMap((expense) => weightsAwaited(expense, counting));
    await holdForWeights(change, bill, [...new Set(awaited)]);
  }
}

async function countBatch(change: FlatChange, batch: Recount[]): Promise<void> {
  const { db, flat } = change;
  const counting = await countingOf(change);
  const standings = await listStandings(db, batch);
  const resplits: MadeResplit[] = [];
  const refunds: MadeResplit[] = [];
  const offers = new Map<string, OfferRecord | null>();
  for (const standing of standings) {
    const { expense: before } = standing;
    const { warrant, editedBy } = required(
      batch.find(({ expenseId }) => expenseId === before.id),
    );
    const { applied, offer } = outcomeOf(standing, counting, warrant);
    if (!isDeepStrictEqual(offer, standing.offer)) offers.set(before.id, offer);
    if (!applied) continue;
    const causes = warrant === 'accepted' ? undefined : warrant?.causes;
    resplits.push({
      before,
      after: withContent(before, applied.content),
      editedBy,
      causes,
    });
    refunds.push(
      ...applied.refunds.map((each) => ({ ...each, editedBy, causes })),
    );
  }

  await storeResplits(change, [...resplits, ...refunds]);
  tell(change, resplits);
  if (offers.size > 0) {
    await replaceOffers(db, { flatId: flat.id, offers });
    change.touch('ledger');
  }
  await askForWeights(
    change,
    standings.map(({ expense }) => expense),
    counting,
  );
  await deleteRecounts(db, {
    expenseIds: batch.map(({ expenseId }) => expenseId),
  });
}

/** Counts one batch of the entries that wait, and leaves the next to a write of its own. */
export async function countWaiting(change: FlatChange): Promise<void> {
  // Until a merge has ended, entries name someone whose days are already another's.
  if (change.members.some(({ mergingInto }) => mergingInto !== null)) return;
  const waiting = await listRecounts(change.db, {
    flatId: change.flat.id,
    limit: MOST_IN_BATCH + 1,
  });
  const [batch, next] = inBatches(waiting);
  if (batch) await countBatch(change, batch);
  if (next) change.nextWrites.add(countWaiting);
}

/**
 * Has these entries counted afresh as the write ends. An ordinary change is one batch, and so one transaction; a long
 * history follows in more, with the books right after each.
 */
export async function recount(
  change: FlatChange,
  reach: Reach,
  warrant: Warrant = null,
): Promise<void> {
  const { db, flat, actorId } = change;
  await addRecounts(db, {
    flatId: flat.id,
    reach,
    warrant,
    editedBy: actorId ?? flat.adminId,
  });
  change.lastSteps.add(countWaiting);
}

/** After an edit or a deletion, which may have settled the expense's offer or changed it. */
export async function reconsiderOffer(
  change: FlatChange,
  before: Expense,
): Promise<void> {
  if (isRecountable(before)) await recount(change, { expenseIds: [before.id] });
}

/** After an edit of their expense. */
export async function resplitRefunds(
  change: FlatChange,
  expense: Expense,
  { confirmed }: { confirmed: boolean },
): Promise<void> {
  const refunds = await listRefundsOf(change.db, [expense]);
  const resplits = refundsFollowing(expense, refunds, booksOf(change));
  if (!confirmed) for (const each of resplits) confirmEntry(change, each);
  const editedBy = required(change.actorId);
  await storeResplits(
    change,
    resplits.map((each) => ({ ...each, editedBy })),
  );
}

export const recountingJob: TimedJob = {
  name: 'Counting entries afresh',
  listDueFlatIds: listFlatIdsWithRecounts,
  run: countWaiting,
};
