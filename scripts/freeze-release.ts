// Run once per release, after a build. It keeps data as this release stores it, which every later release must open.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { writeBackup } from '../backend/dist/backups/backup-file.js';
import { listTables, readMigrations } from '../backend/dist/db/migrate.js';
import { VERSION } from '../backend/dist/paths.js';
import {
  backupOf,
  fingerprintOf,
  postgresMajorOf,
  RELEASED_DIR,
} from '../backend/src/backups/testing/releases.ts';
import {
  bringMembersBack,
  equalExpense,
  furnishFlat,
  openInbox,
  prepareSample,
  ROUTES,
  startTestServer,
  weeklyChore,
} from '../backend/src/testing/index.ts';
import { required } from '../core/src/index.ts';

const inbox = await openInbox();
const server = await startTestServer({ settings: { smtpUrl: inbox.smtpUrl } });
const { members } = await server.createFlat(['Ana', 'Ben', 'Cleo', 'Dev']);
const [ana, ben, cleo] = members;
const dev = required(members.at(3));
const { chore, expense, settlement } = await furnishFlat(members);

// Every route leaves its records. Deletions go first, so that they undo nothing that another made.
for (const method of ['DELETE', 'POST', 'PUT', 'PATCH']) {
  for (const route of Object.keys(ROUTES)) {
    if (!route.startsWith(method)) continue;
    await (
      await prepareSample(route, members)
    )();
    await bringMembersBack(members);
  }
}

// What the samples leave out.
const { payerId, ...unpaid } = equalExpense(members);
const sharedCost = await ana.post('/expenses', {
  ...unpaid,
  payers: [
    { userId: payerId, paidMinor: 700 },
    { userId: ben.id, paidMinor: 300 },
  ],
});
await ben.post('/expenses', equalExpense(members, { kind: 'refund' }));
for (const schedule of [
  { frequency: 'monthly', weekdays: [6], weeksOfMonth: [1, -1] },
  { frequency: 'monthly', dayOfMonth: 31, notes: 'The key is by the door' },
  { frequency: 'daily', passesOn: 'week' },
  { repeatFrom: 'done' },
]) {
  await ana.post('/chores', weeklyChore(members, schedule));
}
await ana.post(`/flats/${ana.flatId}/members`, { displayName: 'Elif' });
await ana.patch(`/flats/${ana.flatId}/members/${ana.id}`, { payTo: 'Cash' });
await ana.put('/me/mail', { isOn: true });
while (inbox.mailsTo(ana).length === 0) await pause(50);
const code = /code is (\w+)/.exec(inbox.mailsTo(ana).join())?.[1];
await ana.put('/me/mail', { isOn: true, code });
await ana.post(`/chores/${chore.id}/swap`, { userId: ben.id });
await cleo.post('/absences', { from: '2027-01-10', to: '2027-01-20' });
await ana.delete(`/settlements/${settlement.id}?confirm=true`);
await dev.delete('/me?confirm=true');
await server.stranger.post('/auth/reset', { email: ben.email });

const write = { key: randomUUID(), body: equalExpense([ana, ben, cleo]) };
const { body: written } = await ana.send('POST', '/expenses', write.body, {
  'idempotency-key': write.key,
});
await server.runDueWork();
const paths = [
  `/flats/${ana.flatId}/sync`,
  `/flats/${ana.flatId}/imports`,
  `/flats/${ana.flatId}/activity`,
  '/chores/history',
  `/ledger/entries/${expense.id}`,
  `/ledger/entries/${sharedCost.id}`,
  `/ledger/statements/${ana.id}`,
];
const answers = Object.fromEntries(
  await Promise.all(paths.map(async (path) => [path, await ana.get(path)])),
);

const { run } = server.database.driver;
for (const table of await listTables(run)) {
  const rows = await run({ text: `select from ${table} limit 1` });
  if (rows.length === 0) console.warn(`Nothing is frozen of ${table}.`);
}

await writeBackup(server.database, backupOf(VERSION), server.now());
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
inbox.close();
