import { FORMER_FLATMATE } from '@flatmate/core';
import { listImports, updateImport } from '../db/queries/imports.ts';
import type { ImportRow } from '../db/schema/imports.ts';
import type { FlatChange } from '../write/flat-change.ts';

async function rewriteImports(
  { db, flat }: FlatChange,
  rewrite: (
    past: ImportRow,
  ) => Partial<Pick<ImportRow, 'people' | 'createdBy'>>,
): Promise<void> {
  for (const past of await listImports(db, { flatId: flat.id })) {
    await updateImport(db, {
      id: past.id,
      from: past.status,
      ...rewrite(past),
    });
  }
}

/** An import remembers what its file called each person, and a deleted account leaves no name behind. */
export function forgetColumnName(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  return rewriteImports(change, ({ people }) => ({
    people: people.map((person) =>
      person.userId === userId ? { ...person, name: FORMER_FLATMATE } : person,
    ),
  }));
}

/** So that a later file matches the column to whoever that name now is. */
export function followMerge(
  change: FlatChange,
  { fromId, intoId }: { fromId: string; intoId: string },
): Promise<void> {
  return rewriteImports(change, ({ people, createdBy }) => ({
    people: people.map((person) =>
      person.userId === fromId ? { ...person, userId: intoId } : person,
    ),
    createdBy: createdBy === fromId ? intoId : createdBy,
  }));
}
