import { randomUUID } from 'node:crypto';
import {
  applyTally,
  LIMITS,
  phrase,
  RuleError,
  type ImportOptions,
  type ImportPreview,
  type ImportQuery,
  type ImportResult,
  type Tally,
} from '@flatmate/core';
import { tidyText } from '@flatmate/core/splitwise';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Clock } from '../clock.ts';
import { Database } from '../db/database.ts';
import {
  createImport,
  discardExpiredImports,
  listImports,
  updateImport,
} from '../db/queries/imports.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import {
  flatIdOf,
  needsConfirmation,
  requireAdmin,
} from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { planImport, type ImportPlan, type Newcomer } from './import-plan.ts';
import {
  answerOnce,
  readOutset,
  withoutKey,
  type Outset,
} from './long-work.ts';
import { interrupted, leaseFrom, stage } from './staging.ts';

interface Upload<Options> {
  flatId: string;
  bytes: Uint8Array;
  options: Options;
}

const ADMIN_ONLY = phrase(
  'adminOnlyImport',
  'Only the admin can import a file',
);

/** What the plan took for granted, checked under the flat's lock. */
function requireUnchanged({ flat, members }: FlatChange, outset: Outset): void {
  if (flat.currency !== outset.flat.currency) {
    throw interrupted("The flat's currency changed meanwhile");
  }
  if (flat.ledger.importIds.join() !== outset.flat.ledger.importIds.join()) {
    throw interrupted('Another import finished or was undone meanwhile');
  }
  const memberIds = members.map(({ userId }) => userId);
  if (outset.members.some(({ userId }) => !memberIds.includes(userId))) {
    throw interrupted('A name was claimed or merged meanwhile');
  }
}

async function requireRoom({ db, flat, now }: FlatChange): Promise<void> {
  const flatId = flat.id;
  await discardExpiredImports(db, { flatId, now: now.toISOString() });
  if (
    (await listImports(db, { flatId })).some(
      ({ status }) => status === 'staging',
    )
  ) {
    throw new RuleError(
      'conflict',
      'An import is already running. Wait until it ends',
    );
  }
  if (flat.ledger.importIds.length >= LIMITS.imports) {
    throw new RuleError(
      'conflict',
      `A flat can keep at most ${LIMITS.imports} imports`,
    );
  }
}

async function publish(
  change: FlatChange,
  {
    importId,
    newcomers,
    tally,
  }: { importId: string; newcomers: Newcomer[]; tally: Tally },
): Promise<void> {
  const { db, flat } = change;
  const isHeld = await updateImport(db, {
    id: importId,
    from: 'staging',
    status: 'published',
    expiresAt: null,
  });
  if (!isHeld) throw interrupted('The import stalled');
  for (const { column, ...newcomer } of newcomers) {
    await change.addName({ ...newcomer, imported: true });
  }
  const joinOrder = change.members.map(({ userId }) => userId);
  change.setLedger({
    ...applyTally(flat.ledger, tally, joinOrder),
    importIds: [...flat.ledger.importIds, importId],
  });
}

@Injectable()
export class ImportService {
  /** A file takes many times its size in memory, and so may the history that it is held against. */
  readonly #inTurn = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
  ) {}

  async preview(
    caller: Caller,
    upload: Upload<ImportOptions>,
  ): Promise<ImportPreview> {
    return (await this.#inTurn(() => this.#plan(caller, upload))).preview;
  }

  import(caller: Caller, upload: Upload<ImportQuery>): Promise<ImportResult> {
    return answerOnce(this.writer, caller, () =>
      this.#inTurn(() => this.#import(caller, upload)),
    );
  }

  async #import(
    caller: Caller,
    upload: Upload<ImportQuery>,
  ): Promise<ImportResult> {
    const plan = await this.#plan(caller, upload);
    const { problems, ...summary } = plan.preview;
    if (summary.lookalikeRows > 0 && !upload.options.confirm) {
      throw needsConfirmation(
        'Some rows differ from an entry that is already here only in their description, or in who paid and shares. They may count twice.',
      );
    }
    return summary.rows.new === 0
      ? this.writer.inFlat(caller, async () => ({ ...summary, importId: null }))
      : this.#add(caller, plan, upload.options.fileName);
  }

  async #plan(
    caller: Caller,
    upload: Upload<ImportOptions>,
  ): Promise<ImportPlan & { outset: Outset }> {
    const flatId = flatIdOf(caller, upload.flatId);
    const outset = await this.database.snapshot((db) =>
      readOutset(db, flatId, this.clock.now()),
    );
    requireAdmin(outset, caller, ADMIN_ONLY);
    return { outset, ...(await planImport(this.database.db, outset, upload)) };
  }

  async #add(
    caller: Caller,
    { outset, preview, newRows, newcomers }: ImportPlan & { outset: Outset },
    fileName = '',
  ): Promise<ImportResult> {
    const { problems, ...summary } = preview;
    const importId = randomUUID();
    const origin = {
      flatId: outset.flat.id,
      createdBy: caller.userId,
      createdAt: this.clock.now().toISOString(),
    };
    const people = preview.people.map(({ name, userId }, column) => ({
      name,
      userId:
        userId ??
        newcomers.find((added) => added.column === column)?.userId ??
        null,
    }));

    await this.writer.inFlat(withoutKey(caller), async (change) => {
      await requireRoom(change);
      requireUnchanged(change, outset);
      await createImport(change.db, {
        id: importId,
        ...origin,
        fileName: tidyText(fileName, LIMITS.titleLength) || 'Splitwise export',
        status: 'staging',
        people,
        rowCount: newRows.length,
        stagedRows: 0,
        knownRows: preview.rows.known,
        expiresAt: leaseFrom(change.now),
      });
    });
    try {
      const tally = await stage(this.database, this.clock, {
        importId,
        ...origin,
        rows: newRows,
        userIds: people.map(({ userId }) => userId ?? ''),
        joinOrder: [...outset.members, ...newcomers].map(
          ({ userId }) => userId,
        ),
      });
      return await this.writer.inFlat(caller, async (change) => {
        requireAdmin(change, caller, ADMIN_ONLY);
        requireUnchanged(change, outset);
        await publish(change, { importId, newcomers, tally });
        change.record({ kind: 'importAdded', rowCount: newRows.length });
        return {
          ...summary,
          people: summary.people.map((person, column) => ({
            ...person,
            ...people[column],
          })),
          importId,
        };
      });
    } finally {
      // Changes nothing once it is published.
      await updateImport(this.database.db, {
        id: importId,
        from: 'staging',
        status: 'discarded',
        expiresAt: origin.createdAt,
      });
    }
  }
}
