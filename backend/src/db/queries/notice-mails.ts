import type { Language } from '@flatmate/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { users } from '../schema/accounts.ts';
import { flats, type FlatRow } from '../schema/flats.ts';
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

type NoticeRow = typeof notices.$inferSelect;

export interface DueMail {
  notice: NoticeRow;
  language: Language;
  confirmed: ConfirmedAddressRow | null;
  flat: Pick<FlatRow, 'name' | 'timeZone' | 'currency' | 'currencyDecimals'>;
}

const { name, timeZone, currency, currencyDecimals } = flats;
const dueMail = prepared((db) =>
  db
    .select({
      notice: notices,
      language: users.language,
      confirmed: confirmedAddresses,
      flat: { name, timeZone, currency, currencyDecimals },
    })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .innerJoin(flats, eq(flats.id, notices.flatId))
    .leftJoin(confirmedAddresses, isCurrent)
    .where(lte(notices.mailDueAt, param('now')))
    .orderBy(notices.mailDueAt)
    .limit(1),
);

export async function findDueMail(
  db: Db,
  where: { now: string },
): Promise<DueMail | undefined> {
  return (await dueMail(db, where))[0];
}

const isNotice = ({ flatId, userId, key }: NoticeRow) =>
  and(
    eq(notices.flatId, flatId),
    eq(notices.userId, userId),
    eq(notices.key, key),
  );

/** Of servers that ask at once for the next try, one gets it. */
export async function claimMail(
  db: Db,
  notice: NoticeRow,
  until: string,
): Promise<boolean> {
  const claimed = await db
    .update(notices)
    .set({ mailDueAt: until, mailTries: notice.mailTries + 1 })
    .where(and(isNotice(notice), eq(notices.mailTries, notice.mailTries)))
    .returning({ key: notices.key });
  return claimed.length > 0;
}

export async function rescheduleMail(
  db: Db,
  notice: NoticeRow,
  mailDueAt: string | null,
): Promise<void> {
  await db.update(notices).set({ mailDueAt }).where(isNotice(notice));
}
