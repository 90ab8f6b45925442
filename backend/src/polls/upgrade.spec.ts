import { expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';

it.each([
  ['leaves an open poll', null, 0],
  ['stays in a closed poll', '2027-01-04T09:00:00Z', 1],
])('a 1.0.0 leaver’s vote %s', async (_name, closedAt, expected) => {
  const { sql } = await upgradeFrom('1.0.0', {
    async prepare(sql) {
      await sql('update polls set closed_at = $1', closedAt);
      await sql(`insert into votes (poll_id, user_id, option_id)
        select polls.id, user_id, (options -> 0 ->> 'id')::uuid
        from polls, (select user_id from memberships where status = 'left' limit 1) as leaver
        on conflict do nothing`);
    },
  });
  const voters = await sql(
    'select distinct user_id, status from votes join memberships using (user_id)',
  );
  expect(voters.filter(({ status }) => status === 'left')).toHaveLength(
    expected,
  );
  expect(voters.some(({ status }) => status === 'active')).toBe(true);
});
