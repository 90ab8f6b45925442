import type { Entry } from '@flatmate/core';
import { findEntry } from '../db/queries/entries.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';

export function descriptionOf(entry: Entry): string | null {
  return entry.kind === 'settlement' ? null : entry.description;
}

/** Records what is happening to an entry's comments or photos, has phones look again, and gives the entry. */
export async function recordOnEntry(
  change: FlatChange,
  kind: `${'comment' | 'photo'}${'Added' | 'Deleted'}`,
  entryId: string,
): Promise<Entry> {
  const { db, flat } = change;
  const entry = found(await findEntry(db, { flat, id: entryId }), 'entry');
  change.record({ kind, entryId, description: descriptionOf(entry) });
  change.touch('ledger');
  return entry;
}
