import {
  EMPTY_TALLY,
  listInWords,
  netsOf,
  peopleIn,
  phrase,
  shown,
  t,
  tallyEntries,
  type Phrase,
  type Tally,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { findOtherHolders } from '../db/queries/import-overlaps.ts';
import { MOVES_A_LEAVER } from '../ledger/questions.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { Outset } from './long-work.ts';

export interface UndoEffect {
  /** What the ledger loses, as the entries stand now. */
  tally: Tally;
  /** The entries that stay, by the other import that had them too. */
  heirs: Map<string, string[]>;
  keptRows: number;
  /** The names that only this import brought. */
  orphanIds: string[];
  warnings: Phrase[];
}

export function fileNameOf({ fileName }: { fileName: string }): string {
  return fileName || t('Splitwise export');
}

/** What an undo would do beyond the obvious. */
function warningsFor(
  { members, imports }: Outset,
  importId: string,
  tally: Tally,
): Phrase[] {
  const untraced = imports
    .slice(
      0,
      imports.findIndex(({ id }) => id === importId),
    )
    .filter(({ untracedRows }) => untracedRows > 0)
    .map(({ id, fileName }) => ({ id, fileName }));
  const files = shown(untraced, (all) =>
    listInWords(all.map((file) => t('“{name}”', { name: fileNameOf(file) }))),
  );
  const moved = netsOf(tally);
  const movesLeaver = members.some(
    ({ userId, status, nameOnly }) =>
      status === 'left' && !nameOnly && userId in moved,
  );
  return [
    untraced.length > 0 &&
      phrase(
        'undoUntracedOverlap',
        'Rows that were already here were skipped in {files}. Those that came with this import go too, until you import them again.',
        { files },
      ),
    movesLeaver && MOVES_A_LEAVER,
  ].filter((warning) => warning !== false);
}

export async function effectOfUndoing(
  db: Db,
  outset: Outset,
  importId: string,
): Promise<UndoEffect> {
  const { flat, members, imports } = outset;
  const others = imports.filter(({ id }) => id !== importId);
  const stillNamed = new Set(
    others.flatMap(({ people }) => people.map(({ userId }) => userId)),
  );
  const heirs = new Map(others.map(({ id }) => [id, [] as string[]]));
  let tally = EMPTY_TALLY;
  let keptRows = 0;
  for await (const entries of entriesByDate(db, { flat })) {
    const own = entries.filter((entry) => entry.importId === importId);
    const holders = await findOtherHolders(db, {
      entryIds: own.map(({ id }) => id),
      importIds: [...heirs.keys()],
    });
    for (const [entryId, heirId] of holders) heirs.get(heirId)?.push(entryId);
    keptRows += holders.size;

    const removed = own.filter(({ id }) => !holders.has(id));
    tally = tallyEntries({ removed }, tally);
    for (const entry of entries) {
      if (entry.importId === importId && !holders.has(entry.id)) continue;
      for (const userId of peopleIn(entry)) stillNamed.add(userId);
    }
    await letOthersIn();
  }
  // A name with a stay may have turns and bills too.
  const orphanIds = members
    .filter(
      ({ imported, nameOnly, stays, userId }) =>
        imported && nameOnly && stays.length === 0 && !stillNamed.has(userId),
    )
    .map(({ userId }) => userId);
  const warnings = warningsFor(outset, importId, tally);
  return { tally, heirs, keptRows, orphanIds, warnings };
}
