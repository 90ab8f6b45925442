import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Entry } from '../contract/entries.ts';
import { sumOf } from '../sum.ts';
import { findLedgerMismatches } from './audit.ts';
import {
  applyTally,
  changeLedger,
  EMPTY_LEDGER,
  netOf,
} from './ledger-state.ts';
import { effectOn, statementLines } from './statement.ts';
import { debtsOf, tallyEntries, totalsOf, type Posting } from './tally.ts';
import {
  among,
  expense,
  JOIN_ORDER,
  ledgerOf,
  payment,
  SEEDED,
} from '../costs/testing/fixtures.ts';

const PEOPLE = [...'ABCDEF'];
const deleted = (entry: Posting) => ({
  ...entry,
  deletedAt: '2027-01-05T00:00:00Z',
});

const anyAmount = fc.oneof(
  fc.integer({ min: 1, max: 12 }),
  fc.integer({ min: 1, max: 100_000_000 }),
);
const anyEntry = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(...PEOPLE),
      anyAmount,
      fc.shuffledSubarray(PEOPLE, { minLength: 1 }),
      fc.constantFrom('equal' as const, 'shares' as const),
      fc.constantFrom('2026-12-31', '2027-01-01'),
    )
    .map(([payerId, amount, names, method, date]) =>
      expense(
        payerId,
        amount,
        names.map((userId, place) => ({ userId, weight: place + 1 })),
        method,
        date,
      ),
    ),
  fc
    .tuple(
      fc.shuffledSubarray(PEOPLE, { minLength: 2, maxLength: 2 }),
      anyAmount,
    )
    .map(([[fromId, toId], amount]) => payment(fromId!, toId!, amount)),
);

describe('nets', () => {
  it.each([
    ['A', 1000, { A: 666, B: -333, C: -333 }],
    ['B', 1000, { A: -334, B: 667, C: -333 }],
    ['A', 100, { A: 66, B: -33, C: -33 }],
  ])('after %s pays %i for three', (payerId, amount, nets) => {
    expect(ledgerOf([expense(payerId, amount, among('ABC'))]).nets).toEqual(
      nets,
    );
  });

  it('reverse when more than is owed is paid', () => {
    const ledger = ledgerOf([
      expense('A', 2000, among('B')),
      payment('B', 'A', 2500),
    ]);
    expect(ledger.nets).toEqual({ A: -500, B: 500 });
    expect(ledger.plan).toEqual([{ fromId: 'A', toId: 'B', amountMinor: 500 }]);
  });

  it('sum to zero and equal a recomputation after any mix of changes', () => {
    const step = fc.tuple(
      fc.constantFrom('add', 'add', 'edit', 'delete', 'payLine'),
      anyEntry,
      fc.nat(),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
        let ledger = EMPTY_LEDGER;
        const entries: Posting[] = [];
        for (const [action, entry, pick] of steps) {
          const place = pick % entries.length;
          const old = entries[place];
          const line = ledger.plan[pick % ledger.plan.length];
          if (old && (action === 'edit' || action === 'delete')) {
            entries[place] = action === 'edit' ? entry : deleted(old);
            ledger = changeLedger(
              ledger,
              { removed: [old], added: [entries[place]] },
              JOIN_ORDER,
            );
          } else {
            const added =
              line && action === 'payLine'
                ? payment(line.fromId, line.toId, 1 + (pick % line.amountMinor))
                : entry;
            entries.push(added);
            ledger = changeLedger(ledger, { added: [added] }, JOIN_ORDER);
          }
        }

        expect(
          findLedgerMismatches(ledger, tallyEntries({ added: entries })),
        ).toEqual([]);
        for (const userId of PEOPLE) {
          const net = sumOf(entries.map((entry) => effectOn(entry, userId)));
          expect(netOf(ledger, userId)).toBe(net);
          expect(
            net +
              sumOf(debtsOf(ledger, userId).map(({ owedMinor }) => owedMinor)),
          ).toBe(0);
        }
      }),
      SEEDED,
    );
  });

  it('take in and give back a batch that was tallied beforehand', () => {
    fc.assert(
      fc.property(fc.array(anyEntry), fc.array(anyEntry), (own, batch) => {
        const merged = applyTally(
          ledgerOf(own),
          tallyEntries({ added: batch }),
          JOIN_ORDER,
        );
        expect(
          findLedgerMismatches(
            merged,
            tallyEntries({ added: [...own, ...batch] }),
          ),
        ).toEqual([]);

        const undone = applyTally(
          merged,
          tallyEntries({ removed: batch }),
          JOIN_ORDER,
        );
        expect(
          findLedgerMismatches(undone, tallyEntries({ added: own })),
        ).toEqual([]);
        expect(undone.accounts.length).toBeLessThanOrEqual(
          ledgerOf(own).accounts.length,
        );
      }),
      SEEDED,
    );
  });
});

describe('the stored plan', () => {
  const entries = [
    expense('A', 700, among('D')),
    expense('B', 1100, among('EFG')),
    expense('C', 1303, among('DGHI')),
    expense('A', 59, among('EI')),
  ];

  it('keeps the other seven payments when one of eight is made', () => {
    const before = ledgerOf(entries);
    expect(before.plan).toHaveLength(8);
    before.plan.forEach(({ fromId, toId, amountMinor }, place) => {
      expect(
        ledgerOf([payment(fromId, toId, amountMinor)], before).plan,
      ).toEqual(before.plan.toSpliced(place, 1));
    });
  });

  it('stays put after a part payment, and is drawn afresh at the next other change', () => {
    const start = ledgerOf([
      expense('A', 500, among('C')),
      expense('B', 200, among('C')),
      expense('B', 400, among('D')),
    ]);
    const partPaid = ledgerOf([payment('C', 'A', 100)], start);
    expect(partPaid.plan).toHaveLength(3);
    expect(ledgerOf([expense('A', 1, among('A'))], partPaid).plan).toHaveLength(
      2,
    );
  });
});

describe('a statement', () => {
  const entries = [
    expense('A', 1000, among('ABC')),
    expense('B', 100, among('ABC')),
    deleted(expense('A', 9900, among('B'))),
    payment('C', 'A', 300),
    payment('A', 'B', 50),
  ];
  const ledger = ledgerOf(entries);

  it('totals what was paid, sent, shared and received, and the remainders carried', () => {
    expect(totalsOf(ledger, 'A')).toEqual({
      paidMinor: 1000,
      sentMinor: 50,
      sharesMinor: 368,
      receivedMinor: 300,
      remainderMinor: 2,
    });
    expect(ledger.months).toEqual({ '2027-01': 1100 });
  });

  it('runs back from the net, with deleted entries counting for nothing', () => {
    const lines = statementLines(
      entries.toReversed() as Entry[],
      'A',
      netOf(ledger, 'A'),
    );
    expect(
      lines.map(({ changeMinor, balanceMinor }) => [changeMinor, balanceMinor]),
    ).toEqual([
      [50, 382],
      [-300, 332],
      [0, 632],
      [-34, 632],
      [666, 666],
    ]);
  });
});

describe('the audit', () => {
  const entries = [expense('A', 1000, among('AB'))];
  const records = tallyEntries({ added: entries });

  it('reports a wrong net, a sum that is not zero and a plan that does not clear', () => {
    expect(
      findLedgerMismatches(
        { ...ledgerOf(entries), nets: { A: 501, B: -500 } },
        records,
      ),
    ).toEqual([
      'The net of A is stored as 501, but the records give 500',
      'The nets sum to 1, not to zero',
      'The plan leaves A at 1',
    ]);
  });

  it('reports totals that drifted while the nets did not', () => {
    expect(
      findLedgerMismatches(ledgerOf([expense('A', 500, among('B'))]), records),
    ).toContain('For A, paidMinor is stored as 500, but the records give 1000');
  });
});
