import { expect } from 'vitest';
import { equalExpense, paymentBody } from '../../testing/samples.ts';
import { checkLedger } from '../ledger-check.ts';

export const among = (people) => people.map(({ id }) => ({ userId: id }));

export const expenseBody = (payer, people, changes = {}) =>
  equalExpense([payer], { participants: among(people), ...changes });

export const spend = (payer, people, changes = {}) =>
  payer.post('/expenses', expenseBody(payer, people, changes));

export const pay = (from, to, amountMinor, recorder = from) =>
  recorder.post('/settlements', paymentBody(from, to, amountMinor));

export const sharesOf = ({ shares }) =>
  shares.map(({ shareMinor }) => shareMinor);

export const ledgerOf = async (member) => (await member.sync()).ledger;

export const netsOf = async (member) =>
  (await ledgerOf(member)).balances.map(({ netMinor }) => netMinor);

/** Follows `nextCursor` to the end. */
export async function allPages(member, path, query = {}) {
  const pages = [];
  let cursor;
  do {
    pages.push(
      await member.get(
        `${path}?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`,
      ),
    );
    cursor = pages.at(-1).nextCursor;
  } while (cursor);
  return pages;
}

export const historyOf = async (member, query = {}) =>
  (await allPages(member, '/ledger/entries', query)).flatMap(
    ({ entries }) => entries,
  );

export const mismatchesIn = (server, flatId) =>
  server.database.snapshot((db) => checkLedger(db, { flatId }));

export async function expectSoundLedger(server, flatId) {
  expect(await mismatchesIn(server, flatId)).toEqual([]);
}
