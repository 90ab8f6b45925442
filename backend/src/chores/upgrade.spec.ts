import { expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';

const json = JSON.stringify;

/** Rewrites the release's "Bins" as Ana → Ben → Cleo after Ana's swap with Cleo, then upgrades. */
async function upgradeWithSwap(stage: 'given' | 'owed', stageBefore = 'given') {
  let ids: string[] = [];
  let path = '';
  const upgraded = await upgradeFrom('1.0.0', {
    async prepare(sql) {
      const users = await sql(
        `select id from users where display_name in ('Ana', 'Ben', 'Cleo') order by display_name`,
      );
      ids = users.map(({ id }) => id);
      const [giverId, benId, takerId] = ids;
      const given = { giverId, takerId, stage: 'given' };
      const [{ id }] = await sql(
        `update chores set rotation = $1::text::jsonb, rotation_index = $2, assignee_id = $3, swap = $4::text::jsonb,
           due_day = '2027-02-01', turn = 1, undo_by = $5 where title = 'Bins' returning id`,
        json(ids),
        stage === 'given' ? 0 : 1,
        stage === 'given' ? takerId : benId,
        json({ ...given, stage }),
        giverId,
      );
      path = `/chores/${id}`;
      await sql(
        `insert into chore_completions (id, flat_id, chore_id, title, turn, kind, user_id, assignee_id, due_day,
           completed_at, days_late, xp_awarded, undo_point)
         select gen_random_uuid(), flat_id, id, title, 0, 'done', undo_by, undo_by, '2027-01-25',
           '2027-01-03T12:00Z', 0, 0, $1::text::jsonb from chores where id = $2`,
        json({
          dueDay: '2027-01-25',
          rotationIndex: stageBefore === 'given' ? 0 : 1,
          assigneeId: stageBefore === 'given' ? takerId : benId,
          swap: { ...given, stage: stageBefore },
          lastCompletion: null,
        }),
        id,
      );
    },
  });
  const { server, ana } = upgraded;
  async function nextHolders(count: number): Promise<string> {
    const holders = [(await ana.get(path)).assigneeId];
    while (holders.length < count) {
      await server.advance(61_000);
      holders.push((await ana.post(`${path}/complete`)).assigneeId);
    }
    return holders.map((id) => 'ABC'[ids.indexOf(id)]).join('');
  }
  return { ana, ids, path, nextHolders };
}

it('keeps a swap whose turn is still open', async () => {
  const { nextHolders } = await upgradeWithSwap('given');
  expect(await nextHolders(6)).toBe('CBAABC');
});

it('turns a swap that is still to be repaid into balances', async () => {
  const { ana, ids, path, nextHolders } = await upgradeWithSwap('owed');
  expect(await ana.get(path)).toMatchObject({
    swap: null,
    turnBalances: { [ids[0]!]: -1, [ids[2]!]: 1 },
  });
  expect(await nextHolders(5)).toBe('BAABC');
});

it('undoes a tick that was made before the upgrade', async () => {
  const { ana, ids, path, nextHolders } = await upgradeWithSwap('owed');
  const { swap, turnBalances, dueDay } = await ana.post(`${path}/undo`);
  expect({ swap, turnBalances, dueDay }).toEqual({
    swap: { giverId: ids[0], takerId: ids[2] },
    turnBalances: {},
    dueDay: '2027-01-25',
  });
  expect(await nextHolders(6)).toBe('CBAABC');
});

it('still has a swap repaid after undoing a tick from before the upgrade', async () => {
  const { ana, path, nextHolders } = await upgradeWithSwap('owed', 'owed');
  expect((await ana.post(`${path}/undo`)).swap).toBeNull();
  expect(await nextHolders(5)).toBe('BAABC');
});

it('reads the schedules in 1.1’s activity back into data, and puts no chore on a wheel', async () => {
  const edit = {
    kind: 'choreEdited',
    title: 'Oven',
    before: {
      schedule: 'Every month on the 1st and last Tue, passing on each month',
    },
    after: { schedule: 'Every 3 weeks from the day it is done' },
  };
  const { ana, sql } = await upgradeFrom('1.1.0', {
    prepare: (sql) =>
      sql(
        `insert into activity (flat_id, at, event) select id, '2027-01-04', $1::text::json from flats`,
        json(edit),
      ),
  });
  const [{ text }] = await sql(
    `select event::text as text from activity where event ->> 'title' = 'Oven' order by position desc`,
  );
  expect(JSON.parse(text)).toMatchObject({
    before: {
      schedule: {
        frequency: 'monthly',
        weekdays: [2],
        weeksOfMonth: [1, -1],
        passesOn: 'month',
      },
    },
    after: {
      schedule: { frequency: 'weekly', interval: 3, repeatFrom: 'done' },
    },
  });
  expect((await ana.sync()).flat.wheels).toEqual([]);
});
