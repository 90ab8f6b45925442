import {
  addMonths,
  dayField,
  debtsOf,
  findPerson,
  inLanguage,
  inMinorUnits,
  LEDGER_PAGE_SIZE,
  monthOf,
  netOf,
  netsOf,
  openPotsOf,
  phrase,
  plainMoneyFormat,
  readSearch,
  RuleError,
  startOfMonth,
  statementLines,
  totalsOf,
  type EntryDetail,
  type HistoryPage,
  type HistoryQuery,
  type Ledger,
  type SearchTerm,
  type StatementPage,
  type StatementQuery,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database, type Db } from '../db/database.ts';
import { listComments } from '../db/queries/comments.ts';
import { findEntry, listEditRecords } from '../db/queries/entries.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listEntries, sumExpensesByMonth } from '../db/queries/history.ts';
import { listResidents } from '../db/queries/memberships.ts';
import { listNamedSplits } from '../db/queries/named-splits.ts';
import { listPhotos } from '../db/queries/photos.ts';
import { summariseOffers } from '../db/queries/offers.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import { numberPart, readCursor, writeCursor } from '../http/cursor.ts';
import { SectionRegistry, type FlatView } from '../sync/section-registry.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { potIn } from './books.ts';
import { centsToEven } from './even-cents.ts';

const historyCursor = z
  .tuple([dayField, numberPart])
  .transform(([date, position]) => ({ date, position }));

const statementCursor = z
  .tuple([dayField, numberPart, numberPart, numberPart])
  .transform(([date, position, version, closingMinor]) => ({
    before: { date, position },
    version,
    closingMinor,
  }));

async function historyPage(
  db: Db,
  flat: FlatRow,
  { cursor, ...search }: HistoryQuery & { terms?: SearchTerm[] },
): Promise<HistoryPage> {
  const { entries, next } = await listEntries(db, {
    flat,
    ...search,
    before: readCursor(cursor, historyCursor),
    size: LEDGER_PAGE_SIZE,
  });
  const [latest, earliest] = [entries[0], entries.at(-1)];
  const totals =
    latest &&
    earliest &&
    (search.terms || search.category || search.userId || search.potId)
      ? await sumExpensesByMonth(db, {
          flat,
          ...search,
          from: startOfMonth(earliest.date),
          until: addMonths(latest.date, 1, 1),
        })
      : flat.ledger.months;
  return {
    entries,
    monthTotals: Object.fromEntries(
      entries.map(({ date }) => [monthOf(date), totals[monthOf(date)] ?? 0]),
    ),
    nextCursor: next && writeCursor(next.date, next.position),
  };
}

async function ledgerSection({ db, flat, today }: FlatView): Promise<Ledger> {
  const flatId = flat.id;
  const [members, page, splits, offers] = await Promise.all([
    listResidents(db, { flatId }),
    historyPage(db, flat, {}),
    listNamedSplits(db, { flatId }),
    summariseOffers(db, { flatId }),
  ]);
  const { ledger } = flat;
  const balances = members
    .filter(
      ({ userId, status }) =>
        status === 'active' || netOf(ledger, userId) !== 0,
    )
    .map(({ userId }) => ({ userId, netMinor: netOf(ledger, userId) }));
  const { plan, couples, partings } = ledger;
  const openPots = openPotsOf(ledger);
  const closedPots = ledger.pots
    .filter((pot) => !openPots.includes(pot))
    .map(({ id, name }) => ({ id, name }));
  return {
    balances,
    plan,
    ...(couples.length > 0 && { couples }),
    ...(partings.length > 0 && { partings }),
    ...(closedPots.length > 0 && { closedPots }),
    cents: centsToEven({ flat, members, today }),
    ...page,
    ...(splits.length > 0 && { splits }),
    ...offers,
  };
}

async function requirePerson(
  db: Db,
  flat: FlatRow,
  userId: string,
): Promise<void> {
  findPerson(await listResidents(db, { flatId: flat.id }), userId);
}

/** The cursor carries the running balance on, so no page adds up the ones before it. */
export async function statementPage(
  db: Db,
  {
    flat,
    userId,
    cursor,
    potId,
  }: StatementQuery & { flat: FlatRow; userId: string },
): Promise<StatementPage> {
  await requirePerson(db, flat, userId);
  if (potId) potIn(flat, potId);
  const { ledger } = flat;
  const netMinor = netsOf(ledger, potId)[userId] ?? 0;
  const { before, version, closingMinor } = readCursor(
    cursor,
    statementCursor,
  ) ?? { before: null, version: ledger.version, closingMinor: netMinor };
  if (version !== ledger.version) {
    throw new RuleError(
      'conflict',
      phrase(
        'statementChanged',
        'The ledger has changed. Read the statement again from its first page',
      ),
    );
  }

  const { entries, next } = await listEntries(db, {
    flat,
    userId,
    potId: potId ?? null,
    before,
    size: LEDGER_PAGE_SIZE,
  });
  const lines = statementLines(entries, userId, closingMinor);
  const last = lines.at(-1);
  return {
    userId,
    netMinor,
    totals: totalsOf(ledger, userId, potId),
    roundingMinor: potId ? 0 : inMinorUnits(ledger.roundings[userId] ?? 0),
    debts: debtsOf(ledger, userId, potId),
    lines,
    nextCursor:
      next && last
        ? writeCursor(
            next.date,
            next.position,
            version,
            last.balanceMinor - last.changeMinor,
          )
        : null,
  };
}

@Injectable()
export class LedgerService {
  constructor(
    private readonly database: Database,
    sections: SectionRegistry,
    hooks: FlatHooks,
  ) {
    hooks.on('presenceChanged', async (change) => change.touch('ledger'));
    sections.provide('ledger', ledgerSection);
  }

  history(caller: Caller, query: HistoryQuery): Promise<HistoryPage> {
    return this.#read(caller, async (db, flat) => {
      if (query.userId) await requirePerson(db, flat, query.userId);
      if (query.potId) potIn(flat, query.potId);
      const { text } = query;
      const terms = text
        ? inLanguage(caller.language, () =>
            readSearch(text, plainMoneyFormat(flat)),
          )
        : undefined;
      return historyPage(db, flat, { ...query, terms });
    });
  }

  entry(caller: Caller, id: string): Promise<EntryDetail> {
    return this.#read(caller, async (db, flat) => ({
      entry: found(await findEntry(db, { flat, id }), 'entry'),
      edits: await listEditRecords(db, { expenseId: id }),
      comments: await listComments(db, { entryId: id }),
      photos: await listPhotos(db, { entryId: id }),
    }));
  }

  statement(
    caller: Caller,
    userId: string,
    query: StatementQuery,
  ): Promise<StatementPage> {
    return this.#read(caller, (db, flat) =>
      statementPage(db, { flat, userId, ...query }),
    );
  }

  #read<Answer>(
    caller: Caller,
    read: (db: Db, flat: FlatRow) => Promise<Answer>,
  ): Promise<Answer> {
    const flatId = flatIdOf(caller);
    return this.database.snapshot(async (db) =>
      read(db, found(await findFlat(db, { flatId }), 'flat')),
    );
  }
}
