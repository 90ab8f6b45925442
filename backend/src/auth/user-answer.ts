import { required, type User } from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { listMembershipsOf } from '../db/queries/memberships.ts';
import type { UserRow } from '../db/schema/accounts.ts';

export async function describeUser(
  db: Db,
  { id, email, displayName, pushToken, createdAt }: UserRow,
): Promise<User> {
  const current = (await listMembershipsOf(db, { userId: id })).find(
    ({ status }) => status === 'active',
  );
  return {
    id,
    email: required(email),
    displayName,
    pushToken,
    createdAt,
    flatId: current?.flatId ?? null,
  };
}
