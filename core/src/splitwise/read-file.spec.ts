import { describe, expect, it } from 'vitest';
import { JPY, KWD } from '../costs/testing/fixtures.ts';
import { fileOf, HEADING, read } from './testing/files.ts';

const TABLE = [
  HEADING.split(','),
  [
    '2026-01-03',
    'Rent',
    'Rent',
    '1450.00',
    'EUR',
    '966.66',
    '-483.33',
    '-483.33',
  ],
  [
    '2026-01-17',
    'Café, bread',
    'Groceries',
    '12.50',
    'EUR',
    '-6.25',
    '6.25',
    '0.00',
  ],
  [
    '2026-03-04',
    'Cleo paid Ana',
    'Payment',
    '400.00',
    'EUR',
    '-400.00',
    '0.00',
    '400.00',
  ],
  [
    '2026-03-05',
    'Total balance',
    ' ',
    ' ',
    'EUR',
    '560.41',
    '-477.08',
    '-83.33',
  ],
];
const save = (table, delimiter = ',') =>
  table
    .map((cells) =>
      cells
        .map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell))
        .join(delimiter),
    )
    .join('\n');
const respell = (pattern, spell) =>
  TABLE.map((cells) => cells.map((cell) => cell.replace(pattern, spell)));
const amounts = (spell) =>
  respell(/^-?\d+\.\d\d$/, (cell) => spell(Number(cell)));
const dates = (spell) => respell(/^20(\d\d)-(\d\d)-(\d\d)$/, spell);
const longDates = (locale, dateStyle) =>
  dates((cell) =>
    new Date(cell).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' }),
  );
const money = (locale, options = {}) =>
  amounts((amount) =>
    amount.toLocaleString(locale, {
      style: 'currency',
      currency: 'EUR',
      ...options,
    }),
  );
const CLEAN = save(TABLE);

describe('reading a Splitwise file', () => {
  it('gives each row exactly, and checks the totals', async () => {
    expect(await read(CLEAN)).toEqual({
      names: ['Ana', 'Ben', 'Cleo'],
      nets: [56041, -47708, -8333],
      rows: [
        {
          date: '2026-01-03',
          description: 'Rent',
          category: 'rent',
          isPayment: false,
          costMinor: 145000,
          cells: [96666, -48333, -48333],
        },
        {
          date: '2026-01-17',
          description: 'Café, bread',
          isPayment: false,
          costMinor: 1250,
          cells: [-625, 625, 0],
          category: 'groceries',
        },
        {
          date: '2026-03-04',
          description: 'Cleo paid Ana',
          isPayment: true,
          costMinor: 40000,
          cells: [-40000, 0, 40000],
        },
      ],
      rowsWithoutEffect: 0,
      problems: [],
      totals: 'agree',
    });
  });

  it.each(
    Object.entries({
      'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'empty and comma-only rows': CLEAN.replaceAll('\n', '\n\n,,,,,,,\n'),
      'a title': `Note: "Elm St" costs, 2026\n\n${CLEAN}`,
      'a separator hint': `sep=;\n${save(TABLE, ';')}`,
      tabs: save(TABLE, '\t'),
      'semicolons and decimal commas': save(
        amounts((amount) => String(amount).replace('.', ',')),
        ';',
      ),
      'German money': save(money('de'), ';'),
      'French money': save(money('fr')),
      'Dutch money': save(money('nl')),
      'Swedish money': save(money('sv')),
      'English money': save(money('en')),
      'accounting brackets': save(money('en', { currencySign: 'accounting' })),
      'empty cells for zero': save(respell(/^0\.00$/, '')),
      'dashes for zero': save(respell(/^0\.00$/, ' - ')),
      'day first': save(dates('$3/$2/20$1')),
      'month first, short year': save(dates('$2/$3/$1')),
      'dotted dates': save(dates('$3.$2.$1')),
      'a time of day': save(dates('20$1-$2-$3T23:30:00-08:00')),
      'English month names': save(longDates('en-US', 'medium')),
      'German month names': save(longDates('de', 'full')),
      'Spanish month names': save(longDates('es', 'full')),
      'spreadsheet day numbers': save(
        dates((cell) => String(Date.parse(cell) / 86_400_000 + 25_569)),
      ),
      'headings in another language': CLEAN.replace(
        /^.*Currency/,
        'Päivä,Kuvaus,Luokka,Hinta,Valuutta',
      ),
      'moved columns': save(
        TABLE.map(([date, text, category, ...rest]) => [
          category,
          ...rest,
          text,
          date,
        ]),
      ),
      'empty columns around it': save(TABLE.map((cells) => ['', ...cells, ''])),
      'a column of notes': save(
        TABLE.map((cells, row) => [
          ...cells,
          ['Notes', 'checked', 'bill 7'][row] ?? '',
        ]),
      ),
      'the headings repeated': CLEAN.replace(
        '\n2026-03-04',
        `\n${HEADING}\n2026-03-04`,
      ),
      'decomposed accents': CLEAN.normalize('NFD'),
    }),
  )('reads the same with %s', async (_, content) => {
    expect(await read(content)).toEqual(await read(CLEAN));
  });

  it('reads every row of a long file once, pausing on the way', async () => {
    const lines = Array.from(
      { length: 5_000 },
      (_, row) => `2026-01-03,"Row ""${row}"",\nend",General,2,EUR,1,-1,0`,
    );
    let pauses = 0;
    const file = await read(fileOf(...lines, 'x'), {
      pause: async () => void (pauses += 1),
    });
    expect(file.rows.map(({ description }) => description)).toEqual(
      lines.map((_, row) => `Row "${row}", end`),
    );
    expect(file.problems).toMatchObject([{ row: 5_002, description: 'x' }]);
    expect(pauses).toBeGreaterThan(5);
  });

  it.each([
    [
      '2026-01-03,Taxi,General,9.00,USD,6.00,-3.00,-3.00',
      'It is in USD, and this flat counts in EUR',
    ],
    [
      '2026-01-03,Taxi,General,0.00,EUR,6.00,-3.00,-3.00',
      'It moves €6.00 between people but costs €0.00',
    ],
    [
      '2026-01-03,Taxi,General,9.00,EUR,6.00,-3.00,-3.01',
      'Its amounts add up to −€0.01, not to zero',
    ],
    [
      '2026-01-03,Taxi,General,-5.00,EUR,-6.00,3.00,3.00',
      'It moves €6.00 between people but costs €5.00',
    ],
    [
      '2026-01-03,Taxi,General,9.00,EUR,6.00,-3.00,#REF!',
      '“#REF!” is not an amount',
    ],
    [
      '2026-01-03,Taxi,General,9.00,EUR,6.00,-3.00,--3.00',
      '“--3.00” is not an amount',
    ],
    [
      '2026-01-03,Taxi,General,9.00,EUR,6.0001,-3.00,-3.00',
      'at most 2 decimals',
    ],
    [
      '2026-01-03,Taxi,General,1000000.01,EUR,6.00,-3.00,-3.00',
      'limit of €1,000,000.00',
    ],
    ['2026-01-03,Taxi,General,9.00,EUR', 'It does not say who paid'],
    [
      '2026-02-30,Taxi,General,9.00,EUR,6.00,-3.00,-3.00',
      '“2026-02-30” is not a date',
    ],
    ['3-Jan,Taxi,General,9.00,EUR,6.00,-3.00,-3.00', '“3-Jan” is not a date'],
    [
      '2026-01-03,Taxi, home,General,9.00,EUR,6.00,-3.00,-3.00',
      '“9.00” is not a currency code',
    ],
  ])('leaves out %s', async (line, cause) => {
    const file = await read(
      fileOf('2026-01-01,Tea,General,2.00,EUR,1.00,-1.00,0.00', '', line),
    );
    expect(file.nets).toEqual([100, -100, 0]);
    expect(file.problems).toMatchObject([
      { row: 4, description: 'Taxi', message: expect.stringContaining(cause) },
    ]);
  });

  it('counts a row that moves no balance, without calling it a problem', async () => {
    const file = await read(
      fileOf('2026-01-03,Own lunch,General,9.00,EUR,0.00,0.00,-0.00'),
    );
    expect(file).toMatchObject({
      rows: [],
      rowsWithoutEffect: 1,
      problems: [],
      totals: 'absent',
    });
  });

  it('trusts the rows over totals that differ, and says so', async () => {
    const file = await read(
      CLEAN.replace('560.41,-477.08', '2000000.00,-477.08'),
    );
    expect(file).toMatchObject({
      nets: [56041, -47708, -8333],
      totals: 'differ',
    });
    expect(file.problems).toMatchObject([
      {
        kind: 'totals',
        row: 5,
        message: expect.stringContaining('+€2,000,000.00 for Ana'),
      },
    ]);
  });

  it('takes yen written with two decimals, and rounds none unasked', async () => {
    const file = await read(
      fileOf(
        '2026-01-03,Ramen,General,1000.00,JPY,666.00,-333.00,-333.00',
        '2026-01-04,Tea,General,100.00,JPY,66.66,-33.33,-33.33',
      ),
      { format: JPY },
    );
    expect(file.nets).toEqual([666, -333, -333]);
    expect(file.problems).toMatchObject([
      { row: 3, message: expect.stringContaining('JPY has no decimals') },
    ]);
  });
});

describe('parts of a yen', () => {
  it('are rounded when asked, and the totals are checked before rounding', async () => {
    const file = await read(
      fileOf(
        '2026-01-03,Ramen,General,1000.00,JPY,666.67,-333.34,-333.33',
        '2026-01-04,Ben paid Ana,Payment,333.34,JPY,-333.34,333.34,0.00',
        '2026-01-05,Rent,Rent,"90,000,000",JPY,0,"-30,000,000","30,000,000"',
        '2026-01-06,Total balance,,,JPY,333.33,-30000000.00,29999666.67',
      ),
      { format: JPY, fractions: 'round' },
    );
    expect(file).toMatchObject({ problems: [], totals: 'agree' });
    expect(
      file.rows.map(({ costMinor, cells }) => [costMinor, ...cells]),
    ).toEqual([
      [1000, 667, -334, -333],
      [333, -333, 333, 0],
      [90_000_000, 0, -30_000_000, 30_000_000],
    ]);
  });
});

describe('a file that can be read in two ways', () => {
  const onDates = (...cells) =>
    fileOf(...cells.map((cell) => `${cell},Tea,General,2,EUR,1,-1,0`));
  const daysOf = async (content, options = {}) =>
    (await read(content, options)).rows.map(({ date }) => date);

  it.each([
    [
      ['05/05/2026', '03/04/2026'],
      'Row 3: the date “03/04/2026” could be 2026-04-03 or 2026-03-04',
    ],
    [
      ['26-01-15'],
      'Row 2: the date “26-01-15” could be 2015-01-26 or 2026-01-15',
    ],
    [
      ['13/04/2026', '04/14/2026'],
      'Row 3: the date “04/14/2026” has its day and month in another order',
    ],
  ])('asks about the dates %s', async (cells, message) => {
    await expect(read(onDates(...cells))).rejects.toMatchObject({
      message: expect.stringContaining(message),
      details: { field: 'dateOrder' },
    });
  });

  it('takes the order from the option, or from any row that settles it', async () => {
    expect(await daysOf(onDates('03/04/2026'), { dateOrder: 'mdy' })).toEqual([
      '2026-03-04',
    ]);
    expect(await daysOf(onDates('26-01-15'), { dateOrder: 'ymd' })).toEqual([
      '2026-01-15',
    ]);
    expect(await daysOf(onDates('03/04/2026', '13/04/2026'))).toEqual([
      '2026-04-03',
      '2026-04-13',
    ]);
  });

  it('asks whether 3.000 is three thousand, unless the file or the currency tells', async () => {
    const rent = (currency) =>
      `2026-01-03,Rent,Rent,3.000,${currency},2.000,-1.000,-1.000`;
    const netOfAna = async (content, options = {}) =>
      (await read(content, options)).nets[0];
    await expect(read(fileOf(rent('EUR')))).rejects.toMatchObject({
      message: expect.stringContaining(
        'Row 2: in “3.000” the point could mark thousands or decimals',
      ),
      details: { field: 'decimalMark' },
    });
    expect(await netOfAna(fileOf(rent('EUR')), { decimalMark: 'comma' })).toBe(
      200_000,
    );
    expect(await netOfAna(fileOf(rent('EUR')), { decimalMark: 'point' })).toBe(
      200,
    );
    expect(
      await netOfAna(
        fileOf(rent('EUR'), '2026-01-04,Tea,General,"1,50",EUR,0,1,-1'),
      ),
    ).toBe(200_000);
    expect(await netOfAna(fileOf(rent('KWD')), { format: KWD })).toBe(2_000);
    expect(await netOfAna(fileOf(rent('JPY')), { format: JPY })).toBe(2_000);
  });
});

describe('a file that is refused', () => {
  const tea = '2026-01-03,Tea,General,2,EUR,1,-1,0';
  const names = Array.from({ length: 98 }, (_, place) => `P${place}`);

  it.each([
    ['nothing in it', ' \n', 'invalid', 'This file is empty'],
    [
      'other columns',
      'Date,Payee,Amount\n2026-01-03,Shop,4.00',
      'invalid',
      'not a Splitwise export',
    ],
    ['no headings', `${tea}\n${tea}`, 'invalid', 'not a Splitwise export'],
    ['another encoding', Buffer.from(CLEAN, 'latin1'), 'invalid', 'CSV UTF-8'],
    [
      'an open quote',
      fileOf(tea, '2026-01-03,"Tea,General', tea),
      'invalid',
      'Row 3 has a quotation mark',
    ],
    [
      'an endless row',
      fileOf(tea, 'x'.repeat(200_000), tea),
      'invalid',
      'Row 3',
    ],
    [
      'a second table',
      fileOf(tea, HEADING.replace('Ana,Ben', 'Ben,Ana'), tea),
      'invalid',
      'Row 3 starts a second table',
    ],
    [
      'too many people',
      `${HEADING},${names}\n${tea}`,
      'tooLarge',
      'at most 100 people',
    ],
    [
      'too many rows',
      fileOf(Array(50_001).fill(tea).join('\n')),
      'tooLarge',
      'at most 50,000 rows',
    ],
    ...['Cost,Original cost,Original currency,Conversion rate', 'Cost'].map(
      (amounts) => [
        `Spliit’s headings, with ${amounts}`,
        `Date,Description,Category,Currency,${amounts},Is Reimbursement,Split mode,Ana,Ben\n2026-01-03,Tea,General,EUR,2.00`,
        'invalid',
        'Spliit’s format',
      ],
    ),
  ])('has %s', async (_, content, kind, message) => {
    await expect(read(content)).rejects.toMatchObject({
      kind,
      message: expect.stringContaining(message),
    });
  });
});
