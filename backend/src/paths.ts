import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// The sources, their build and the packed command all lie two folders below the package's root.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('backend/src/db/migrations');
export const LOCALES_DIR = fromRoot('core/locales');
export const EMPTY_CLUSTER_FILE = fromRoot('dist/empty-cluster.tar.gz');
export const MANUAL_DIR = fromRoot('dist/manual');
export const WEB_APP_DIR = fromRoot('frontend/dist');

export const VERSION: string = JSON.parse(
  readFileSync(fromRoot('package.json'), 'utf8'),
).version;
