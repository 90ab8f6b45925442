import { createHash, randomUUID } from 'node:crypto';
import {
  LIMITS,
  LISTED_PROBLEMS,
  NEW_RESIDENT,
  plainMoneyFormat,
  RuleError,
  type ImportOptions,
  type ImportPreview,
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
import { importedRowsOf } from '../db/queries/imports.ts';
import { letOthersIn } from '../let-others-in.ts';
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
}

async function siftRows(
  db: Db,
  { flat, members, imports }: Outset,
  file: { rows: Row[]; people: MatchedName[] },
): Promise<ReturnType<KnownRows['sift']>> {
  const dates = datesOf(file.rows);
  if (!dates || flat.ledger.entryCount === 0) {
    return { newRows: file.rows, lookalikeRows: 0 };
  }
  const known = new KnownRows(file.people, (key) =>
    createHash('sha256').update(key).digest().toString('latin1', 0, 16),
  );
  await forEachPaced(file.rows, letOthersIn, (row) => known.lookFor(row));
  for (const { id, people } of imports) {
    for await (const rows of importedRowsOf(db, { importId: id, ...dates })) {
      known.addImported(rows, people);
      await letOthersIn();
    }
  }
  const memberIds = members.map(({ userId }) => userId);
  for await (const entries of entriesByDate(db, { flat, ...dates })) {
    known.addEntries(
      entries.filter(({ deletedAt }) => !deletedAt),
      memberIds,
    );
    await letOthersIn();
  }
  return known.sift();
}

/** Reads the file and holds it against what the flat has. Stores nothing. */
export async function planImport(
  db: Db,
  outset: Outset,
  { bytes, options }: { bytes: Uint8Array; options: ImportOptions },
): Promise<ImportPlan> {
  const { flat, today, members, imports } = outset;
  const format = plainMoneyFormat(flat);
  const file = await readSplitwiseFile(bytes, {
    ...options,
    format,
    today,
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

  const { newRows, lookalikeRows } = await siftRows(db, outset, {
    rows: file.rows,
    people,
  });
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
      `Flat is full: at most ${LIMITS.activeMembers} people can live here, and this makes ${residentCount}`,
      { field: 'people' },
    );
  }
  if (
    members.filter(({ imported }) => imported).length + newcomers.length >
    LIMITS.importPeople
  ) {
    throw new RuleError(
      'conflict',
      `A flat can keep at most ${LIMITS.importPeople} imported names. Merge some into members first`,
    );
  }

  const preview: ImportPreview = {
    people: people.map((person, column) => ({
      ...person,
      netMinor: file.nets[column] ?? 0,
      addedMinor: added[column] ?? 0,
    })),
    problems: file.problems.slice(0, LISTED_PROBLEMS),
    totals: file.totals,
    rows: {
      new: newRows.length,
      known: file.rows.length - newRows.length,
      withoutEffect: file.rowsWithoutEffect,
      leftOut: file.problems.filter(({ kind }) => kind !== 'totals').length,
    },
    lookalikeRows,
    dates: datesOf(file.rows),
  };
  return { preview, newRows, newcomers };
}
