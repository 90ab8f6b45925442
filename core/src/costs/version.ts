import type { BillEdit } from '../contract/bills.ts';
import type { Cost } from '../contract/costs.ts';
import type { ExpenseEdit } from '../contract/expenses.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { inputOf } from './cost.ts';
import { PLAIN_FIELDS } from './plain-fields.ts';

type Field = keyof ExpenseEdit | keyof BillEdit;

/** An expense or a bill. */
type Versioned = Omit<Cost, 'amountMinor'> & { amountMinor: number | null };

/** Two edits clash when they change the same one of these. */
const PARTS: Field[][] = [
  ['amountMinor', 'original'],
  ['payerId', 'payers'],
  [
    'splitMethod',
    'participants',
    'weightDecimals',
    'everyone',
    'byRoom',
    'byItems',
  ],
  ['items'],
  ['period', 'covers'],
  ['date', 'dueDay'],
  ['frequency', 'interval', 'weekdays', 'weeksOfMonth', 'dayOfMonth'],
  ['endDay'],
  ...PLAIN_FIELDS.map((name) => [name]),
];

/** FNV-1a over JSON with sorted keys, since the database does not keep their order. */
function fingerprintOf(values: unknown[]): string {
  const text = JSON.stringify(values, (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
      : value,
  );
  let hash = 0x811c9dc5;
  for (let place = 0; place < text.length; place += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(place), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

function fingerprintsOf(record: Versioned): string[] {
  const { amountMinor } = record;
  const input = inputOf({ ...record, amountMinor: 0 });
  const fields: Partial<Record<Field, unknown>> = {
    ...record,
    ...input,
    amountMinor,
  };
  // Nobody chose these people: they follow from the days or the items.
  if (input.byRoom || input.byItems) delete fields.participants;
  return PARTS.map((names) => fingerprintOf(names.map((name) => fields[name])));
}

/** Worked out from what a record says, part by part, so that no way of changing one can forget to raise it. */
export function versionOf(record: Versioned): string {
  return fingerprintsOf(record).join('.');
}

/** Refuses an edit that would overwrite a change made since `version`. Without a version, the edit wins. */
export function checkVersion(
  version: string | undefined,
  { before, after }: Record<'before' | 'after', Versioned>,
): void {
  if (version === undefined) return;
  const seen = version.split('.');
  const edited = fingerprintsOf(after);
  if (
    fingerprintsOf(before).some(
      (stored, place) => stored !== seen[place] && stored !== edited[place],
    )
  ) {
    throw new RuleError(
      'conflict',
      phrase(
        'editedMeanwhile',
        'Someone else changed this while you were editing it',
      ),
    );
  }
}
