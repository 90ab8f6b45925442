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
