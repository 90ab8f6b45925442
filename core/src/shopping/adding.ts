import { remember } from '../calendar/remember.ts';
import type { ShoppingItem } from '../contract/shopping.ts';
import { foldText } from '../fold-text.ts';
import { phrase, type Phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';

const LIST_MARK =
  /^(?:[-*–](?:\s+|$)|[•◦▪]\s*)?(?:\[[ x]?\]\s*|[☐☑✓]\s*|\d+[.)]\s+)?/i;

// Accents count here: pâte is not pâté. Each key and each addition asks about the whole list.
const spellingOf = remember((name: string): string =>
  name.normalize().toLowerCase().replace(/\s+/g, ' ').trim(),
);

/** One name for each line that holds any, without the bullets and numbers of a notes app. */
export function namesInLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(LIST_MARK, ''))
    .filter((name) => name !== '');
}

function spellingsToBuy(list: readonly ShoppingItem[]): Set<string> {
  return new Set(
    list
      .filter(({ boughtBy }) => boughtBy === null)
      .map(({ name }) => spellingOf(name)),
  );
}

type Listed = Pick<ShoppingItem, 'id' | 'name' | 'boughtBy'>;

/** Another item of that name, which is still to be bought. */
export function listedTwin<Item extends Listed>(
  { id, name }: Pick<ShoppingItem, 'id' | 'name'>,
  list: readonly Item[],
): Item | undefined {
  const spelling = spellingOf(name);
  return list.find(
    (item) =>
      item.id !== id &&
      item.boughtBy === null &&
      spellingOf(item.name) === spelling,
  );
}

export function alreadyListed(name: string): Phrase {
  return phrase('alreadyListed', '“{name}” is already on the list', { name });
}

export function checkRenaming(
  item: Listed,
  name: string,
  list: readonly Listed[],
): void {
  if (item.boughtBy !== null || spellingOf(name) === spellingOf(item.name)) {
    return;
  }
  if (listedTwin({ id: item.id, name }, list)) {
    throw new RuleError('conflict', alreadyListed(name), { field: 'name' });
  }
}

/** `repeated` are still to be bought, in any letter case, or came earlier among `wanted`. */
export function sortOutRepeats<Wanted extends { name: string }>(
  wanted: readonly Wanted[],
  list: readonly ShoppingItem[],
): { fresh: Wanted[]; repeated: Wanted[] } {
  const listed = spellingsToBuy(list);
  const fresh: Wanted[] = [];
  const repeated: Wanted[] = [];
  for (const item of wanted) {
    const spelling = spellingOf(item.name);
    (listed.has(spelling) ? repeated : fresh).push(item);
    listed.add(spelling);
  }
  return { fresh, repeated };
}

/** Names bought before, with a word that begins as typed, and not on the list now. */
export function suggestItems(
  typed: string,
  flat: { shopping: readonly ShoppingItem[]; earlierItems: readonly string[] },
): string[] {
  const start = foldText(typed.trim());
  if (start === '') return [];
  const known = [
    ...flat.earlierItems.map((name) => ({ name })),
    ...flat.shopping,
  ];
  const matching = known.filter(({ name }) =>
    ` ${foldText(name)}`.includes(` ${start}`),
  );
  return sortOutRepeats(matching, flat.shopping).fresh.map(({ name }) => name);
}
