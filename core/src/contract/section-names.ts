/** Apart from the schemas, which the app does not load at launch. */
export const SECTION_NAMES = [
  'flat',
  'members',
  'chores',
  'ledger',
  'bills',
  'pots',
  'shopping',
  'earlierItems',
  'clearedPurchases',
  'polls',
  'reminders',
  'notices',
] as const;
export type SectionName = (typeof SECTION_NAMES)[number];
