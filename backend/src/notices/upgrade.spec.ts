import { describeSchedule } from '@flatmate/core';
import { expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { readMigrations } from '../db/migrate.ts';
import { notices } from '../db/schema/notices.ts';

it('turns the sentences that 1.1 stored into codes and data', async () => {
  const { server } = await upgradeFrom('1.1.0');
  const { code, params } = notices;
  expect(
    await server.database.db
      .select({ code, params })
      .from(notices)
      .orderBy(code),
  ).toEqual([
    { code: 'choreNeeded', params: { title: 'Bins' } },
    { code: 'debtNudged', params: { amountMinor: 10000 } },
    { code: 'turnNudged', params: { title: 'Bins' } },
  ]);
});

it('reads the schedules in reminders’ activity back into data', async () => {
  const { server } = await upgradeFrom('1.1.0');
  const plain = {
    interval: 1,
    weekdays: [],
    weeksOfMonth: [],
    dayOfMonth: null,
  };
  await server.database.driver.transaction('write', async (run) => {
    expect(
      await run({
        text: "select distinct event::jsonb -> 'repeat' as repeat from activity where event ->> 'kind' = 'reminderSet'",
      }),
    ).toEqual([{ repeat: { ...plain, frequency: 'weekly' } }]);

    await run({
      text: readMigrations()[2].find((text) =>
        text.includes('FUNCTION pg_temp.schedule_of'),
      ),
    });
    for (const details of [
      { frequency: 'once' },
      { frequency: 'daily', interval: 12 },
      { frequency: 'weekly', interval: 2, weekdays: [1, 4, 7] },
      { frequency: 'monthly', dayOfMonth: 21 },
      { frequency: 'monthly', interval: 3, dayOfMonth: 31 },
      { frequency: 'monthly', weekdays: [2], weeksOfMonth: [1, 3, -1] },
    ]) {
      const schedule: any = { ...plain, ...details };
      expect(
        await run({
          text: 'select pg_temp.schedule_of($1) as schedule',
          parameters: [describeSchedule(schedule)],
        }),
      ).toEqual([{ schedule }]);
    }
  });
});
