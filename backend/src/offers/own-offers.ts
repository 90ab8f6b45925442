import {
  decidersFor,
  distinctNames,
  offeredOnBalance,
  offeredTo,
  required,
  type FormerFlat,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { listResidents } from '../db/queries/memberships.ts';
import { listOffered } from '../db/queries/offers.ts';
import type { FlatRow } from '../db/schema/flats.ts';

/** A leaver's own figure in the flat's offers, and nobody else's. */
export async function offeredToLeaver(
  db: Db,
  { id: flatId, adminId }: FlatRow,
  userId: string,
): Promise<FormerFlat['offered']> {
  const offered = await listOffered(db, { flatId });
  const changeMinor = offeredTo(offered, userId);
  if (changeMinor === 0) return undefined;
  const members = await listResidents(db, { flatId });
  const names = distinctNames(members);
  return {
    changeMinor,
    isInPots: offeredOnBalance({ offered }, userId) === 0 || undefined,
    waitingFor: decidersFor(offered, userId, { members, adminId }).map((id) =>
      required(names.get(id)),
    ),
  };
}
