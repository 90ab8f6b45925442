import { tmpdir } from 'node:os';
import { join } from 'node:path';
import concurrently from 'concurrently';

const port = process.env['PORT'] ?? '3000';
// Half-written migrations must not reach a real flat's data.
const dataDir = process.env['DATA_DIR'] ?? join(tmpdir(), 'flatmate-dev');

const { result } = concurrently(
  [
    { name: 'types', command: 'tsc -b backend --watch --preserveWatchOutput' },
    {
      name: 'server',
      command: 'node --watch --watch-preserve-output backend/dist/main.js',
      env: { PORT: port, DATA_DIR: dataDir },
    },
    {
      name: 'app',
      command: 'npx expo start --localhost',
      cwd: 'frontend',
      env: {
        EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${port}`,
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ],
  { killOthersOn: ['failure'] },
);
result.catch(() => (process.exitCode = 1));
