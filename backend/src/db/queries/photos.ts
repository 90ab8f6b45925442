import type { Photo } from '@flatmate/core';
import { and, eq, getTableColumns, isNull, sql, sum } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { photoFiles, photos } from '../schema/attached.ts';
import { entries } from '../schema/entries.ts';

const { flatId, position, ...answered } = getTableColumns(photos);

async function recount(db: Db, entryId: string): Promise<void> {
  const count = db.$count(photos, eq(photos.entryId, entryId));
  await db
    .update(entries)
    .set({ photoCount: sql`nullif(${count}, 0)` })
    .where(eq(entries.id, entryId));
}

export async function storeJpeg(
  db: Db,
  id: string,
  jpeg: Buffer,
): Promise<void> {
  await db
    .insert(photoFiles)
    .values({ id, jpeg: sql`decode(${jpeg.toString('base64')}, 'base64')` });
}

export async function createPhoto(
  db: Db,
  { jpeg, ...photo }: Photo & { flatId: string; jpeg: Buffer },
): Promise<void> {
  await db.insert(photos).values(photo);
  await storeJpeg(db, photo.id, jpeg);
  await recount(db, photo.entryId);
}

/** Oldest first. */
export function listPhotos(
  db: Db,
  { entryId }: { entryId: string },
): Promise<Photo[]> {
  return db
    .select(answered)
    .from(photos)
    .where(eq(photos.entryId, entryId))
    .orderBy(position);
}

/** Of every flat. There are any only while a routine backup is being restored. */
export function listPhotosWithoutJpeg(db: Db): Promise<Photo[]> {
  return db
    .select(answered)
    .from(photos)
    .leftJoin(photoFiles, eq(photoFiles.id, photos.id))
    .where(isNull(photoFiles.id));
}

export async function sumPhotoBytes(
  db: Db,
  where: { flatId: string },
): Promise<number> {
  const [total] = await db
    .select({ bytes: sum(photos.byteCount) })
    .from(photos)
    .where(eq(flatId, where.flatId));
  return Number(total?.bytes);
}

export async function findPhoto(
  db: Db,
  where: { flatId: string; id: string },
): Promise<Photo | undefined> {
  const [photo] = await db
    .select(answered)
    .from(photos)
    .where(and(eq(flatId, where.flatId), eq(photos.id, where.id)));
  return photo;
}

export async function findJpeg(
  db: Db,
  { id }: { id: string },
): Promise<Buffer | undefined> {
  const [file] = await db
    .select({ base64: sql<string>`encode(${photoFiles.jpeg}, 'base64')` })
    .from(photoFiles)
    .where(eq(photoFiles.id, id));
  return file && Buffer.from(file.base64, 'base64');
}

export async function deletePhoto(
  db: Db,
  { id, entryId }: Photo,
): Promise<void> {
  await db.delete(photos).where(eq(photos.id, id));
  await recount(db, entryId);
}
