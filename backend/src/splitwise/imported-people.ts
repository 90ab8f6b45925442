import { deleteImportedPerson } from '../db/queries/imports.ts';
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
