import { Readable } from 'node:stream';
import {
  exportFileNameOf,
  netsOf,
  phrase,
  plainMoneyFormat,
  RuleError,
  withEveningAsPayments,
  type BooksQuery,
  type PotRecord,
} from '@flatmate/core';
import { SplitwiseWriter } from '@flatmate/core/splitwise';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { findFlat } from '../db/queries/flats.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import { potIn } from '../ledger/books.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf } from '../write/refusals.ts';
import { readOutset, type Outset } from './long-work.ts';

/** Each holds a page of entries for as long as its download lasts. */
const MOST_AT_ONCE = 3;

/** Holds no transaction open, since a slow download would stop the embedded database. */
async function* csvPiecesOf(
  db: Db,
  { flat, members, today }: Outset,
  pot?: PotRecord,
): AsyncGenerator<string> {
  const parties = pot
    ? [...members, { userId: pot.id, displayName: pot.name }]
    : members;
  const writer = new SplitwiseWriter(parties, plainMoneyFormat(flat));
  yield writer.heading();
  for await (const entries of entriesByDate(db, { flat })) {
    const counted = entries.filter(
      ({ deletedAt, potId }) => !deletedAt && potId === pot?.id,
    );
    yield writer.entries(withEveningAsPayments(counted));
    await letOthersIn();
  }

  const addsUpTo = (state?: FlatRow): boolean => {
    if (!state) return false;
    const nets = netsOf(state.ledger, pot?.id);
    return (
      parties.every(
        ({ userId }, column) => (nets[userId] ?? 0) === writer.nets[column],
      ) &&
      Object.keys(nets).every((id) =>
        parties.some(({ userId }) => userId === id),
      )
    );
  };
  // Changes between pages can give a file that matches no moment. A broken download is better than that.
  if (!addsUpTo(flat) && !addsUpTo(await findFlat(db, { flatId: flat.id }))) {
    throw new RuleError(
      'conflict',
      phrase(
        'changedDuringExport',
        'The expenses changed during the export. Try again',
      ),
    );
  }
  yield writer.totals(today);
}

@Injectable()
export class ExportService {
  readonly #downloaderIds: string[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async export(
    caller: Caller,
    flatId: string,
    { potId }: BooksQuery,
  ): Promise<{ fileName: string; content: Readable }> {
    const outset = await this.database.snapshot((db) =>
      readOutset(db, flatIdOf(caller, flatId), this.clock.now()),
    );
    const pot = potId ? potIn(outset.flat, potId) : undefined;
    const { userId } = caller;
    const running = this.#downloaderIds;
    if (running.filter((id) => id === userId).length >= MOST_AT_ONCE) {
      throw new RuleError(
        'tooFast',
        phrase(
          'tooManyExports',
          'Too many exports at once: the limit is {limit}',
          { limit: MOST_AT_ONCE },
        ),
      );
    }
    running.push(userId);
    const content = Readable.from(csvPiecesOf(this.database.db, outset, pot), {
      objectMode: false,
    }).once('close', () => running.splice(running.indexOf(userId), 1));
    return { fileName: exportFileNameOf(outset.today), content };
  }
}
