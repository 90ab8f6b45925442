import {
  applyTally,
  EMPTY_TALLY,
  importSchema,
  listInWords,
  netOf,
  netsOf,
  peopleIn,
  phrase,
  RuleError,
  tallyEntries,
  type ImportList,
  type Tally,
  type UndoPreview,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { listImports, updateImport } from '../db/queries/imports.ts';
import { MOVES_A_LEAVER } from '../ledger/bookkeeping.ts';
import { letOthersIn } from '../let-others-in.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import {
  flatIdOf,
  found,
  needsConfirmation,
  requireAdmin,
} from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { followMerge, forgetColumnName } from './imported-people.ts';
import { answerOnce, readOutset, type Outset } from './long-work.ts';
import { sweepJob } from './sweeping.ts';

const ADMIN_ONLY = phrase(
  'adminOnlyUndoImport',
  'Only the admin can undo an import',
);
const UNDO_TRIES = 3;

interface PastImport {
  flatId: string;
  importId: string;
}

interface Undoing extends PastImport {
  confirmed: boolean;
}

interface UndoEffect {
  outset: Outset;
  rowCount: number;
  tally: Tally;
  orphanIds: string[];
  warnings: string[];
}

class LedgerMoved extends Error {}

/** What the ledger loses with an import, as its entries stand now, and the names that only it brought. */
async function effectOfUndoing(
  db: Db,
  { flat, members, imports }: Outset,
  importId: string,
): Promise<Pick<UndoEffect, 'tally' | 'orphanIds'>> {
  let tally = EMPTY_TALLY;
  const stillNamed = new Set(
    imports.flatMap(({ id, people }) =>
      id === importId ? [] : people.map(({ userId }) => userId),
    ),
  );
  for await (const entries of entriesByDate(db, { flat })) {
    tally = tallyEntries(
      { removed: entries.filter((entry) => entry.importId === importId) },
      tally,
    );
    for (const entry of entries.filter(
      (other) => other.importId !== importId,
    )) {
      for (const userId of peopleIn(entry)) stillNamed.add(userId);
    }
    await letOthersIn();
  }
  // A name with a stay may have turns and bills too.
  const orphans = members.filter(
    ({ imported, nameOnly, stays, userId }) =>
      imported && nameOnly && stays.length === 0 && !stillNamed.has(userId),
  );
  return { tally, orphanIds: orphans.map(({ userId }) => userId) };
}

/** What an undo would do beyond the obvious. */
function warningsFor(
  { members, imports }: Outset,
  importId: string,
  tally: Tally,
): string[] {
  const laterFiles = imports
    .slice(
      0,
      imports.findIndex(({ id }) => id === importId),
    )
    .filter(({ knownRows }) => knownRows > 0)
    .map(({ fileName }) => `“${fileName}”`);
  const moved = netsOf(tally);
  const movesLeaver = members.some(
    ({ userId, status, nameOnly }) =>
      status === 'left' && !nameOnly && userId in moved,
  );
  return [
    laterFiles.length > 0 &&
      `Rows that were already here were skipped in ${listInWords(laterFiles)}. Those that came with this import go too, until you import them again.`,
    movesLeaver && MOVES_A_LEAVER,
  ].filter((warning) => warning !== false);
}

@Injectable()
export class PastImportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
    timedWork: TimedWork,
    hooks: FlatHooks,
  ) {
    hooks.on('accountDeleted', forgetColumnName);
    hooks.on('personMerged', followMerge);
    timedWork.add(sweepJob);
  }

  async list(caller: Caller, flatId: string): Promise<ImportList> {
    const rows = await listImports(this.database.db, {
      flatId: flatIdOf(caller, flatId),
    });
    return {
      imports: rows
        .filter(({ status }) => status !== 'discarded')
        .map((row) => importSchema.parse(row)),
    };
  }

  undo(caller: Caller, undoing: Undoing): Promise<void> {
    return answerOnce(this.writer, caller, async () => {
      for (let tries = 0; tries < UNDO_TRIES; tries += 1) {
        try {
          return await this.#tryUndo(caller, undoing);
        } catch (error) {
          if (!(error instanceof LedgerMoved)) throw error;
        }
      }
      throw new RuleError(
        'conflict',
        'The expenses kept changing, so nothing was undone. Try again',
      );
    });
  }

  async previewUndo(caller: Caller, past: PastImport): Promise<UndoPreview> {
    const { outset, tally, warnings } = await this.#addUp(caller, past);
    const moved = netsOf(tally);
    const balances = outset.members.flatMap(({ userId }) => {
      const netMinor = netOf(outset.flat.ledger, userId);
      const change = moved[userId];
      return change
        ? [{ userId, netMinor, afterMinor: netMinor + change }]
        : [];
    });
    return { balances, warnings };
  }

  /** Outside the lock, which is then held only briefly, however large the import. */
  async #addUp(
    caller: Caller,
    { flatId, importId }: PastImport,
  ): Promise<UndoEffect> {
    const outset = await this.database.snapshot((db) =>
      readOutset(db, flatIdOf(caller, flatId), this.clock.now()),
    );
    const { rowCount } = found(
      outset.imports.find(({ id }) => id === importId),
      'import',
    );
    requireAdmin(outset, caller, ADMIN_ONLY);
    const effect = await effectOfUndoing(this.database.db, outset, importId);
    const warnings = warningsFor(outset, importId, effect.tally);
    return { outset, rowCount, warnings, ...effect };
  }

  async #tryUndo(
    caller: Caller,
    { confirmed, ...past }: Undoing,
  ): Promise<void> {
    const { importId } = past;
    const { outset, rowCount, tally, orphanIds, warnings } = await this.#addUp(
      caller,
      past,
    );
    if (warnings.length > 0 && !confirmed) {
      throw needsConfirmation(warnings.join(' '));
    }

    await this.writer.inFlat(caller, async (change) => {
      const { ledger } = change.flat;
      requireAdmin(change, caller, ADMIN_ONLY);
      if (ledger.version !== outset.flat.ledger.version) {
        throw new LedgerMoved();
      }
      await updateImport(change.db, {
        id: importId,
        from: 'published',
        status: 'discarded',
        expiresAt: change.now.toISOString(),
      });
      change.record({ kind: 'importUndone', rowCount });
      for (const userId of orphanIds) await change.dropMember(userId);
      change.setLedger({
        ...applyTally(
          ledger,
          tally,
          change.members.map(({ userId }) => userId),
        ),
        importIds: ledger.importIds.filter((id) => id !== importId),
      });
    });
  }
}
