import {
  CATEGORIES,
  categoryChosenFor,
  categoryName,
  categorySuggestedBy,
  t,
  type Category,
} from '@flatmate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useSnapshot } from '../../../api/flat';
import { useChosenCategory } from '../../../api/spending';
import { Chip, Row, Sheet, Touchable } from '../../../components';
import { CATEGORY_ICONS, CategoryBadge } from '../category-badge';
import { useSettledText } from '../use-settled-text';
import type { CostDraft } from './cost-draft';

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginRight: 2 },
  choice: { minWidth: '48%', justifyContent: 'flex-start' },
});

/** What the flat chose for this description lately, or else ever, or else what its words suggest. */
function useGuess(description: string): Category | null {
  const recent = useSnapshot(({ ledger }) =>
    categoryChosenFor(description, ledger.entries),
  );
  const isSettled = useSettledText(description) === description;
  const older = useChosenCategory(isSettled && !recent ? description : '');
  if (description === '') return null;
  return recent ?? older ?? categorySuggestedBy(description) ?? null;
}

interface CategoryButtonProps {
  form: UseFormReturn<CostDraft>;
  /** Then it follows the description, until one is chosen by hand. */
  isNew: boolean;
}

export function CategoryButton({
  form,
  isNew,
}: CategoryButtonProps): ReactNode {
  const { control, setValue } = form;
  const [description, category] = useWatch({
    control,
    name: ['description', 'category'],
  });
  // A copy keeps its category for as long as it keeps its description.
  const [copied] = useState(category && description);
  const [isChosen, setChosen] = useState(!isNew);
  const [isOpen, setOpen] = useState(false);
  const isGuessing = !isChosen && description !== copied;
  const guess = useGuess(isGuessing ? description.trim() : '');
  useEffect(() => {
    if (isGuessing && guess !== category) setValue('category', guess);
  }, [isGuessing, guess, category, setValue]);

  const shown = category ?? 'other';
  return (
    <>
      <Touchable
        aria-label={t('Category: {name}', { name: categoryName(shown) })}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <CategoryBadge icon={CATEGORY_ICONS[shown]} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('Category')} onClose={() => setOpen(false)}>
          <Row wrap role="radiogroup" aria-label={t('Category')}>
            {CATEGORIES.map((value) => (
              <Chip
                key={value}
                role="radio"
                icon={CATEGORY_ICONS[value]}
                label={categoryName(value)}
                selected={value === shown}
                style={styles.choice}
                onPress={() => {
                  setChosen(true);
                  setOpen(false);
                  setValue('category', value, { shouldDirty: true });
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
