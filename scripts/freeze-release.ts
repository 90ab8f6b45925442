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
  splitwiseFile,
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
const elif = await ana.post(`/flats/${ana.flatId}/members`, {
  displayName: 'Elif',
  movedIn: '2027-02-01',
});
await ben.post('/absences', {
  from: '2027-02-01',
  to: '2027-02-28',
  letTo: elif.userId,
});
const file = splitwiseFile([ana]);
const [, row] = splitwiseFile([ana]).split('\n');
for (const overlapping of [file, file + row]) {
  await ana.post(`/flats/${ana.flatId}/import`, overlapping);
}
await ana.post(
  `/chores/${(await ana.post('/chores', weeklyChore(members))).id}/pause`,
  { until: '2027-03-01' },
);

for (const { id } of [cleo, dev]) {
  await ana.put(`/flats/${ana.flatId}/members/${id}/room`, { roomId: null });
}
const { id: potId } = await ana.post('/pots', { name: 'Joint account' });
const intoPot = { potId, fromId: ana.id, toId: potId, amountMinor: 5_000 };
await ana.post('/bills', {
  ...intoPot,
  kind: 'settlement',
  frequency: 'monthly',
  dueDay: unpaid.date,
});
const cost = {
  description: 'Shop',
  amountMinor: 2_700,
  payerId,
  date: unpaid.date,
};
const december = { from: '2026-12-01', to: '2026-12-31' };
for (const details of [
  { everyone: true, potId, payerId: potId, note: 'Two\nlines' },
  { everyone: true, period: { ...december, count: 'home' } },
  {
    byRoom: true,
    period: { from: '2027-01-10', to: '2027-01-31', count: 'lived' },
    category: 'rent',
  },
  { ...unpaid, kind: 'refund', refundOf: sharedCost.id },
  {
    byItems: true,
    items: [
      { amountMinor: 2_000, userIds: [ana.id] },
      { amountMinor: 1_000, userIds: [ben.id] },
      { amountMinor: -200, userIds: [ben.id] },
    ],
  },
]) {
  await ana.post('/expenses?confirm=true', { ...cost, ...details });
}
// A trip in the past leaves an offer.
await ben.post('/absences', { ...december, to: '2026-12-10' });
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
  '/ledger/resplits',
  '/ledger/spending',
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
