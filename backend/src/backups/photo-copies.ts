import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Db } from '../db/database.ts';
import {
  deletePhoto,
  findJpeg,
  listPhotosWithoutJpeg,
  storeJpeg,
} from '../db/queries/photos.ts';
import { readBackupHeader, refusalOf, writeWhole } from './backup-file.ts';
import { backupFolder, listBackups } from './backup-folder.ts';

// Routine backups leave the photos' bytes out, and share one copy of each in this folder beside them.
const FOLDER = 'photos';

const nameOf = (id: string): string => `${id}.jpg`;

async function namesIn(folder: string): Promise<Set<string>> {
  return new Set(existsSync(folder) ? await readdir(folder) : []);
}

/** False when one of them was deleted before it could be copied. */
export async function copyPhotos(
  db: Db,
  { dataDir, photoIds }: { dataDir: string; photoIds: string[] },
  signal?: AbortSignal,
): Promise<boolean> {
  const folder = join(backupFolder(dataDir), FOLDER);
  const copied = await namesIn(folder);
  for (const id of photoIds.filter((each) => !copied.has(nameOf(each)))) {
    const jpeg = await findJpeg(db, { id });
    if (!jpeg) return false;
    await writeWhole(join(folder, nameOf(id)), (openDraft) =>
      pipeline([jpeg], openDraft(), { signal }),
    );
  }
  return true;
}

/** Deletes the copies that no backup needs any more. While a backup cannot be read, any might be its own. */
export async function prunePhotos(dataDir: string): Promise<void> {
  const folder = join(backupFolder(dataDir), FOLDER);
  const unneeded = await namesIn(folder);
  for (const { file } of listBackups(dataDir)) {
    if (unneeded.size === 0) return;
    const header = await readBackupHeader(file);
    if (!header) return;
    for (const id of header.photoIds ?? []) unneeded.delete(nameOf(id));
  }
  for (const name of unneeded) {
    if (/^[\da-f-]{36}\.jpg/.test(name)) await rm(join(folder, name));
  }
}

/** Completes a routine backup that has just been loaded. With `force`, a photo whose copy is lost is dropped. */
export async function restorePhotos(
  db: Db,
  { file, force }: { file: string; force?: boolean },
): Promise<void> {
  const folder = join(dirname(file), FOLDER);
  for (const photo of await listPhotosWithoutJpeg(db)) {
    const copy = join(folder, nameOf(photo.id));
    const jpeg = await readFile(copy).catch(() => null);
    if (jpeg?.length === photo.byteCount) await storeJpeg(db, photo.id, jpeg);
    else if (force) await deletePhoto(db, photo);
    else {
      throw refusalOf(
        file,
        `needs the photo ${copy}, which is missing or damaged. Put the "${FOLDER}" folder beside the backup, or add --force to go without such photos`,
      );
    }
  }
}
