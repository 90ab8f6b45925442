import { randomUUID } from 'node:crypto';
import { createFlat, PASSWORD } from '../api-client.ts';
import { newcomer, on, theFlat, type Route } from './sample.ts';

export const ACCOUNTS_ROUTES: Record<string, Route> = {
  'POST /auth/signup': [
    'anyone',
    () => ({
      body: {
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
        displayName: 'New',
      },
    }),
  ],
  'POST /auth/login': [
    'anyone',
    async (scene) => ({
      body: { email: (await newcomer(scene)).email, password: PASSWORD },
    }),
  ],
  'POST /auth/reset': [
    'anyone',
    () => ({ body: { email: `${randomUUID()}@example.com` } }),
  ],
  'POST /auth/logout': [
    'account',
    async (scene) => ({ as: await newcomer(scene) }),
  ],
  'GET /flats/{id}/activity': ['member', on(theFlat)],
  'GET /flats/{id}/activity/news': ['member', on(theFlat)],
  'GET /me': ['account'],
  'PATCH /me': [
    'account',
    async ({ url }) => ({
      as: (await createFlat(url, ['Old name'])).members[0],
      body: { displayName: 'New name' },
    }),
  ],
  'POST /me/password': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      body: { current: PASSWORD, password: 'another horse' },
    }),
  ],
  'POST /me/email': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      body: { current: PASSWORD, email: `${randomUUID()}@example.com` },
    }),
  ],
  'GET /me/deletion': ['account'],
  'DELETE /me': [
    'account',
    async ({ url }) => ({
      as: (await createFlat(url, ['Leaving'])).members[0],
    }),
  ],
};
