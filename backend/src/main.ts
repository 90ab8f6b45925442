import { systemClock } from './clock.ts';
import { migrate, readMigrations } from './db/migrate.ts';
import { connect } from './db/open.ts';
import { startServer } from './server.ts';
import { readSettings } from './settings.ts';

const settings = readSettings(process.env);
const database = await connect(settings);
await database.driver.transaction('write', (run) =>
  migrate(run, readMigrations()),
);
const { port } = await startServer({ settings, clock: systemClock, database });
console.log(
  `Flatmate is at http://${settings.host}:${port}/app/\nIts data is in ${settings.dataDir}`,
);
