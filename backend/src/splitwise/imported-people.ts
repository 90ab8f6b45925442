import { listImports, updateImport } from '../db/queries/imports.ts';
import type { ImportRow } from '../db/schema/imports.ts';
import type { FlatChange } from '../write/flat-change.ts';

async function rewriteImports(
  { db, flat }: FlatChange,
  rewrite: (
    past: ImportRow,
  ) => Partial<Pick<ImportRow, 'people' | 'createdBy' | 'fileName'>>,
): Promise<void> {
  for (const past of await listImports(db, { flatId: flat.id })) {
    await updateImport(db, {
      id: past.id,
      from: past.status,
      ...rewrite(past),
    });
  }
}

/** A deleted account leaves no name behind. Files are often named after their people, in any spelling, so that name goes too. */
export function forgetName(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  return rewriteImports(change, ({ people, createdBy, fileName }) => ({
    people: people.map((person) =>
      person.userId === userId ? { ...person, name: '' } : person,
    ),
    fileName:
      createdBy === userId || people.some((person) => person.userId === userId)
        ? ''
        : fileName,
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
