import { FORMER_FLATMATE } from '@flatmate/core';
import {
  deleteImportedPerson,
  listImports,
  updateImport,
} from '../db/queries/imports.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** Removes an imported name that has no history left. */
export async function dropImportedPerson(
  change: FlatChange,
  userId: string,
): Promise<void> {
  const person = change.member(userId);
  await deleteImportedPerson(change.db, { flatId: change.flat.id, userId });
  change.members.splice(change.members.indexOf(person), 1);
  change.touch('members', 'ledger');
}

/** An import remembers what its file called each person, and a deleted account leaves no name behind. */
export async function forgetColumnName(
  { db, flat }: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  for (const { id, status, people } of await listImports(db, {
    flatId: flat.id,
  })) {
    const renamed = people.map((person) =>
      person.userId === userId ? { ...person, name: FORMER_FLATMATE } : person,
    );
    await updateImport(db, { id, from: status, people: renamed });
  }
}
