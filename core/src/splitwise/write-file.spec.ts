import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { textField } from '../contract/fields.ts';
import { costFrom } from '../costs/cost-from.ts';
import { netsOf, tallyEntries } from '../ledger/tally.ts';
import {
  among,
  booksOf,
  EUR,
  expense,
  JOIN_ORDER,
  JPY,
  KWD,
  payment,
  SEEDED,
} from '../costs/testing/fixtures.ts';
import { KnownRows } from './known-rows.ts';
import { suggestMatches } from './matching.ts';
import { contentOfRow } from './rows.ts';
import { read } from './testing/files.ts';
import { SplitwiseWriter } from './write-file.ts';

const peopleNamed = (names) =>
  names.map((displayName, place) => ({
    userId: JOIN_ORDER[place],
    displayName,
    status: 'active',
  }));

function write(people, entries, format = EUR) {
  const writer = new SplitwiseWriter(people, format);
  return (
    writer.heading() + writer.entries(entries) + writer.totals('2027-01-05')
  );
}

const AWKWARD = [
  'Former flatmate',
  'Sam',
  'sam',
  'Sam (2)',
  'Date',
  'Total balance',
  '=1+1',
  "'=x",
  '-5',
  '@a',
  'a;=b',
  '"',
  'a,"b"',
  'a  b',
  '12',
  'e\u0301',
];
const textOf = (maxLength) =>
  fc
    .oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...`=+-@;,"' a`) }),
    )
    .map(
      (text) => textField('Text', maxLength).safeParse(text).data ?? 'Plain',
    );

const ledgers = fc
  .array(textOf(40), { minLength: 2, maxLength: 14 })
  .chain((names) => {
    const ids = JOIN_ORDER.slice(0, names.length);
    const amount = fc.oneof(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.integer({ min: 1, max: 9 }).map((whole) => whole * 1000),
    );
    const entry = fc.oneof(
      fc
        .record({
          kind: fc.constantFrom('expense' as const, 'refund' as const),
          description: textOf(120),
          amountMinor: amount,
          payerIds: fc.subarray(ids, { minLength: 1, maxLength: 2 }),
          sharerIds: fc.subarray(ids, { minLength: 1 }),
          itemIds: fc.subarray(ids),
          count: fc.constantFrom(undefined, 'lived' as const, 'home' as const),
        })
        .map(({ kind, payerIds, sharerIds, itemIds, count, ...cost }) => {
          const part = Math.floor(cost.amountMinor / 3);
          const paid =
            part > 0 && payerIds.length > 1
              ? [part, cost.amountMinor - part]
              : [cost.amountMinor];
          const input = {
            ...cost,
            payers: paid.map((paidMinor, place) => ({
              userId: payerIds[place],
              paidMinor,
            })),
            splitMethod: 'equal' as const,
            participants: among(sharerIds.join('')),
            items:
              part > 0 && itemIds.length > 0
                ? [{ amountMinor: part, userIds: itemIds }]
                : [],
            period: count && { from: '2026-12-01', to: '2026-12-31', count },
          };
          const books = booksOf(ids.join(''), '', {
            A: { stays: [{ from: '2026-12-20', to: null }] },
            B: { absences: [{ from: '2026-12-03', to: '2026-12-09' }] },
          });
          return { kind, date: '2027-01-04', ...costFrom(input, books) };
        }),
      fc
        .tuple(fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 }), amount)
        .map(([[from, to], amountMinor]) => payment(from, to, amountMinor)),
    );
    return fc.record({
      people: fc.constant(peopleNamed(names)),
      entries: fc.array(entry, { maxLength: 12 }),
      format: fc.constantFrom(EUR, JPY, KWD),
    });
  });

describe('the export', () => {
  it("has Splitwise's layout", () => {
    const entries = [
      { ...expense('A', 1000, among('ABC')), description: 'Milk, eggs' },
      payment('B', 'A', 333),
    ];
    expect(
      write(peopleNamed(['Ana', 'Sam', 'Sam']), entries).split('\r\n'),
    ).toEqual([
      '\ufeffDate,Description,Category,Cost,Currency,Ana,Sam,Sam (2)',
      '',
      '2027-01-04,"Milk, eggs",General,10.00,EUR,6.66,-3.33,-3.33',
      '2027-01-04,Sam paid Ana,Payment,3.33,EUR,-3.33,3.33,0.00',
      '',
      '2027-01-05,Total balance,,,EUR,3.33,0.00,-3.33',
      '',
    ]);
  });

  it('gives the same nets when imported into an empty flat', async () => {
    await fc.assert(
      fc.asyncProperty(ledgers, async ({ people, entries, format }) => {
        const file = await read(write(people, entries, format), { format });
        const userIds = people.map(({ userId }) => userId);
        const added = file.rows.flatMap(
          (row) => contentOfRow(row, userIds) ?? [],
        );
        expect(file).toMatchObject({ problems: [], totals: 'agree' });
        expect(netsOf(tallyEntries({ added }))).toEqual(
          netsOf(tallyEntries({ added: entries })),
        );
      }),
      SEEDED,
    );
  });

  it('adds nothing to the flat that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(ledgers, async ({ people, entries, format }) => {
        const { rows, names } = await read(write(people, entries, format), {
          format,
        });
        const matches = suggestMatches(names, people, []);
        const known = new KnownRows(
          names.map((name, column) => ({ name, userId: matches[column] })),
          (key) => key,
        );
        for (const row of rows) known.lookFor(row);
        known.addEntries(
          entries,
          people.map(({ userId }) => userId),
        );
        expect(known.sift().newRows).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('has no cell that a spreadsheet would run, whichever separator it expects', () => {
    fc.assert(
      fc.property(
        ledgers,
        fc.constantFrom(',', ';'),
        ({ people, entries }, delimiter) => {
          const cells = Papa.parse<string[]>(write(people, entries), {
            delimiter,
          }).data.flat();
          expect(
            cells.filter(
              (cell) => /^\s*[=+\-@]/.test(cell) && !/^-\d+\.\d\d$/.test(cell),
            ),
          ).toEqual([]);
        },
      ),
      SEEDED,
    );
  });

  it.each(['=SUM(A1)', "'=x", '-5 off', 'a; @b', "'plain'"])(
    'gives back the text %s',
    async (description) => {
      const file = await read(
        write(peopleNamed([description, 'Ben']), [
          { ...expense('A', 100, among('B')), description },
        ]),
      );
      expect([file.names[0], file.rows[0].description]).toEqual([
        description,
        description,
      ]);
    },
  );
});
