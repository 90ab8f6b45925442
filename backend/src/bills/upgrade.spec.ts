import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { historyOf } from '../ledger/testing/ledger-calls.ts';

it('gives a 1.1 bill the weights that it would have posted, and changes no stored share', async () => {
  const arrivals = { Dev: '2026-07-01', Eli: '2026-09-01' };
  const sharesIn = (sql) =>
    sql('select id, shares::text from entries order by 1');
  let billId, stored;
  const { server, sql, ana, signIn } = await upgradeFrom('1.1.0', {
    async prepare(sql) {
      const [bill] = await sql(
        "select id, flat_id from bills where status = 'active' order by position limit 1",
      );
      const people = await sql(
        "select user_id from memberships where flat_id = $1 and status = 'active' order by join_order",
        bill.flat_id,
      );
      await sql(
        "update memberships set status = 'left', stays = '[]' where flat_id = $1 and user_id <> all($2::uuid[])",
        bill.flat_id,
        `{${people[0].user_id},${people[1].user_id}}`,
      );
      await sql(
        `update memberships set stays = '[{"from":null,"to":"2026-06-30"}]' where user_id = $1`,
        people[2].user_id,
      );
      for (const [place, [name, from]] of Object.entries(arrivals).entries()) {
        const id = randomUUID();
        await sql(
          'insert into users (id, display_name, created_at) values ($1, $2, now())',
          id,
          name,
        );
        await sql(
          "insert into memberships (flat_id, user_id, join_order, status, joined_at, name_only, stays, absences) values ($1, $2, $3, 'active', now(), true, $4, '[]')",
          bill.flat_id,
          id,
          100 + place,
          JSON.stringify([{ from, to: null }]),
        );
      }
      const shares = [16, 12, 5].map((weight, place) => ({
        userId: people[place].user_id,
        weight,
        shareMinor: 0,
      }));
      const cost = {
        description: 'Rent',
        amountMinor: 44_000,
        payerId: people[0].user_id,
        splitMethod: 'shares',
        shares,
      };
      await sql(
        'update bills set everyone = true, covers = null, cost = $1 where id = $2',
        JSON.stringify(cost),
        bill.id,
      );
      [billId, stored] = [bill.id, await sharesIn(sql)];
    },
  });
  await server.runDueWork();
  expect(await sharesIn(sql)).toEqual(stored);
  expect(await sql('select * from recounts')).toEqual([]);

  const { dueDay } = (await ana.sync()).bills.find(({ id }) => id === billId);
  await server.setTime(`${dueDay}T10:00:00Z`);
  const posted = (await historyOf(await signIn(ana.name))).find(
    (entry) => entry.billId === billId,
  );
  expect(posted.shares.map(({ shareMinor }) => shareMinor)).toEqual([
    16_000, 12_000, 5_000, 11_000,
  ]);
});
