import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@flatmate/backend/server';
import { readSettings } from '@flatmate/backend/settings';
import { Logger } from '@nestjs/common';
import { ApiClient, createFlat, signUp } from './api-client.ts';
import { openTestDatabase } from './test-database.ts';

/** A Monday. */
export const START_TIME = '2027-01-04T10:00:00Z';

export function temporaryFolder() {
  return mkdtempSync(join(tmpdir(), 'flatmate-'));
}

/** The real server on a fresh database. Its clock stands still until it is moved, unless one is passed in. */
export async function startTestServer({
  now = START_TIME,
  clock = undefined as any,
  settings = {},
  database = undefined as any,
} = {}) {
  let time = new Date(now);
  const dataDir = temporaryFolder();
  const opened = database
    ? { database, dispose() {} }
    : await openTestDatabase();
  const serverClock = clock ?? { now: () => time };
  const server = await startServer({
    database: opened.database,
    clock: serverClock,
    settings: {
      ...readSettings({
        PORT: '0',
        DATA_DIR: dataDir,
        RATE_LIMIT_PER_MINUTE: '1000000',
        TRUST_PROXY: '127.0.0.1',
      }),
      passwordCost: 4,
      ...settings,
    },
  });
  // Warnings are advice for whoever runs a real server.
  Logger.overrideLogger(['error']);
  const url = `http://127.0.0.1:${server.port}`;

  /** As if each flat had a phone open whose clock agrees with the server's. */
  async function runDueWork() {
    const flats = await opened.database.driver.run({
      text: 'select id from flats',
    });
    for (const { id } of flats) {
      server.clockCheck.compare(id, serverClock.now().getTime());
    }
    await server.runDueWork();
  }

  /** Moves the clock, and does the timed work that is then due. */
  async function setTime(instant) {
    time = new Date(instant);
    await runDueWork();
  }

  return {
    url,
    dataDir,
    database: opened.database,
    now: () => serverClock.now(),
    setTime,
    advance: (milliseconds) => setTime(time.getTime() + milliseconds),
    /** Moves the clock with no phone to agree. */
    setWrongTime(instant) {
      time = new Date(instant);
      return server.runDueWork();
    },
    runDueWork,
    clockCheck: server.clockCheck,
    stranger: new ApiClient(url),
    signUp: (name?) => signUp(url, name),
    createFlat: (names?, details?) => createFlat(url, names, details),
    /** The text of the mails to `email`. */
    mailsTo(email) {
      const folder = join(dataDir, 'mail');
      const files = readdirSync(dataDir).includes('mail')
        ? readdirSync(folder).sort()
        : [];
      return files
        .map((file) => readFileSync(join(folder, file), 'utf8'))
        .filter((mail) => mail.includes(email));
    },
    async close() {
      await server.close();
      await opened.dispose();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
