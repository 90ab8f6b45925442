import { importSample, splitwiseFile } from '../samples.ts';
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

export const BILLS_ROUTES: Record<string, Route> = {
  'POST /settlements': ['admin', withBody(payment)],
  'DELETE /settlements/{id}': ['admin', on(made('/settlements', payment))],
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
  'DELETE /flats/{id}/imports/{importId}': [
    'admin',
    async ({ flat, members }) => ({
      id: flat.id,
      importId: (await importSample(members)).importId,
    }),
  ],
  'GET /flats/{id}/export': ['member', on(theFlat)],
};
