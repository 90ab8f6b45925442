import { LIMITS } from '@flatmate/core';
import { createFlat } from '../api-client.ts';
import { equalExpense, paymentBody } from '../samples.ts';
import {
  FAR_AHEAD,
  newcomer,
  on,
  theFlat,
  withBody,
  type Route,
} from './sample.ts';

const DAY_AWAY = { from: FAR_AHEAD, to: FAR_AHEAD };
const absence = ({ members }) => members[0].post('/absences', DAY_AWAY);

/** A benchmark's flat is full. */
async function makeRoom({ flat, members: [admin] }) {
  const active = (await admin.sync()).members.filter(
    ({ status }) => status === 'active',
  );
  if (active.length < LIMITS.activeMembers) return;
  await admin.delete(
    `/flats/${flat.id}/members/${active.at(-1).userId}?confirm=true`,
  );
}

async function name(scene) {
  const { flat, members } = scene;
  await makeRoom(scene);
  const { userId } = await members[0].post(`/flats/${flat.id}/members`, {
    displayName: 'Dan',
  });
  return { id: flat.id, userId };
}

async function formerName(scene) {
  const { id, userId } = await name(scene);
  await scene.members[0].delete(`/flats/${id}/members/${userId}`);
  return { id, userId };
}

const merge = async (scene) => ({
  ...(await formerName(scene)),
  body: { toUserId: scene.members[2].id },
});

async function leaverOwing({ url }) {
  const { flat, members } = await createFlat(url, ['Host', 'Leaver']);
  const [host, leaver] = members;
  await host.post('/expenses', equalExpense(members));
  await leaver.leave();
  return { id: flat.id, as: leaver, payment: paymentBody(leaver, host, 100) };
}

export const PEOPLE_ROUTES: Record<string, Route> = {
  'POST /flats': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      body: { name: 'Oak Rd', currency: 'GBP' },
    }),
  ],
  'POST /flats/join': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      body: { code: (await createFlat(scene.url, ['Host'])).flat.inviteCode },
    }),
  ],
  'PATCH /flats/{id}': [
    'admin',
    on(
      theFlat,
      withBody(({ members }) => ({
        name: 'Elm Street',
        adminId: members[0].id,
      })),
    ),
  ],
  'POST /flats/{id}/invite-code': ['admin', on(theFlat)],
  'DELETE /flats/{id}/members/{userId}': [
    'admin',
    on(theFlat, ({ members }) => ({
      userId: members[2].id,
      query: { confirm: true },
    })),
  ],
  'POST /absences': ['member', () => ({ body: DAY_AWAY })],
  'PATCH /absences/{id}': [
    'admin',
    on(absence, () => ({ body: { ...DAY_AWAY, to: '2190-01-02' } })),
  ],
  'DELETE /absences/{id}': ['admin', on(absence)],
  'GET /invites/{code}': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      code: scene.flat.inviteCode,
    }),
  ],
  'POST /flats/{id}/members': [
    'admin',
    async (scene) => {
      await makeRoom(scene);
      return { id: scene.flat.id, body: { displayName: 'Dan' } };
    },
  ],
  'PATCH /flats/{id}/members/{userId}': [
    'admin',
    on(theFlat, ({ members }) => ({
      userId: members[0].id,
      body: { movedIn: '2020-01-01', payTo: 'GB33 BUKB 2020 1555 5555 55' },
    })),
  ],
  'POST /flats/{id}/members/{userId}/move-back': [
    'admin',
    async (scene) => ({ ...(await formerName(scene)), body: {} }),
  ],
  'POST /flats/{id}/members/{userId}/merge': ['admin', merge],
  'DELETE /flats/{id}/members/{userId}/name': ['admin', formerName],
  'POST /flats/{id}/members/{userId}/statement-invite': ['admin', formerName],
  'GET /flats/{id}/former-names': ['member', on(theFlat)],
  'GET /flats/{id}/members/{userId}/claims': [
    'member',
    on(theFlat, ({ members }) => ({ userId: members[2].id })),
  ],
  'POST /me/former-flats': [
    'account',
    async (scene) => {
      const host = await createFlat(scene.url, ['Host']);
      const { id, userId } = await formerName(host);
      const path = `/flats/${id}/members/${userId}/statement-invite`;
      return {
        as: await newcomer(scene),
        body: await host.members[0].post(path),
      };
    },
  ],
  'DELETE /flats/{id}/members/{userId}/claim': [
    'admin',
    async (scene) => {
      const [{ id, userId }, claimer] = [
        await name(scene),
        await newcomer(scene),
      ];
      const { inviteCode } = (await scene.members[0].sync()).flat;
      await claimer.post('/flats/join', { code: inviteCode, as: userId });
      return { id, userId: claimer.id };
    },
  ],
  'GET /me/former-flats': [
    'account',
    async (scene) => ({ as: (await leaverOwing(scene)).as }),
  ],
  'GET /me/former-flats/{id}': ['account', leaverOwing],
  'POST /me/former-flats/{id}/settlements': [
    'account',
    async (scene) => {
      const { payment, ...sample } = await leaverOwing(scene);
      return { ...sample, body: payment };
    },
  ],
  'DELETE /me/former-flats/{id}/settlements/{settlementId}': [
    'account',
    async (scene) => {
      const { payment, id, as } = await leaverOwing(scene);
      const paid = await as.post(`/me/former-flats/${id}/settlements`, payment);
      return { id, as, settlementId: paid.id };
    },
  ],
};
