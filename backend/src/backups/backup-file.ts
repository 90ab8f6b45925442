import { createReadStream, createWriteStream, rmSync } from 'node:fs';
import { access, mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import {
  dumpLines,
  type Dump,
  type DumpBatch,
  type DumpEnd,
  type DumpFormat,
  type DumpHeader,
} from '../db/transfer/dump.ts';
import { OperatorError } from '../operator-error.ts';
import { draftOf } from './backup-folder.ts';

const headerSchema = z.object({
  flatmateBackup: z.literal([1, 2]),
  schemaVersion: z.int().positive(),
  createdAt: z.string(),
  photoIds: z.array(z.string()).optional(),
});
const batchSchema = z.object({
  table: z.string(),
  rows: z.custom<object[]>(Array.isArray),
});

/** Makes a rename outlast a power cut, before an older backup is deleted in its favour. */
async function syncFolder(folder: string): Promise<void> {
  // Windows and some network disks cannot.
  const handle = await open(folder).catch(() => null);
  await handle?.sync().catch(() => null);
  await handle?.close();
}

/** The file appears whole or not at all. It holds password hashes and the signing key, so only its owner may read it. */
export async function writeWhole(
  file: string,
  fill: (openDraft: () => Writable) => Promise<void>,
): Promise<void> {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const draft = draftOf(file);
  const removeDraft = (): void => rmSync(draft, { force: true });
  process.once('exit', removeDraft);
  try {
    await fill(() => createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
    await syncFolder(dirname(file));
  } finally {
    process.off('exit', removeDraft);
    removeDraft();
  }
}

export function writeBackup(
  { driver }: Database,
  file: string,
  now: Date,
  { format }: { format?: DumpFormat } = {},
): Promise<void> {
  return writeWhole(file, (openDraft) =>
    driver.transaction('snapshot', async (run) => {
      const lines = dumpLines(run, now, format);
      // A failed pipeline does not wait for the query under way, which must end within this transaction.
      await pipeline(lines, createGzip(), openDraft()).finally(() =>
        lines.return(undefined),
      );
    }),
  );
}

export function refusalOf(file: string, reason: string): OperatorError {
  return new OperatorError(`${file} ${reason}. Nothing was changed.`);
}

/** Not readline, which reads a thousand lines ahead, and on newer Node also breaks at U+2028 in someone's text. */
async function* readJsonLines(file: string): AsyncGenerator<unknown> {
  const bytes = createReadStream(file);
  const text = createGunzip().setEncoding('utf8');
  bytes.on('error', (error) => text.destroy(error)).pipe(text);
  try {
    let begun = '';
    for await (const piece of text as AsyncIterable<string>) {
      const [rest, ...more] = piece.split('\n');
      begun += rest;
      for (const next of more) {
        yield JSON.parse(begun);
        begun = next;
      }
    }
    if (begun !== '') yield JSON.parse(begun);
  } catch {
    throw refusalOf(file, 'is damaged, or is not a Flatmate backup');
  } finally {
    bytes.destroy();
  }
}

async function* countedBatches(
  file: string,
  lines: AsyncIterable<unknown>,
  format: DumpFormat,
): AsyncGenerator<DumpBatch> {
  const read: DumpEnd = { rowCounts: {} };
  const otherLines: unknown[] = [];
  for await (const line of lines) {
    const { data: batch } = batchSchema.safeParse(line);
    if (batch) {
      const { table, rows } = batch;
      read.rowCounts[table] = (read.rowCounts[table] ?? 0) + rows.length;
      yield batch;
    } else otherLines.push(line);
  }
  if (!isDeepStrictEqual(otherLines, format === 1 ? [] : [read])) {
    throw refusalOf(
      file,
      'is incomplete: its rows do not match its row counts',
    );
  }
}

/** Reading the batches to their end throws if the file turns out to be damaged. */
export async function readBackup(file: string): Promise<Dump> {
  await access(file);
  const lines = readJsonLines(file);
  const { data: header } = headerSchema.safeParse((await lines.next()).value);
  if (!header) {
    throw refusalOf(file, 'is not a backup that this Flatmate can read');
  }
  return {
    header,
    batches: countedBatches(file, lines, header.flatmateBackup),
  };
}

/** Undefined for a file that cannot be read as a backup. */
export async function readBackupHeader(
  file: string,
): Promise<DumpHeader | undefined> {
  const lines = readJsonLines(file);
  const first = await lines.next().catch(() => null);
  await lines.return(undefined);
  return headerSchema.safeParse(first?.value).data;
}
