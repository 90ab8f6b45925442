import { spawnSync } from 'node:child_process';
import { startPostgres } from '../backend/src/testing/index.ts';

const postgres = await startPostgres();
const { status } = spawnSync(
  'vitest',
  ['run', '--project', 'backend', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  },
);
await postgres.remove();
process.exitCode = status ?? 1;
