import { addDays } from '@flatmate/core';
import { weeklyChore } from '../samples.ts';
import { chore, FAR_AHEAD, made, on, withBody, type Route } from './sample.ts';

const choreWith = (fields) =>
  made('/chores', ({ members }) => ({
    ...weeklyChore([members[2]]),
    ...fields,
  }));

const wheelBody = async (scene) => ({
  choreIds: [(await chore()(scene)).id],
  order: [scene.members[2].id, scene.members[0].id],
});

/** A flat has few wheels, and a sample is made many times. */
async function makeRoomForWheel({ members: [admin] }) {
  const spare = (await admin.sync()).flat.wheels.at(-8);
  if (spare) await admin.delete(`/wheels/${spare.id}`);
}

async function wheel(scene) {
  await makeRoomForWheel(scene);
  return scene.members[0].post('/wheels', await wheelBody(scene));
}

export const CHORES_ROUTES: Record<string, Route> = {
  'POST /chores': [
    'member',
    async (scene) => ({
      body: {
        title: 'Bins',
        frequency: 'weekly',
        dueDay: '2027-01-04',
        sameRotationAs: (await chore()(scene)).id,
      },
    }),
  ],
  'GET /chores/history': ['member'],
  'GET /chores/{id}': ['member', on(chore())],
  'GET /chores/{id}/history': ['member', on(chore('complete'))],
  'PATCH /chores/{id}': [
    'member',
    on(
      chore(),
      withBody(({ members }) => ({
        rotation: [members[1].id, members[0].id],
        assigneeId: members[1].id,
      })),
    ),
  ],
  'DELETE /chores/{id}': ['member', on(chore())],
  'POST /chores/{id}/complete': ['member', on(chore())],
  'POST /chores/{id}/skip': ['member', on(chore())],
  'POST /chores/{id}/undo': ['admin', on(chore('complete'))],
  'POST /chores/{id}/swap': [
    'member',
    on(
      chore(),
      withBody(({ members }) => ({ userId: members[2].id })),
    ),
  ],
  'POST /chores/{id}/move': [
    'member',
    on(
      chore(),
      withBody((_scene, { dueDay }) => ({ dueDay: addDays(dueDay, 1) })),
    ),
  ],
  'POST /chores/{id}/pause': [
    'member',
    on(
      chore(),
      withBody(() => ({ until: FAR_AHEAD })),
    ),
  ],
  'POST /chores/{id}/resume': ['member', on(chore('pause'))],
  'POST /wheels': [
    'member',
    async (scene) => {
      await makeRoomForWheel(scene);
      return { body: await wheelBody(scene) };
    },
  ],
  'PATCH /wheels/{id}': [
    'member',
    async (scene) => ({
      id: (await wheel(scene)).id,
      body: await wheelBody(scene),
    }),
  ],
  'DELETE /wheels/{id}': ['member', on(wheel)],
  'POST /chores/{id}/take': [
    'member',
    on(made('/chores', () => weeklyChore([]))),
  ],
  'POST /chores/{id}/give-back': [
    'admin',
    async (scene) => {
      const { id } = await chore()(scene);
      const [admin, , taker] = scene.members;
      await admin.post(`/chores/${id}/swap`, { userId: taker.id });
      return { id };
    },
  ],
  'POST /chores/{id}/forgive': [
    'admin',
    async ({ members: [admin, , debtor] }) => {
      const { id } = await admin.post('/chores', weeklyChore([debtor, admin]));
      await admin.post(`/chores/${id}/complete`, { cover: true });
      return { id, body: { userId: debtor.id, owedId: admin.id } };
    },
  ],
  'POST /chores/{id}/needed': [
    'member',
    on(choreWith({ frequency: 'needed' })),
  ],
  'POST /chores/{id}/remind': [
    'member',
    on(choreWith({ dueAt: '2020-01-01T12:00:00Z' })),
  ],
  'POST /chores/{id}/check': [
    'member',
    on(
      choreWith({ checklist: ['Sink'] }),
      withBody(() => ({ step: 0, text: 'Sink', checked: true })),
    ),
  ],
  'POST /chores/add-to-rotations': [
    'member',
    async (scene) => ({
      body: {
        userId: scene.members[1].id,
        choreIds: [(await chore()(scene)).id],
      },
    }),
  ],
};
