import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const RELEASED_DIR = fileURLToPath(
  new URL('../released', import.meta.url),
);

export const releasedVersions = () =>
  readdirSync(RELEASED_DIR).flatMap(
    (name) => /^(.*)\.json$/.exec(name)?.[1] ?? [],
  );

export const backupOf = (version) => join(RELEASED_DIR, `${version}.jsonl.gz`);

/** The admin's sign-in, a keyed write of theirs, and what the release answered to a few paths. */
export const recordOf = (version) =>
  JSON.parse(readFileSync(join(RELEASED_DIR, `${version}.json`), 'utf8'));

export const fingerprintOf = (statements: string[]) =>
  hash('sha256', statements.join().replaceAll('\r', ''));

export async function postgresMajorOf({ driver }) {
  const [{ server_version }] = await driver.run({
    text: 'show server_version',
  });
  return parseInt(server_version);
}
