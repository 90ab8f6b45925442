import type { Surroundings } from '../app.module.ts';
import { systemClock } from '../clock.ts';
import { connect } from '../db/open.ts';
import { readSettings } from '../settings.ts';

export async function withDatabase(
  work: (surroundings: Surroundings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const database = await connect(settings);
  try {
    await work({ settings, database, clock: systemClock });
  } finally {
    await database.driver.close();
  }
}
