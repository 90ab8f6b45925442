import { CATEGORIES } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import {
  expectSoundLedger,
  historyOf,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import { dumpText } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';
import { digestOf } from './digest.ts';
import {
  exportOf,
  fileFor,
  fileOf,
  importFile,
  importsOf,
  longFile,
  netsByName,
  previewPath,
  RENT,
  REPAID,
  SOFA,
  TEA,
  undoPath,
} from './testing/import-calls.ts';

const server = useServer();
const newFlat = async (names = ['Ana', 'Ben']) =>
  (await server.createFlat(names)).members;
const categoriesOf = async (member) =>
  (await historyOf(member)).map(({ category }) => category);

describe('undoing the first of two overlapping imports', () => {
  it('keeps the rows that the second had too, as they have been edited or deleted', async () => {
    const [ana] = await newFlat();
    const first = await importFile(ana, fileOf(RENT, SOFA, SOFA, REPAID));
    const [repaid, , , rent] = await historyOf(ana);
    await ana.patch(`/expenses/${rent.id}?confirm=true`, {
      description: 'October',
      date: '2026-10-01',
    });
    await ana.delete(`/settlements/${repaid.id}?confirm=true`);
    const file = fileOf(RENT, SOFA, REPAID, TEA);
    const second = await importFile(ana, file);

    expect(await ana.get(`${undoPath(ana, first)}/undo`)).toMatchObject({
      keptRows: 3,
      warnings: [],
    });
    await ana.delete(undoPath(ana, first));
    await server.runDueWork();
    expect(
      (await historyOf(ana)).map(({ description }) => description),
    ).toEqual(['Tea', undefined, 'Sofa', 'October']);
    expect(await netsByName(ana)).toEqual({
      Ana: 69_900,
      Ben: -44_799,
      Dan: -25_101,
    });
    expect(await importsOf(ana)).toMatchObject([{ rowCount: 4 }]);
    expect((await importFile(ana, file)).rows.new).toBe(0);
    await expectSoundLedger(server, ana.flatId);

    await ana.delete(undoPath(ana, second));
    expect(await historyOf(ana)).toEqual([]);
    expect((await ana.get('/ledger/spending')).totals).toEqual([]);
  });

  it.each([
    [0, 1],
    [1, 0],
    [0, 2],
    [2, 0],
    [1, 2],
    [2, 1],
  ])(
    'leaves exactly the last file’s rows once %i and %i of three are undone',
    async (...undone) => {
      const [ana] = await newFlat();
      const sizes = [105, 110, 115];
      const results = [];
      for (const size of sizes) {
        results.push(await importFile(ana, longFile(size)));
      }
      for (const place of undone) {
        await ana.delete(undoPath(ana, results[place]));
      }
      const left = sizes.find((_, place) => !undone.includes(place));
      expect((await netsByName(ana)).Ana).toBe(-100 * left);
      await expectSoundLedger(server, ana.flatId);
    },
  );
});

describe('categories', () => {
  it('go out with the export, and come back in', async () => {
    const [ana, ben] = await newFlat();
    for (const category of CATEGORIES) await spend(ana, [ben], { category });
    const [other] = await newFlat();
    await importFile(other, await exportOf(ana));
    expect(
      (await categoriesOf(other)).map((category = 'other') => category),
    ).toEqual(await categoriesOf(ana));
  });

  it('are filled in by importing a file again, unless someone has chosen one', async () => {
    const [ana] = await newFlat();
    const file = fileOf(RENT, SOFA, TEA);
    await importFile(ana, file.replace(/(Rent|Groceries)(?=,\d)/g, 'General'));
    const [tea] = await historyOf(ana);
    await ana.patch(`/expenses/${tea.id}`, { category: 'leisure' });
    const nets = await netsByName(ana);

    expect(await importFile(ana, file)).toMatchObject({
      categorisedRows: 1,
      importId: null,
    });
    expect(await categoriesOf(ana)).toEqual(['leisure', undefined, 'rent']);
    expect(await netsByName(ana)).toEqual(nets);
    await expectSoundLedger(server, ana.flatId);
  });
});

it('keeps no name of a deleted account', async () => {
  const [ana, quentin] = await newFlat(['Ana', 'Quentin']);
  const file = fileFor(
    'Ana,Quentin',
    '2026-11-20,Quentin paid Ana,Payment,1.00,EUR,-1.00,1.00',
  );
  await importFile(ana, file, { fileName: 'quentin_export.csv' });
  await quentin.delete('/me?confirm=true');
  expect(await dumpText(server.database)).not.toMatch(/quentin/i);
  expect(await importsOf(ana)).toMatchObject([
    { fileName: 'Splitwise export' },
  ]);
  const people = `${ana.id},${quentin.id}`;
  expect((await importFile(ana, file, { people })).rows.new).toBe(0);
});

it('counts blank lines, apart from those that end a file', async () => {
  const [ana] = await newFlat();
  const blanks = '\r\n'.repeat(4_900_000);
  const preview = (file) => ana.send('POST', previewPath(ana), file);
  expect((await preview(fileOf(RENT, blanks))).body.rows.new).toBe(1);
  expect(await preview(fileOf(RENT, blanks, TEA))).toMatchObject({
    status: 413,
    body: { code: 'importTooManyLines' },
  });
});

it('gives each problem a code and its values', async () => {
  const [ana] = await newFlat();
  const { problems } = await ana.post(
    previewPath(ana),
    fileOf(TEA.replace('2.01', '2.00')),
  );
  expect(problems).toMatchObject([
    {
      code: 'rowUnbalanced',
      params: { sum: -1 },
      message: expect.stringContaining('€0.01'),
    },
  ]);
});

it('turns what 1.1 remembered of an import into traces, and still warns of its overlaps', async () => {
  const { ana, sql } = await upgradeFrom('1.1.0', {
    prepare: (run) =>
      run(`with added as (
        insert into imports (id, flat_id, file_name, status, people, row_count, staged_rows, known_rows, created_by, created_at)
        select gen_random_uuid(), id, 'Quentin.csv', 'published', '[{"name":"Former flatmate","userId":null}]', 1, 1, known, admin_id, now()
        from flats, generate_series(0, 1) known order by known returning id)
      insert into import_batches select id, 7, '2026-01-01', '2026-01-01',
        '[{"description":"Quentin’s café","isPayment":false},{"description":"Quentin paid","isPayment":true}]' from added`),
  });
  const [{ rows }] = await sql(
    'select rows from import_batches where start = 7',
  );
  expect(rows.map(({ description }) => description)).toEqual([
    digestOf('Quentin’s café'),
    '',
  ]);
  expect(JSON.stringify(await sql('select * from imports'))).not.toMatch(
    /Quentin|Former/,
  );
  const [, { id: importId }] = await importsOf(ana);
  expect(await ana.get(`${undoPath(ana, { importId })}/undo`)).toMatchObject({
    warnings: [{ code: 'undoUntracedOverlap' }],
  });
});
