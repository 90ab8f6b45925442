import { dequal } from 'dequal/lite';
import type { Schedule } from '../calendar/schedule.ts';
import { describeSchedule, listInWords } from '../calendar/wording.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { CostItem, PlainCost } from '../contract/costs.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { msg, t } from '../language/index.ts';
import { withoutEach } from '../rebase-edit.ts';
import {
  describeCover,
  describeMethod,
  describePeriod,
  describeWeight,
  type CostWords,
} from './cost-words.ts';
import { PLAIN_FIELD_WORDS, PLAIN_FIELDS } from './plain-fields.ts';

/** One side of an edit of an expense or a bill. */
export type CostFacts = Partial<
  Omit<ExpenseContent, 'amountMinor' | 'kind'> &
    Pick<RecurringBill, 'amountMinor' | 'covers' | 'dueDay' | 'endDay'> & {
      kind: string;
      /** 1.1 recorded it in words. */
      schedule: Schedule | string;
      /** A bill's payers, as 1.1 recorded them. */
      payerIds: string[];
    }
>;
export type CostChange = Record<'before' | 'after', CostFacts>;

type Spell = (facts: CostFacts, words: CostWords) => string | null | undefined;

function spellPayers(
  { payerId, payers, payerIds = payerId ? [payerId] : [] }: CostFacts,
  { name, money }: CostWords,
): string {
  return listInWords(
    payers?.map(
      ({ userId, paidMinor }) => `${name(userId)} ${money(paidMinor)}`,
    ) ?? payerIds.map(name),
  );
}

/** Every field that is not plain. Null is one that never changes, or that another line tells of. */
const FIELD_WORDS: Record<
  Exclude<keyof CostFacts, keyof PlainCost>,
  [label: string, spell: Spell] | null
> = {
  amountMinor: [
    msg('Amount'),
    ({ amountMinor }, { money }) =>
      amountMinor ? money(amountMinor) : t('asked each time'),
  ],
  original: [
    msg('Original|the amount in another currency'),
    ({ original }, words) =>
      original && (words.original?.(original) ?? original.currency),
  ],
  payerId: [
    msg('Paid by'),
    (facts, words) =>
      facts.kind === 'refund' ? null : spellPayers(facts, words),
  ],
  payers: [
    msg('Received by'),
    (facts, words) =>
      facts.kind === 'refund' ? spellPayers(facts, words) : null,
  ],
  date: [msg('Date'), ({ date }, { day }) => date && day(date)],
  period: [
    msg('Period'),
    ({ period }, words) => period && describePeriod(period, words),
  ],
  covers: [
    msg('Covers|the days that a bill is for'),
    ({ covers }) => covers && describeCover(covers),
  ],
  schedule: [
    msg('Repeats'),
    ({ schedule }) =>
      typeof schedule === 'object' ? describeSchedule(schedule) : schedule,
  ],
  dueDay: [msg('Next due'), ({ dueDay }, { day }) => dueDay && day(dueDay)],
  endDay: [
    msg('Ends'),
    ({ endDay }, { day }) => (endDay ? day(endDay) : t('never')),
  ],
  splitMethod: [
    msg('Split|how a cost is divided'),
    ({ splitMethod, byRoom, byItems }) =>
      splitMethod && describeMethod({ splitMethod, byRoom, byItems }),
  ],
  everyone: [
    msg('Follows moves in and out'),
    // An expense of one day has no moves to follow.
    ({ everyone, date, period }) =>
      everyone && (period || !date) ? t('yes') : t('no'),
  ],
  kind: null,
  potId: null,
  refundOf: null,
  evensCents: null,
  payerIds: null,
  byRoom: null,
  byItems: null,
  rooms: null,
  sharedAs: null,
  items: null,
  participants: null,
  weightDecimals: null,
  shares: null,
};

function spellShare(userId: string): Spell {
  return ({ shares = [], weightDecimals, byItems, refundOf }, words) => {
    const share = shares.find((known) => known.userId === userId);
    if (!share) return t('not included');
    const weight =
      share.weight &&
      !byItems &&
      !refundOf &&
      describeWeight(share.weight, weightDecimals, words);
    // A bill's shares have no amounts while those depend on the day.
    if (shares.every(({ shareMinor }) => shareMinor === 0)) {
      return weight || t('included');
    }
    const amount = words.money(share.shareMinor);
    return weight ? `${amount} (${weight})` : amount;
  };
}

function describeItem(item: CostItem, { name, money }: CostWords): string {
  return t('{item} for {people}|Wine €8.50 for Ana and Ben', {
    item: [item.description, money(item.amountMinor)].filter(Boolean).join(' '),
    people: listInWords(item.userIds.map(name)),
  });
}

/** What an edit of an expense or a bill changed, from what to what, down to each person's share. */
export function describeChanges(
  { before, after }: CostChange,
  words: CostWords,
): string[] {
  const sides = [before, after];
  const change = (label: string, spell: Spell): string[] => {
    const spelt = (facts: CostFacts): string =>
      spell(facts, words) ?? t('none|a field with no value');
    return spelt(before) === spelt(after)
      ? []
      : [
          t('{label}: {before} → {after}', {
            label,
            before: spelt(before),
            after: spelt(after),
          }),
        ];
  };
  const [itemsBefore = [], itemsAfter = []] = sides.map(({ items }) =>
    items?.map((item) => describeItem(item, words)),
  );
  const sharerIds = sides.flatMap(({ shares = [] }) =>
    shares.map(({ userId }) => userId),
  );

  return [
    ...PLAIN_FIELDS.map((name) => {
      const [label, spell] = PLAIN_FIELD_WORDS[name];
      return change(t(label), (facts) =>
        facts[name] === undefined ? null : spell(facts[name] as never),
      );
    }),
    ...Object.values(FIELD_WORDS).map((field) =>
      field ? change(t(field[0]), field[1]) : [],
    ),
    withoutEach(itemsBefore, itemsAfter).map((item) =>
      t('Item removed: {item}', { item }),
    ),
    withoutEach(itemsAfter, itemsBefore).map((item) =>
      t('Item added: {item}', { item }),
    ),
    ...[...new Set(sharerIds)].map((userId) =>
      change(
        t('{name}’s share', { name: words.name(userId) }),
        spellShare(userId),
      ),
    ),
  ].flat();
}

/** An edit for the activity: without the days, and without the items and the note that both sides have. */
export function briefChange({ before, after }: CostChange): CostChange {
  const briefly = (
    { participants, rooms, sharedAs, items, note, ...facts }: CostFacts,
    other: CostFacts,
  ): CostFacts => ({
    ...facts,
    note: note === other.note ? undefined : note,
    items: items?.filter(
      (item) => !other.items?.some((known) => dequal(known, item)),
    ),
  });
  return { before: briefly(before, after), after: briefly(after, before) };
}
