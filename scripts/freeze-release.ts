// Run once per release. It keeps data as this release stores it, which every later release must open.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { writeBackup } from '../backend/dist/backups/backup-file.js';
import { readMigrations } from '../backend/dist/db/migrate.js';
import { VERSION } from '../backend/dist/paths.js';
import {
  fingerprintOf,
  postgresMajorOf,
  RELEASED_DIR,
} from '../backend/src/backups/testing/releases.ts';
import {
  equalExpense,
  furnishFlat,
  startTestServer,
  type ApiClient,
} from '../backend/src/testing/index.ts';

const server = await startTestServer();
const { members } = await server.createFlat(['Ana', 'Ben', 'Cleo', 'Dev']);
const [ana, ben, cleo, dev] = members as [
  ApiClient,
  ApiClient,
  ApiClient,
  ApiClient,
];
const { chore, expense, settlement } = await furnishFlat(members);
await ana.post(`/chores/${chore.id}/swap`, { userId: ben.id });
await cleo.put('/me/away', { from: '2027-01-10', to: '2027-01-20' });
await ana.delete(`/settlements/${settlement.id}`);
await dev.delete('/me?confirm=true');
await server.stranger.post('/auth/reset', { email: ben.email });

const write = { key: randomUUID(), body: equalExpense([ana, ben, cleo]) };
const { body: written } = await ana.send('POST', '/expenses', write.body, {
  'idempotency-key': write.key,
});
const paths = [
  `/flats/${ana.flatId}/sync`,
  `/flats/${ana.flatId}/imports`,
  '/chores/history',
  `/ledger/entries/${expense.id}`,
  `/ledger/statements/${ana.id}`,
];
const answers = Object.fromEntries(
  await Promise.all(paths.map(async (path) => [path, await ana.get(path)])),
);

await writeBackup(
  server.database,
  `${RELEASED_DIR}/${VERSION}.jsonl.gz`,
  server.now(),
);
writeFileSync(
  `${RELEASED_DIR}/${VERSION}.json`,
  JSON.stringify({
    migrations: readMigrations().map(fingerprintOf),
    embeddedPostgres: await postgresMajorOf(server.database),
    email: ana.email,
    token: ana.token,
    write: { ...write, answer: written },
    answers,
  }),
);
await server.close();
