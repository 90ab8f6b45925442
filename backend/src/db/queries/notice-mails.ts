import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { users } from '../schema/accounts.ts';
import { flats } from '../schema/flats.ts';
import {
  confirmedAddresses,
  notices,
  type ConfirmedAddressRow,
} from '../schema/notices.ts';

const isCurrent = and(
  eq(confirmedAddresses.userId, users.id),
  eq(confirmedAddresses.address, users.email),
);

/** `confirmed` is null unless it is this very address that was confirmed. */
export async function findAddress(
  db: Db,
  { userId }: { userId: string },
): Promise<
  { address: string | null; confirmed: ConfirmedAddressRow | null } | undefined
> {
  const [row] = await db
    .select({ address: users.email, confirmed: confirmedAddresses })
    .from(users)
    .leftJoin(confirmedAddresses, isCurrent)
    .where(eq(users.id, userId));
  return row;
}

export async function saveConfirmedAddress(
  db: Db,
  row: ConfirmedAddressRow,
): Promise<void> {
  await db
    .insert(confirmedAddresses)
    .values(row)
    .onConflictDoUpdate({ target: confirmedAddresses.userId, set: row });
}

export async function stopMails(
  db: Db,
  { userId }: { userId: string },
): Promise<void> {
  await db
    .update(confirmedAddresses)
    .set({ wantsMail: false })
    .where(eq(confirmedAddresses.userId, userId));
}

export async function deleteConfirmedAddress(
  db: Db,
  { userId }: { userId: string },
): Promise<void> {
  await db
    .delete(confirmedAddresses)
    .where(eq(confirmedAddresses.userId, userId));
}

export interface MailRecipient {
  userId: string;
  address: string;
  serverUrl: string;
  flatName: string;
  timeZone: string;
}

/** Those of `userIds` who want mail and have not had this one. Of servers that ask at once, one gets each. */
export function claimMails(
  db: Db,
  { userIds, key }: { userIds: string[]; key: string },
): Promise<MailRecipient[]> {
  return db
    .update(notices)
    .set({ isMailed: true })
    .from(sql`${users}, ${confirmedAddresses}, ${flats}`)
    .where(
      and(
        inArray(notices.userId, userIds),
        eq(notices.key, key),
        not(notices.isMailed),
        eq(users.id, notices.userId),
        isCurrent,
        eq(confirmedAddresses.wantsMail, true),
        eq(flats.id, notices.flatId),
      ),
    )
    .returning({
      userId: notices.userId,
      address: confirmedAddresses.address,
      serverUrl: confirmedAddresses.serverUrl,
      flatName: flats.name,
      timeZone: flats.timeZone,
    });
}
