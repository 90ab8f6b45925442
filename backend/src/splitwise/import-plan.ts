import { randomUUID } from 'node:crypto';
import {
  answerOf,
  inLanguage,
  LIMITS,
  LISTED_PROBLEMS,
  NEW_RESIDENT,
  phrase,
  plainMoneyFormat,
  RuleError,
  withEveningAsPayments,
  type Category,
  type ImportOptions,
  type ImportPreview,
  type Language,
} from '@flatmate/core';
import {
  datesOf,
  forEachPaced,
  KnownRows,
  netsOfRows,
  readMatches,
  readSplitwiseFile,
  suggestMatches,
  tidyText,
  type MatchedName,
  type Row,
} from '@flatmate/core/splitwise';
import type { Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { findFirstVersions } from '../db/queries/import-overlaps.ts';
import { importedRowsOf } from '../db/queries/imports.ts';
import { letOthersIn } from '../let-others-in.ts';
import { digestOf } from './digest.ts';
import { type Outset } from './long-work.ts';

export interface Newcomer {
  column: number;
  userId: string;
  displayName: string;
  livesHere: boolean;
}

export interface ImportPlan {
  preview: ImportPreview;
  newRows: Row[];
  /** The unmatched people who live here, or whose balance a new row moves. */
  newcomers: Newcomer[];
  /** The entries of earlier imports that this file has too. */
  overlapIds: string[];
  /** For those of them that have none yet. */
  categories: [entryId: string, Category][];
}

type Known = KnownRows<{ id: string; lacksCategory: boolean }>;

async function siftRows(
  db: Db,
  { flat, members, imports }: Outset,
  file: { rows: Row[]; people: MatchedName[] },
): Promise<ReturnType<Known['sift']>> {
  const dates = datesOf(file.rows);
  if (!dates || flat.ledger.entryCount === 0) {
    return { newRows: file.rows, lookalikeRows: 0, overlaps: [] };
  }
  const known: Known = new KnownRows(file.people, digestOf);
  await forEachPaced(file.rows, letOthersIn, (row) => known.lookFor(row));
  for (const { id, people } of imports) {
    for await (const rows of importedRowsOf(db, { importId: id, ...dates })) {
      known.addTraces(rows, people);
      await letOthersIn();
    }
  }
  const memberIds = members.map(({ userId }) => userId);
  // An edit may have moved an imported entry to any date.
  const within = imports.length > 0 ? {} : dates;
  for await (const page of entriesByDate(db, { flat, ...within })) {
    const entries = page.filter(({ potId }) => !potId);
    known.addEntries(
      withEveningAsPayments(entries.filter(({ deletedAt }) => !deletedAt)),
      memberIds,
    );
    const imported = entries.filter(({ importId }) => importId);
    const firstVersions = await findFirstVersions(db, {
      ids: imported
        .filter((entry) => entry.kind !== 'settlement' && entry.editedAt)
        .map(({ id }) => id),
    });
    for (const entry of imported) {
      const arrival = {
        id: entry.id,
        lacksCategory:
          entry.kind !== 'settlement' && !entry.category && !entry.deletedAt,
      };
      const asIfCounted = { ...entry, deletedAt: null };
      for (const content of [firstVersions.get(entry.id), asIfCounted]) {
        if (content) known.addArrival(arrival, content, memberIds);
      }
    }
    await letOthersIn();
  }
  return known.sift();
}

/** Reads the file and holds it against what the flat has. Stores nothing. */
export async function planImport(
  db: Db,
  outset: Outset,
  { bytes, options }: { bytes: Uint8Array; options: ImportOptions },
  language: Language,
): Promise<ImportPlan> {
  const { flat, today, members, imports } = outset;
  const format = plainMoneyFormat(flat);
  const file = await readSplitwiseFile(bytes, {
    ...options,
    format,
    today,
    language,
    pause: letOthersIn,
  });
  const userIds =
    options.people === undefined
      ? suggestMatches(
          file.names,
          members,
          imports.map(({ people }) => people),
        )
      : readMatches(options.people, file.names, members);
  const people = file.names.map((name, column) => ({
    name,
    userId: userIds[column] ?? null,
  }));

  const { newRows, lookalikeRows, overlaps } = await siftRows(db, outset, {
    rows: file.rows,
    people,
  });
  const categories = overlaps.flatMap(
    ({ entry, row }): ImportPlan['categories'] =>
      entry.lacksCategory && row.category ? [[entry.id, row.category]] : [],
  );
  let added = people.map(() => 0);
  const isInvolved = people.map(() => false);
  await forEachPaced(newRows, letOthersIn, (row) => {
    added = netsOfRows([row], added);
    row.cells.forEach((cell, column) => (isInvolved[column] ||= cell !== 0));
  });

  const choices = options.people?.split(',') ?? [];
  const newcomers = people.flatMap(({ name, userId }, column) => {
    const livesHere = choices[column] === NEW_RESIDENT;
    if (userId || !(livesHere || isInvolved[column])) return [];
    const displayName = tidyText(name, LIMITS.nameLength);
    return [{ column, userId: randomUUID(), displayName, livesHere }];
  });
  const residentCount =
    members.filter(({ status }) => status === 'active').length +
    newcomers.filter(({ livesHere }) => livesHere).length;
  if (residentCount > LIMITS.activeMembers) {
    throw new RuleError(
      'conflict',
      phrase(
        'importOverfills',
        'Flat is full: at most {most} people can live here, and this makes {count}',
        { most: LIMITS.activeMembers, count: residentCount },
      ),
      { field: 'people' },
    );
  }
  if (
    members.filter(({ imported }) => imported).length + newcomers.length >
    LIMITS.importPeople
  ) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyImportedNames',
        'A flat can keep at most {most} imported names. Merge some into members first',
        { most: LIMITS.importPeople },
      ),
    );
  }

  const preview: ImportPreview = {
    people: people.map((person, column) => ({
      ...person,
      netMinor: file.nets[column] ?? 0,
      addedMinor: added[column] ?? 0,
    })),
    problems: inLanguage(language, () =>
      file.problems
        .slice(0, LISTED_PROBLEMS)
        .map(({ reason, ...problem }) => ({ ...problem, ...answerOf(reason) })),
    ),
    totals: file.totals,
    rows: {
      new: newRows.length,
      known: file.rows.length - newRows.length,
      withoutEffect: file.rowsWithoutEffect,
      leftOut: file.problems.filter(({ kind }) => kind !== 'totals').length,
    },
    lookalikeRows,
    categorisedRows: categories.length,
    dates: datesOf(file.rows),
  };
  const overlapIds = overlaps.map(({ entry }) => entry.id);
  return { preview, newRows, newcomers, overlapIds, categories };
}
