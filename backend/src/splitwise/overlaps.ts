import type { Category } from '@flatmate/core';
import { fillCategories } from '../db/queries/import-overlaps.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { Caller } from '../write/caller.ts';
import type { Writer } from '../write/writer.ts';
import { withoutKey } from './long-work.ts';

/** Even with a hundred people in each, these take one short transaction. */
const ENTRIES_PER_BATCH = 100;

export async function inBatches<Item>(
  items: Item[],
  write: (batch: Item[], isLast: boolean) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += ENTRIES_PER_BATCH) {
    const end = start + ENTRIES_PER_BATCH;
    await write(items.slice(start, end), end >= items.length);
    await letOthersIn();
  }
}

/** It moves no money, so any part of it may stand alone. */
export function categorise(
  writer: Writer,
  caller: Caller,
  categories: [entryId: string, Category][],
): Promise<void> {
  return inBatches(categories, (batch, isLast) =>
    writer.inFlat(withoutKey(caller), async (change) => {
      await fillCategories(change.db, Object.fromEntries(batch));
      change.touch('ledger');
      change.record(
        isLast
          ? { kind: 'importCategorised', rowCount: categories.length }
          : null,
      );
    }),
  );
}
