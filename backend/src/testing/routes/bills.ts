import { createFlat } from '../api-client.ts';
import { equalExpense, importSample, splitwiseFile } from '../samples.ts';
import {
  bill,
  cost,
  made,
  on,
  payment,
  theFlat,
  withBody,
  type Route,
} from './sample.ts';

const pastImport = async ({ flat, members }) => ({
  id: flat.id,
  importId: (await importSample(members)).importId,
});

export const BILLS_ROUTES: Record<string, Route> = {
  'POST /settlements': ['admin', withBody(payment)],
  'DELETE /settlements/{id}': ['admin', on(made('/settlements', payment))],
  'POST /settlements/remind': [
    'member',
    async ({ url }) => {
      // A debtor is reminded once a day, so each sample has a flat of its own.
      const [creditor, debtor] = (await createFlat(url, ['Ana', 'Ben']))
        .members;
      await creditor.post('/expenses', equalExpense([creditor, debtor]));
      return { as: creditor, body: { userId: debtor.id } };
    },
  ],
  'POST /bills/join': [
    'admin',
    async ({ members }) => {
      const { id } = await made('/bills', bill)({ members: [members[0]] });
      return { body: { userId: members[2].id, billIds: [id] } };
    },
  ],
  'POST /bills/{id}/amount': [
    'admin',
    on(
      made('/bills', (scene) => ({
        ...bill(scene),
        amountMinor: null,
        dueDay: scene.flat.createdAt.slice(0, 10),
      })),
      withBody((_, { dueDay }) => ({ dueDay, amountMinor: 4200 })),
    ),
  ],
  'POST /bills': ['member', withBody(bill)],
  'PATCH /bills/{id}': ['admin', on(made('/bills', bill), withBody(cost))],
  'POST /bills/{id}/pause': ['admin', on(made('/bills', bill))],
  'POST /bills/{id}/resume': ['admin', on(made('/bills', bill, 'pause'))],
  'DELETE /bills/{id}': ['admin', on(made('/bills', bill))],
  'POST /flats/{id}/import/preview': [
    'admin',
    on(
      theFlat,
      withBody(({ members }) => splitwiseFile(members)),
    ),
  ],
  'POST /flats/{id}/import': [
    'admin',
    on(theFlat, ({ members }) => ({
      body: splitwiseFile(members),
      query: { people: `${members[0].id},${members[2].id}` },
    })),
  ],
  'GET /flats/{id}/imports': ['member', on(theFlat)],
  'GET /flats/{id}/imports/{importId}/undo': ['admin', pastImport],
  'DELETE /flats/{id}/imports/{importId}': ['admin', pastImport],
  'GET /flats/{id}/export': ['member', on(theFlat)],
};
