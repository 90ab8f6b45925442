import {
  applyTally,
  EMPTY_TALLY,
  importSchema,
  listInWords,
  netsOf,
  peopleIn,
  RuleError,
  tallyEntries,
  type ImportList,
  type Tally,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { listImports, updateImport } from '../db/queries/imports.ts';
import { MOVES_A_LEAVER } from '../expenses/bookkeeping.ts';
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
import { dropImportedPerson, forgetColumnName } from './imported-people.ts';
import { answerOnce, readOutset, type Outset } from './long-work.ts';
import { sweepJob } from './sweeping.ts';

const ACTION = 'undo an import';
const UNDO_TRIES = 3;

interface Undoing {
  flatId: string;
  importId: string;
  confirmed: boolean;
}

class LedgerMoved extends Error {}

/** What the ledger loses with an import, as its entries stand now, and the names that only it brought. */
async function effectOfUndoing(
  db: Db,
  { flat, members, imports }: Outset,
  importId: string,
): Promise<{ tally: Tally; orphanIds: string[] }> {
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
      const named =
        entry.kind === 'expense' ? peopleIn(entry) : [entry.fromId, entry.toId];
      for (const userId of named) stillNamed.add(userId);
    }
    await letOthersIn();
  }
  const orphans = members.filter(
    ({ imported, userId }) => imported && !stillNamed.has(userId),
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
    ({ userId, status, imported }) =>
      status === 'left' && !imported && userId in moved,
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

  /** Adds up outside the lock, which is then held only briefly, however large the import. */
  async #tryUndo(
    caller: Caller,
    { flatId, importId, confirmed }: Undoing,
  ): Promise<void> {
    const outset = await this.database.snapshot((db) =>
      readOutset(db, flatIdOf(caller, flatId), this.clock.now()),
    );
    found(
      outset.imports.find(({ id }) => id === importId),
      'import',
    );
    requireAdmin(outset, caller, ACTION);
    const { tally, orphanIds } = await effectOfUndoing(
      this.database.db,
      outset,
      importId,
    );

    const warnings = warningsFor(outset, importId, tally);
    if (warnings.length > 0 && !confirmed) {
      throw needsConfirmation(warnings.join(' '));
    }

    await this.writer.inFlat(caller, async (change) => {
      const { ledger } = change.flat;
      requireAdmin(change, caller, ACTION);
      if (ledger.version !== outset.flat.ledger.version) {
        throw new LedgerMoved();
      }
      await updateImport(change.db, {
        id: importId,
        from: 'published',
        status: 'discarded',
        expiresAt: change.now.toISOString(),
      });
      for (const userId of orphanIds) await dropImportedPerson(change, userId);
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
