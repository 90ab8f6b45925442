import { expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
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
