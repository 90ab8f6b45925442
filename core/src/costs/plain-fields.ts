import type { PlainCost, PlainCostInput } from '../contract/costs.ts';
import { categoryName } from '../history/categories.ts';
import { msg } from '../language/index.ts';

/** The label and the spelling of each field that a cost keeps as it was sent. Whatever lists them reads this. */
export const PLAIN_FIELD_WORDS: {
  [Name in keyof PlainCost]-?: [
    label: string,
    spell: (value: NonNullable<PlainCost[Name]>) => string,
  ];
} = {
  description: [msg('Description'), String],
  category: [msg('Category'), categoryName],
  note: [msg('Note'), String],
};

export const PLAIN_FIELDS = Object.keys(
  PLAIN_FIELD_WORDS,
) as (keyof PlainCost)[];

/** As they are stored: without those that are blank. */
export function plainFieldsOf(source: PlainCostInput): PlainCost {
  return Object.fromEntries(
    Object.entries(plainRequestOf(source)).filter(
      ([, value]) => value !== null,
    ),
  ) as PlainCost;
}

/** As they are sent: null clears one. */
export function plainRequestOf(source: PlainCostInput): PlainCostInput {
  return Object.fromEntries(
    PLAIN_FIELDS.map((name) => [
      name,
      source[name] === '' ? null : (source[name] ?? null),
    ]),
  ) as PlainCostInput;
}
