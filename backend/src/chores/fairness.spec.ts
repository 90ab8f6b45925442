import { proposeEvenOut, householdOf } from '@flatmate/core';
import { expect, it } from 'vitest';
import { weeklyChore } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

it('shares what was done by days at home, furthest behind first', async () => {
  const [ana, ben, cleo] = (await server.createFlat()).members;
  await ben.post('/absences', { from: '2027-01-09', to: '2027-01-20' });
  const { id } = await ana.post('/chores', {
    ...weeklyChore([ana]),
    xpValue: 50,
  });
  await ana.post(`/chores/${id}/complete`);
  await server.setTime('2027-01-13T10:00:00Z');
  expect((await ana.get('/chores/fairness')).thisMonth).toMatchObject([
    { userId: cleo.id, doneXp: 0, daysHome: 10, fairXp: 20 },
    { userId: ben.id, doneXp: 0, daysHome: 5, fairXp: 10 },
    { userId: ana.id, doneXp: 50, daysHome: 10, fairXp: 20 },
  ]);
});

it('keeps linked chores in step through a tick and Even out', async () => {
  const { flat, members } = await server.createFlat();
  const [ana] = members;
  const first = await ana.post('/chores', weeklyChore(members));
  const second = await ana.post('/chores', {
    ...weeklyChore(members),
    sameRotationAs: first.id,
  });
  await ana.post('/chores', {
    title: 'Oven',
    frequency: 'once',
    xpValue: 40,
    dueDay: '2027-01-04',
    assigneeId: ana.id,
  });
  await ana.post(`/chores/${first.id}/complete`);

  const { chores, members: people } = await ana.sync();
  const household = householdOf(flat, people, '2027-01-04');
  const { handovers } = proposeEvenOut(chores, household);
  await ana.post('/chores/even-out', { handovers });
  const caughtUp = await ana.post(`/chores/${second.id}/complete`);
  const leader = await ana.get(`/chores/${first.id}`);
  expect(handovers).toHaveLength(2);
  expect([caughtUp.dueDay, caughtUp.assigneeId]).toEqual([
    leader.dueDay,
    leader.assigneeId,
  ]);
});
