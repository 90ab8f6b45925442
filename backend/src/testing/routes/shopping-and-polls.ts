import { item, made, on, poll, withBody, type Route } from './sample.ts';

export const SHOPPING_AND_POLLS_ROUTES: Record<string, Route> = {
  'POST /shopping': ['member', () => ({ body: { name: 'Milk' } })],
  'POST /shopping/clear': [
    'member',
    async (scene) => ({
      body: { itemIds: [(await item('bought')(scene)).id] },
    }),
  ],
  'POST /shopping/{id}/bought': ['member', on(item())],
  'DELETE /shopping/{id}/bought': ['admin', on(item('bought'))],
  'PATCH /shopping/{id}': [
    'member',
    on(
      item(),
      withBody(() => ({ name: 'Oat milk', quantity: '2 l' })),
    ),
  ],
  'DELETE /shopping/{id}': ['member', on(item())],
  'POST /polls': ['member', withBody(poll)],
  'PUT /polls/{id}/vote': [
    'member',
    on(
      made('/polls', poll),
      withBody((_, { options }) => ({ optionIds: [options[0].id] })),
    ),
  ],
  'POST /polls/{id}/close': ['admin', on(made('/polls', poll))],
  'DELETE /polls/{id}': ['admin', on(made('/polls', poll))],
};
