import type { Day } from '../calendar/day.ts';
import { changedFields } from '../changed-fields.ts';
import { t } from '../language/translate.ts';

/** How the reader's phone spells people, amounts and days. */
export interface ActivityWords {
  name: (userId: string) => string;
  money: (amountMinor: number) => string;
  day: (day: Day) => string;
}

export interface ActivitySentence {
  text: string;
  details?: string[];
}

/** A sentence for each kind in `Events`, which maps kinds to what they record: ids, never names. */
export type Sentences<Events> = {
  [Kind in keyof Events]: (
    event: Events[Kind],
    words: ActivityWords & { actorId: string | null; actor: string },
  ) => ActivitySentence;
};

/** The fields that an edit changed. */
export interface Edited<Fields> {
  before: Partial<Fields>;
  after: Partial<Fields>;
}

/** A field's label, which is a `msg`, and how to spell its value. */
export type FieldWords<Fields> = {
  [Name in keyof Fields]?: [
    label: string,
    spell: (value: Fields[Name]) => string,
  ];
};

export function editBetween<Fields extends object>(
  before: Fields,
  after: Fields,
): Edited<Fields> {
  return {
    before: changedFields(after, before),
    after: changedFields(before, after),
  };
}

/** "XP: 10 → 20", for each changed field that has words. */
export function describeEdit<Fields>(
  { before, after }: Edited<Fields>,
  fields: FieldWords<Fields>,
): string[] {
  return (Object.keys(after) as (keyof Fields)[]).flatMap((name) => {
    const words = fields[name];
    if (!words) return [];
    const [label, spell] = words;
    const spelt = (value: Partial<Fields>[typeof name]): string =>
      value === undefined
        ? t('none|a field with no value')
        : spell(value as Fields[typeof name]);
    return [
      t('{label}: {before} → {after}', {
        label: t(label),
        before: spelt(before[name]),
        after: spelt(after[name]),
      }),
    ];
  });
}
