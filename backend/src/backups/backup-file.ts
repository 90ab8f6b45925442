import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { access, mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { Database } from '../db/database.ts';
import {
  DUMP_FORMAT,
  dumpLines,
  type Dump,
  type DumpBatch,
  type DumpHeader,
} from '../db/transfer/dump.ts';
import { OperatorError } from '../operator-error.ts';

export const backupFolder = (dataDir: string): string =>
  join(dataDir, 'backups');

/** Names sort by time within each occasion. */
export function backupPath(
  dataDir: string,
  occasion: 'daily' | 'manual' | 'before-migration' | 'before-restore',
  now: Date,
): string {
  return join(
    backupFolder(dataDir),
    `${occasion}-${now.toISOString().replaceAll(':', '')}.jsonl.gz`,
  );
}

/** The file appears whole or not at all. It holds password hashes and the signing key, so only its owner may read it. */
export async function writeBackup(
  { driver }: Database,
  file: string,
  now: Date,
): Promise<void> {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await driver.transaction('snapshot', (run) =>
      pipeline(
        dumpLines(run, now),
        createGzip(),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      ),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

async function* readJsonLines(file: string): AsyncGenerator<unknown> {
  const bytes = createReadStream(file);
  const text = createGunzip();
  bytes.on('error', (error) => text.destroy(error)).pipe(text);
  try {
    for await (const line of createInterface(text)) yield JSON.parse(line);
  } catch {
    throw new OperatorError(
      `${file} is damaged, or is not a Flatmate backup. Nothing was changed.`,
    );
  } finally {
    bytes.destroy();
  }
}

export async function readBackup(file: string): Promise<Dump> {
  await access(file);
  const lines = readJsonLines(file);
  const header = (await lines.next()).value as DumpHeader | undefined;
  if (header?.flatmateBackup !== DUMP_FORMAT) {
    throw new OperatorError(
      `${file} is not a backup that this Flatmate can read. Nothing was changed.`,
    );
  }
  return { header, batches: lines as AsyncIterable<DumpBatch> };
}
