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
import { categorise } from './overlaps.ts';
import { leaseFrom, stage, stalled } from './staging.ts';

interface Upload<Options> {
  flatId: string;
  bytes: Uint8Array;
  options: Options;
}

const SHORT_FILE_BYTES = 100_000;

const ADMIN_ONLY = phrase(
  'adminOnlyImport',
  'Only the admin can import a file',
);

/** What the plan took for granted, checked under the flat's lock. */
function requireUnchanged({ flat, members }: FlatChange, outset: Outset): void {
  if (flat.currency !== outset.flat.currency) {
    throw new RuleError(
      'conflict',
      phrase(
        'importCurrencyChanged',
        "The flat's currency changed meanwhile, so nothing was added. Check the file again",
      ),
    );
  }
  if (flat.ledger.importIds.join() !== outset.flat.ledger.importIds.join()) {
    throw new RuleError(
      'conflict',
      phrase(
        'importOvertaken',
        'Another import finished or was undone meanwhile, so nothing was added. Check the file again',
      ),
    );
  }
  const memberIds = members.map(({ userId }) => userId);
  if (outset.members.some(({ userId }) => !memberIds.includes(userId))) {
    throw new RuleError(
      'conflict',
      phrase(
        'importPeopleChanged',
        'A name was claimed or merged meanwhile, so nothing was added. Check the file again',
      ),
    );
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
      phrase(
        'importRunning',
        'An import is already running. Wait until it ends',
      ),
    );
  }
  if (flat.ledger.importIds.length >= LIMITS.imports) {
    throw new RuleError(
      'conflict',
      phrase('tooManyImports', 'A flat can keep at most {most} imports', {
        most: LIMITS.imports,
      }),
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
  if (!isHeld) throw stalled();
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
  /** A file takes many times its size in memory, so they take turns. A short one does not queue behind a long one. */
  readonly #lanes = { short: pLimit(1), long: pLimit(1) };

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: Writer,
  ) {}

  async preview(
    caller: Caller,
    upload: Upload<ImportOptions>,
  ): Promise<ImportPreview> {
    return (await this.#inTurn(upload, () => this.#plan(caller, upload)))
      .preview;
  }

  import(caller: Caller, upload: Upload<ImportQuery>): Promise<ImportResult> {
    return answerOnce(this.writer, caller, () =>
      this.#inTurn(upload, () => this.#import(caller, upload)),
    );
  }

  #inTurn<Result>(
    { bytes }: Upload<unknown>,
    work: () => Promise<Result>,
  ): Promise<Result> {
    return this.#lanes[bytes.length > SHORT_FILE_BYTES ? 'long' : 'short'](
      work,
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
        phrase(
          'importLookalikes',
          'Some rows differ from an entry that is already here only in their description, or in who paid and shares. They may count twice.',
        ),
      );
    }
    await categorise(this.writer, caller, plan.categories);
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
    return {
      outset,
      ...(await planImport(this.database.db, outset, upload, caller.language)),
    };
  }

  async #add(
    caller: Caller,
    {
      outset,
      preview,
      newRows,
      newcomers,
      overlapIds,
    }: ImportPlan & { outset: Outset },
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
        fileName: tidyText(fileName, LIMITS.titleLength),
        status: 'staging',
        people,
        rowCount: newRows.length,
        stagedRows: 0,
        expiresAt: leaseFrom(change.now),
      });
    });
    try {
      const tally = await stage(this.database, this.clock, {
        importId,
        ...origin,
        rows: newRows,
        overlapIds,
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
