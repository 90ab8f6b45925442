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

/** Each creditor reminds once a day, so where only the admin calls, a used flat gives way to a new one. */
async function unremindedDebtor({ url, members: known, going = null }) {
  const { ledger } = await known[0].sync();
  const isUsed = !going && ledger.entries.length > 3;
  const members = isUsed ? (await createFlat(url)).members : known;
  const userId = members[2].id;
  for (const creditor of [members[0], members[1], going].filter(Boolean)) {
    await creditor.post(
      '/expenses',
      equalExpense([creditor], {
        amountMinor: 10_000,
        participants: [{ userId }],
      }),
    );
  }
  return { as: members[0], body: { userId } };
}

export const BILLS_ROUTES: Record<string, Route> = {
  'POST /settlements': ['admin', withBody(payment)],
  'DELETE /settlements/{id}': ['admin', on(made('/settlements', payment))],
  'POST /settlements/remind': ['member', unremindedDebtor],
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
