import { expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import { openEmptyDatabase, postgresUrl } from '../../testing/test-database.ts';

it.skipIf(postgresUrl)(
  'sets no timer that overflows when the clock is put back by 30 days',
  async () => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    const { database, dispose } = await openEmptyDatabase();
    onTestFinished(() => dispose().finally(() => vi.restoreAllMocks()));
    // Statements in quick succession make PostgreSQL put off its statistics for ten seconds.
    for (let count = 0; count < 3; count++) {
      await database.driver.run({ text: 'select from pg_class' });
    }
    const [fire] = timers.mock.calls.findLast(([, delayMs]) => delayMs > 9_000);

    vi.spyOn(Date, 'now').mockReturnValue(Date.now() - 30 * DAY_MS);
    fire();
    expect(timers.mock.lastCall[1]).toBe(2 ** 31 - 1);
  },
);
