import {
  countOf,
  listInWords,
  namesInLines,
  newItemSchema,
  phraseOfFlaw,
  required,
  RuleError,
  sortOutRepeats,
  type NewItem,
} from '@flatmate/core';
import { useOpenFlat } from '../../api/flat';
import { useShoppingActions } from '../../api/shopping';
import { showToast } from '../../components';

const MOST_LINES = 100;
const MOST_NAMED = 3;

export interface ItemDraft {
  name: string;
  quantity: string;
}

/** One item for each line. Throws what is wrong with them. */
export function itemsIn({ name, quantity }: ItemDraft): NewItem[] {
  const names = namesInLines(name);
  if (names.length > MOST_LINES) {
    throw new RuleError('invalid', `Paste at most ${MOST_LINES} lines at once`);
  }
  const drafts =
    names.length > 1
      ? names.map((line) => ({ name: line }))
      : [{ name, quantity }];
  const { data, error } = newItemSchema.array().safeParse(drafts);
  if (error) {
    throw new RuleError(
      'invalid',
      phraseOfFlaw(required(error.issues[0]).message),
    );
  }
  return data;
}

function describeRepeats(repeated: NewItem[]): string {
  const names =
    repeated.length > MOST_NAMED
      ? countOf(repeated.length, 'other')
      : listInWords(repeated.map(({ name }) => `“${name}”`));
  return `${names} ${repeated.length > 1 ? 'are' : 'is'} already on the list`;
}

/** Adds what is not listed yet, and says what is. False when the phone could not store them. */
export function useAddItems(): (items: NewItem[]) => Promise<boolean> {
  const { view } = useOpenFlat().client;
  const { add } = useShoppingActions();
  return async (items) => {
    const { fresh, repeated } = sortOutRepeats(
      items,
      required(view.get()).shopping,
    );
    if (!(await add(fresh))) return false;
    const added = `${countOf(fresh.length, 'item')} added`;
    if (repeated.length > 0) {
      const opening = items.length > 1 ? `${added}. ` : '';
      showToast(opening + describeRepeats(repeated), {
        label: 'Add anyway',
        onPress: () => void add(repeated),
      });
    } else if (items.length > 1) showToast(added);
    return true;
  };
}
