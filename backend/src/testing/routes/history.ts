import { randomBytes } from 'node:crypto';
import { expense, on, withBody, type Route } from './sample.ts';

/** The server looks no further than how a file begins. */
export function jpegOf(byteCount = 200) {
  const jpeg = randomBytes(byteCount);
  jpeg.set([0xff, 0xd8, 0xff]);
  return jpeg;
}

const comment = () => ({ text: 'I was away for this one' });

const attached = (path, bodyOf) => async (scene) =>
  scene.members[0].post(
    `/ledger/entries/${(await expense(scene)).id}/${path}`,
    bodyOf(),
  );

export const HISTORY_ROUTES: Record<string, Route> = {
  'GET /ledger/spending': ['member'],
  'GET /ledger/category': [
    'member',
    () => ({ query: { description: 'Groceries' } }),
  ],
  'POST /ledger/entries/{id}/comments': [
    'member',
    on(expense, withBody(comment)),
  ],
  'DELETE /comments/{id}': ['admin', on(attached('comments', comment))],
  'POST /ledger/entries/{id}/photos': [
    'member',
    on(
      expense,
      withBody(() => jpegOf()),
    ),
  ],
  'GET /photos/{id}': ['member', on(attached('photos', jpegOf))],
  'DELETE /photos/{id}': ['admin', on(attached('photos', jpegOf))],
};
