import { beforeAll, expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { useServer } from '../testing/use-server.ts';
import { historyOf, pay, spend } from './testing/ledger-calls.ts';

const server = useServer();
const search = async (member, text) =>
  (await historyOf(member, { text })).map(
    ({ description, kind }) => description ?? kind,
  );

const SHOP = 'Sainsbury’s';
const PLUMBER = 'Café plumber call-out';
let ana;
beforeAll(async () => {
  const { members } = await server.createFlat();
  [ana] = members;
  await spend(ana, members, { description: SHOP, amountMinor: 1250 });
  await spend(ana, members, {
    description: PLUMBER,
    amountMinor: 120_000,
    note: 'Masło\nStraße',
  });
  await spend(ana, members, {
    description: 'Room 12',
    kind: 'refund',
    amountMinor: 300,
  });
  await pay(members[1], ana, 777);
});

it.each([
  ["sainsbury's", [SHOP]],
  ['sainsburys', [SHOP]],
  ['plumber cafe', [PLUMBER]],
  ['plumber, cafe', [PLUMBER]],
  ['call out', [PLUMBER]],
  ['callout', [PLUMBER]],
  ['plumber-call', [PLUMBER]],
  ['maslo strasse', [PLUMBER]],
  ['plumber sainsburys', []],
  ['12.50', [SHOP]],
  ['12,5 €', [SHOP]],
  ['sains €12.50', [SHOP]],
  ['12', ['Room 12', SHOP]],
  ['12.00', []],
  ['1,200', [PLUMBER]],
  ['1.200,00', [PLUMBER]],
  ['1 200', [PLUMBER]],
  ['7.77', ['settlement']],
  ['payment', ['settlement']],
  ['refund room', ['Room 12']],
  ['_', []],
  ['\\', []],
])('finds by “%s”', async (text, found) => {
  expect(await search(ana, text)).toEqual(found);
});

it('finds what 1.1 stored, which no longer holds English words', async () => {
  const upgraded = await upgradeFrom('1.1.0', {
    prepare: (sql) =>
      sql(
        `update entries set description = $1, search_text = lower($1)
         where id = (select id from entries where kind = 'expense' limit 1)`,
        SHOP,
      ),
  });
  expect(await search(upgraded.ana, 'sainsburys')).toEqual([SHOP]);
  expect(await search(upgraded.ana, 'payment')).toContain('settlement');
  expect(
    await upgraded.sql(
      `select from entries where search_text ~ '(^payment|\\nrefund)$'`,
    ),
  ).toEqual([]);
});
