import { randomUUID } from 'node:crypto';
import { createFlat } from '../api-client.ts';
import { importSample } from '../samples.ts';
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
  'PUT /absences/{id}': [
    'admin',
    on(absence, () => ({ body: { ...DAY_AWAY, to: '2190-01-02' } })),
  ],
  'DELETE /absences/{id}': ['admin', on(absence)],
  'PUT /me/away': ['member', () => ({ body: DAY_AWAY })],
  'DELETE /me/away': ['member'],
  'POST /flats/{id}/members/{userId}/hand-over': [
    'admin',
    async ({ flat, members }) => {
      await importSample(members, randomUUID());
      const { userId } = (await members[0].sync()).members.findLast(
        ({ imported }) => imported,
      );
      return { id: flat.id, userId, body: { toUserId: members[2].id } };
    },
  ],
};
