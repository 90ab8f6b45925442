import {
  listInWords,
  required,
  sortOutRepeats,
  t,
  type NewItem,
} from '@flatmate/core';
import { useOpenFlat } from '../../api/flat';
import { useShoppingActions } from '../../api/shopping';
import { showToast } from '../../components';
import { joinParts } from '../wording';

const MOST_NAMED = 3;

function describeRepeats(repeated: NewItem[]): string {
  const count = repeated.length;
  if (count > MOST_NAMED) {
    return t(
      '{count, plural, one {# other is} other {# others are}} already on the list',
      { count },
    );
  }
  return t(
    '{names} {count, plural, one {is} other {are}} already on the list',
    {
      names: listInWords(repeated.map(({ name }) => t('“{name}”', { name }))),
      count,
    },
  );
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
    // The server looks again, as a flatmate may have added one meanwhile.
    if (!(await add(fresh.map((item) => ({ ...item, unlessListed: true }))))) {
      return false;
    }
    const added =
      items.length > 1 &&
      t('{count, plural, one {# item added} other {# items added}}', {
        count: fresh.length,
      });
    if (repeated.length > 0) {
      showToast(joinParts(added, describeRepeats(repeated)), {
        label: t('Add anyway'),
        onPress: () => void add(repeated),
      });
    } else if (added) showToast(added);
    return true;
  };
}
