import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { recordOf } from '../backups/testing/releases.ts';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { dumpText } from '../testing/samples.ts';
import { memberOf, memberPath } from './testing/people-calls.ts';

it('makes a flag of 1.1’s deleted accounts, and keeps an open claim open', async () => {
  const [gone, name, claimer] = [1, 2, 3].map(() => ({ id: randomUUID() }));
  const { server, ana } = await upgradeFrom('1.1.0', {
    async prepare(sql) {
      const now = '2027-01-04T09:00:00Z';
      await sql(
        `insert into users (id, email, display_name, created_at) values ($1, null, 'Former flatmate', $3), ($2, 'zed@example.com', 'Zed', $3)`,
        gone.id,
        claimer.id,
        now,
      );
      const addMember = (...values) =>
        sql(
          `insert into memberships (flat_id, user_id, join_order, status, claimed_id, claimed_name, joined_at, name_only, stays, absences)
           select flat_id, $1, $2, $3, $4, $5, $6, false, '[{"from":null,"to":null}]', '[]'
           from memberships join users on users.id = user_id where email = $7 and status = 'active'`,
          ...values,
          now,
          recordOf('1.1.0').email,
        );
      await addMember(gone.id, 98, 'left', null, null);
      await addMember(claimer.id, 99, 'active', name.id, 'Yan');
    },
  });
  expect(await memberOf(ana, gone)).toMatchObject({
    displayName: 'Former flatmate',
    accountDeleted: true,
  });
  expect(await dumpText(server.database)).not.toMatch(
    /^users .*Former flatmate/m,
  );
  await ana.delete(`${memberPath(ana, claimer)}/claim`);
  expect(await memberOf(ana, name)).toMatchObject({
    displayName: 'Yan',
    status: 'active',
  });
});
