import { randomUUID } from 'node:crypto';
import { LIMITS } from '@flatmate/core';
import { expense, FAR_AHEAD, newcomer, on, type Route } from './sample.ts';

/** A flat holds only so many, so a full one is emptied first. */
async function newRoom({ members: [admin] }) {
  const { rooms } = (await admin.sync()).flat;
  if (rooms.length >= LIMITS.rooms - 1) {
    for (const { id } of rooms) await admin.delete(`/rooms/${id}?confirm=true`);
  }
  return { name: `Room ${randomUUID().slice(0, 8)}`, rentMinor: 50_000 };
}

const room = async (scene) =>
  scene.members[0].post('/rooms', await newRoom(scene));

const plan = async (scene) => ({
  rooms: [
    { ...(await newRoom(scene)), userId: scene.members[0].id },
    { ...(await newRoom(scene)), userId: scene.members[1].id },
  ],
});

export const ROOMS_ROUTES: Record<string, Route> = {
  'POST /rooms': ['admin', async (scene) => ({ body: await newRoom(scene) })],
  'POST /rooms/plan': ['admin', async (scene) => ({ body: await plan(scene) })],
  'PATCH /rooms/{id}': [
    'admin',
    on(room, () => ({ body: { rentMinor: 55_000 } })),
  ],
  'DELETE /rooms/{id}': ['admin', on(room)],
  'POST /rooms/swap': [
    'admin',
    async (scene) => {
      const [admin, second] = scene.members;
      await admin.post('/rooms/plan', await plan(scene));
      return {
        body: { userId: admin.id, withUserId: second.id, from: FAR_AHEAD },
      };
    },
  ],
  'PUT /flats/{id}/members/{userId}/room': [
    'admin',
    async (scene) => ({
      id: scene.flat.id,
      userId: scene.members[2].id,
      body: { roomId: (await room(scene)).id, from: FAR_AHEAD },
    }),
  ],
  'POST /flats/{id}/members/{userId}/replace': [
    'admin',
    ({ flat, members }) => ({
      id: flat.id,
      userId: members[2].id,
      body: {
        movedOut: FAR_AHEAD,
        movedIn: '1990-01-01',
        byUserId: members[1].id,
      },
    }),
  ],
  'POST /ledger/resplits': [
    'admin',
    async (scene) => ({
      body: { decision: 'apply', expenseId: (await expense(scene)).id },
    }),
  ],
  'POST /ledger/resplits/preview': [
    'member',
    ({ members }) => ({
      body: { changes: [{ userId: members[2].id, movedOut: FAR_AHEAD }] },
    }),
  ],
  'POST /invites/{code}/preview': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      code: scene.flat.inviteCode,
      body: { movedIn: FAR_AHEAD },
    }),
  ],
};
