import { ledgerOf } from '../../ledger/testing/ledger-calls.ts';

export const RENT = '2026-11-01,Rent,Rent,900.00,EUR,600.00,-300.00,-300.00';
export const SOFA = '2026-11-05,Sofa,General,300.00,EUR,100.00,-150.00,50.00';
export const REPAID =
  '2026-11-20,Dan paid Ana,Payment,120.00,EUR,-120.00,0.00,120.00';
export const TEA = '2026-12-02,Tea,Groceries,3.01,EUR,-1.00,2.01,-1.01';

export const fileFor = (names, ...lines) =>
  [`Date,Description,Category,Cost,Currency,${names}`, ...lines].join('\n');
export const fileOf = (...lines) => fileFor('Ana Ruiz,Ben,Dan', ...lines);
/** Long enough for several batches. */
export const longFile = (rows = 1_200) =>
  fileOf(
    ...Array.from({ length: rows }, (_, row) =>
      TEA.replace('Tea', `Tea ${row % 900}`),
    ),
  );

export const importPath = (member, query = {}) =>
  `/flats/${member.flatId}/import?${new URLSearchParams(query)}`;
export const previewPath = (member, query = {}) =>
  `/flats/${member.flatId}/import/preview?${new URLSearchParams(query)}`;
export const importFile = (member, file, query = {}) =>
  member.post(importPath(member, query), file);
export const importsOf = async (member) =>
  (await member.get(`/flats/${member.flatId}/imports`)).imports;
export const undoPath = (member, { importId }) =>
  `/flats/${member.flatId}/imports/${importId}`;
export const exportOf = (member) =>
  member.get(`/flats/${member.flatId}/export`);

export const namesIn = async (member) =>
  (await member.sync()).members.map(({ displayName }) => displayName);

export async function netsByName(member) {
  const { members } = await member.sync();
  return Object.fromEntries(
    (await ledgerOf(member)).balances.map(({ userId, netMinor }) => [
      members.find((known) => known.userId === userId).displayName,
      netMinor,
    ]),
  );
}

/** Staged and undone ones included. */
export async function storedEntryCount(server, flatId) {
  const [{ count }] = await server.database.driver.run({
    text: 'select count(*)::int as count from entries where flat_id = $1',
    parameters: [flatId],
  });
  return count;
}

/** Runs `meanwhile` before the `nth` write transaction from now: 1 begins an import, 2 stores its first batch. */
export function beforeTransaction(server, nth, meanwhile) {
  const { database } = server;
  const original = database.transaction;
  let count = 0;
  database.transaction = async (work) => {
    if (++count === nth) {
      database.transaction = original;
      await meanwhile();
    }
    return original.call(database, work);
  };
}
