import { categorySuggestedBy, type Category } from '../history/categories.ts';
import { LANGUAGES } from '../language/languages.ts';
import { inLanguage } from '../language/translate.ts';

/** Splitwise's nearest, each of which is read back as the same category. */
export const FILE_CATEGORIES: Record<Category, string> = {
  groceries: 'Groceries',
  eatingOut: 'Dining out',
  household: 'Household supplies',
  rent: 'Rent',
  utilities: 'Utilities',
  internet: 'TV/Phone/Internet',
  furniture: 'Furniture',
  repairs: 'Maintenance',
  transport: 'Transportation',
  leisure: 'Entertainment',
  fees: 'Taxes',
  other: 'General',
};

const LONGEST_NAME = 60;
/** Several times as many as Splitwise has. */
const MOST_NAMES = 500;

/** Splitwise writes its categories in the language of whoever exports. "General", like any unknown one, is none. */
export function categoryReader(): (cell: string) => Category | undefined {
  const known = new Map<string, Category | undefined>();
  return (cell) => {
    const name = cell.slice(0, LONGEST_NAME);
    if (!known.has(name) && known.size < MOST_NAMES) {
      const guesses = LANGUAGES.map((language) =>
        inLanguage(language, () => categorySuggestedBy(name)),
      );
      known.set(name, guesses.find(Boolean));
    }
    return known.get(name);
  };
}
