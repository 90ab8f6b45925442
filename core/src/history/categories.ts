import { remember } from '../calendar/remember.ts';
import type { Language } from '../language/languages.ts';
import {
  currentLanguage,
  inLanguage,
  msg,
  t,
  withoutHint,
} from '../language/translate.ts';
import { searchFormOf } from './search-form.ts';

export const CATEGORIES = [
  'groceries',
  'eatingOut',
  'household',
  'rent',
  'utilities',
  'internet',
  'furniture',
  'repairs',
  'transport',
  'leisure',
  'fees',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

const LABELS: Record<Category, string> = {
  groceries: msg('Groceries'),
  eatingOut: msg('Eating out'),
  household: msg('Household|cleaning things and other supplies'),
  rent: msg('Rent'),
  utilities: msg('Utilities|gas, electricity and water'),
  internet: msg('Internet and TV'),
  furniture: msg('Furniture'),
  repairs: msg('Repairs'),
  transport: msg('Transport'),
  leisure: msg('Leisure'),
  fees: msg('Tax and insurance'),
  other: msg('Other|a category of expenses'),
};

// prettier-ignore
const CLUES: Partial<Record<Category, string>> = {
  groceries: msg('grocery, supermarket, weekly shop, big shop, shopping, food, milk, bread, eggs, butter, cheese, fruit, veg, vegetables, rice, pasta, olive oil, coffee, tea, aldi, lidl, tesco, sainsburys, asda, waitrose|words that suggest Groceries; list your own'),
  eatingOut: msg('restaurant, takeaway, takeout, pizza, curry, sushi, burgers, kebab, dinner, dining, lunch, brunch, cafe, pub, bar, beer, wine, liquor, drinks, uber eats|words that suggest Eating out; list your own'),
  household: msg('cleaning, cleaner, toilet paper, toilet roll, loo roll, kitchen roll, bin bags, soap, detergent, washing up, dishwasher tablets, laundry, sponges, bulb, bulbs, batteries|words that suggest Household; list your own'),
  rent: msg('mortgage, landlord|words that suggest Rent; list your own'),
  utilities: msg('electricity, electric, energy, power bill, gas, heat, heating, water, trash, waste|words that suggest Utilities; list your own'),
  internet: msg('internet, broadband, wifi, router, phone, tv licence, netflix, spotify, streaming|words that suggest Internet and TV; list your own'),
  furniture: msg('sofa, table, coffee table, dining table, chair, chairs, shelf, shelves, lamp, rug, curtains, kettle, toaster, microwave, vacuum, electronics, ikea|words that suggest Furniture; list your own'),
  repairs: msg('repair, maintenance, plumber, electrician, locksmith, boiler, paint, tools|words that suggest Repairs; list your own'),
  transport: msg('transportation, taxi, uber, bus, train, plane, flights, petrol, fuel, gas fuel, parking, car, van, bike, bicycle|words that suggest Transport; list your own'),
  leisure: msg('entertainment, cinema, movie, movies, concert, music, game, games, sports, party, birthday, gift, gifts, hotel|words that suggest Leisure; list your own'),
  fees: msg('tax, taxes, insurance|words that suggest Tax and insurance; list your own'),
};

export function categoryName(category: Category = 'other'): string {
  return t(LABELS[category]);
}

/** Between spaces, so that only whole words match. */
function spaced(text: string): string {
  return ` ${searchFormOf(text)
    .replace(/[\s\d,;:!?/&+()]+/g, ' ')
    .trim()} `;
}

// The longest first, so that a "coffee table" is no grocery.
const cluesIn = remember((language: Language) =>
  CATEGORIES.flatMap((category) => {
    const clues = CLUES[category];
    if (clues === undefined) return [];
    return [LABELS[category], clues]
      .flatMap((text) => [
        inLanguage(language, () => t(text)),
        withoutHint(text),
      ])
      .flatMap((list) => list.split(','))
      .map((clue) => ({ category, clue: spaced(clue) }));
  }).sort((a, b) => b.clue.length - a.clue.length),
);

/** By the words of the reader's language, and by the English ones. */
export function categorySuggestedBy(text: string): Category | undefined {
  const words = spaced(text) + spaced(text.replaceAll('-', ' '));
  return cluesIn(currentLanguage()).find(({ clue }) => words.includes(clue))
    ?.category;
}

interface Described {
  description?: string;
  category?: Category;
  deletedAt: string | null;
}

/** What the flat last chose for this description. The latest entry comes first. */
export function categoryChosenFor(
  description: string,
  entries: Described[],
): Category | undefined {
  const wanted = searchFormOf(description);
  return entries.find(
    (entry) =>
      entry.category &&
      !entry.deletedAt &&
      searchFormOf(entry.description ?? '') === wanted,
  )?.category;
}
