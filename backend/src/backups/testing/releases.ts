import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

export const RELEASED_DIR = fileURLToPath(
  new URL('../released', import.meta.url),
);

export const fingerprintOf = (statements: string[]) =>
  hash('sha256', statements.join().replaceAll('\r', ''));

export async function postgresMajorOf({ driver }) {
  const [{ server_version }] = await driver.run({
    text: 'show server_version',
  });
  return parseInt(server_version);
}
