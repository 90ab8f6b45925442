import { EMPTY_LEDGER, EMPTY_TALLY, tallyEntries } from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { findFlat, listFlatIds, stampFlat } from '../db/queries/flats.ts';
import { found } from '../write/refusals.ts';

/** The last step of a migration: sums that an earlier release did not keep take the rules to work out, not SQL. */
export async function completeLedgers(db: Db): Promise<void> {
  for (const flatId of await listFlatIds(db)) {
    const flat = found(await findFlat(db, { flatId }), 'flat');
    const stored = flat.ledger;
    if (Object.keys(EMPTY_LEDGER).every((name) => name in stored)) continue;
    let records = EMPTY_TALLY;
    for await (const added of entriesByDate(db, { flat })) {
      records = tallyEntries({ added }, records);
    }
    // Nobody kept which lines have had a reminder, so any may have.
    const lacking = { ...EMPTY_LEDGER, ...records, reminded: stored.plan };
    await stampFlat(db, {
      flat: { ...flat, ledger: { ...lacking, ...stored } },
      withLedger: true,
      activity: [],
    });
  }
}
