import { chore, made, on, reminder, withBody, type Route } from './sample.ts';

export const REMINDERS_AND_ROTA_ROUTES: Record<string, Route> = {
  'GET /chores/fairness': ['member'],
  'POST /chores/even-out': [
    'member',
    async (scene) => ({
      body: {
        handovers: [
          {
            choreId: (await chore()(scene)).id,
            turn: 0,
            fromId: scene.members[0].id,
            toId: scene.members[2].id,
          },
        ],
      },
    }),
  ],
  'POST /notices/seen': ['member', () => ({ body: { keys: ['a key'] } })],
  'GET /me/mail': ['member'],
  'PUT /me/mail': ['member', () => ({ body: { isOn: false } })],
  'GET /me/calendar': ['member'],
  'POST /me/calendar': ['member'],
  'DELETE /me/calendar': ['member'],
  'GET /calendar/{id}/flatmate.ics': [
    'anyone',
    async ({ members }) => ({
      id: (await members[0].post('/me/calendar')).path.split('/')[2],
    }),
  ],
  'POST /reminders': ['member', withBody(reminder)],
  'PATCH /reminders/{id}': [
    'member',
    on(
      made('/reminders', reminder),
      withBody(() => ({ title: 'Recycling' })),
    ),
  ],
  'DELETE /reminders/{id}': ['member', on(made('/reminders', reminder))],
};
