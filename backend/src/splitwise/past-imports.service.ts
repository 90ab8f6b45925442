import {
  answerOf,
  applyTally,
  importSchema,
  inLanguage,
  netOf,
  netsOf,
  phrase,
  RuleError,
  type ImportList,
  type UndoPreview,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import { handOverEntries } from '../db/queries/import-overlaps.ts';
import { listImports, updateImport } from '../db/queries/imports.ts';
import { askFirst } from '../ledger/questions.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, found, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { followMerge, forgetName } from './imported-people.ts';
import {
  answerOnce,
  readOutset,
  withoutKey,
  type Outset,
} from './long-work.ts';
import { inBatches } from './overlaps.ts';
import { sweepJob } from './sweeping.ts';
import { effectOfUndoing, fileNameOf, type UndoEffect } from './undo-effect.ts';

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

class LedgerMoved extends Error {}

@Injectable()
export class PastImportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
    timedWork: TimedWork,
    hooks: FlatHooks,
  ) {
    hooks.on('accountDeleted', forgetName);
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
        .map((row) =>
          importSchema.parse({
            ...row,
            fileName: inLanguage(caller.language, () => fileNameOf(row)),
          }),
        ),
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
        phrase(
          'undoOvertaken',
          'The expenses kept changing, so nothing was undone. Try again',
        ),
      );
    });
  }

  async previewUndo(caller: Caller, past: PastImport): Promise<UndoPreview> {
    const { outset, tally, warnings, keptRows } = await this.#addUp(
      caller,
      past,
    );
    const moved = netsOf(tally);
    const balances = outset.members.flatMap(({ userId }) => {
      const netMinor = netOf(outset.flat.ledger, userId);
      const change = moved[userId];
      return change
        ? [{ userId, netMinor, afterMinor: netMinor + change }]
        : [];
    });
    return {
      balances,
      warnings: inLanguage(caller.language, () => warnings.map(answerOf)),
      ...(keptRows > 0 && { keptRows }),
    };
  }

  /** Outside the lock, which is then held only briefly, however large the import. */
  async #addUp(
    caller: Caller,
    { flatId, importId }: PastImport,
  ): Promise<UndoEffect & { outset: Outset; rowCount: number }> {
    const outset = await this.database.snapshot((db) =>
      readOutset(db, flatIdOf(caller, flatId), this.clock.now()),
    );
    const { rowCount } = found(
      outset.imports.find(({ id }) => id === importId),
      'import',
    );
    requireAdmin(outset, caller, ADMIN_ONLY);
    const effect = await effectOfUndoing(this.database.db, outset, importId);
    return { outset, rowCount: rowCount - effect.keptRows, ...effect };
  }

  async #tryUndo(
    caller: Caller,
    { confirmed, ...past }: Undoing,
  ): Promise<void> {
    const { importId } = past;
    const { outset, rowCount, tally, orphanIds, heirs, warnings } =
      await this.#addUp(caller, past);
    if (!confirmed) askFirst(...warnings);

    let { version } = outset.flat.ledger;
    const requireUnmoved = (change: FlatChange): void => {
      requireAdmin(change, caller, ADMIN_ONLY);
      if (change.flat.ledger.version !== version) throw new LedgerMoved();
    };
    // Both imports count meanwhile, so stopping halfway changes nothing that anyone sees.
    for (const [toId, entryIds] of heirs) {
      await inBatches(entryIds, (ids) =>
        this.writer.inFlat(withoutKey(caller), async (change) => {
          requireUnmoved(change);
          await handOverEntries(change.db, { fromId: importId, toId, ids });
          change.setLedger({ ...change.flat.ledger, version: (version += 1) });
          change.record(null);
        }),
      );
    }
    await this.writer.inFlat(caller, async (change) => {
      const { ledger } = change.flat;
      requireUnmoved(change);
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
