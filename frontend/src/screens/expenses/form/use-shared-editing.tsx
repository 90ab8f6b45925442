import {
  describeChanges,
  rebaseEdit,
  t,
  type CostChange,
  type CostFacts,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Button, Column, Sheet, Text } from '../../../components';
import { failedWith } from '../../../offline/transport';
import { Declined } from '../../../offline/writer';
import { useCostWords } from '../cost-words';
import type { CostDraft } from './cost-draft';

function ClashSheet({
  change,
  onClose,
}: {
  change: CostChange;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={t('Changed while you were editing')} onClose={onClose}>
      <Column gap={4}>
        {describeChanges(change, useCostWords()).map((line, place) => (
          <Text key={place} tabular>
            {line}
          </Text>
        ))}
      </Column>
      <Text tone="muted">
        {t(
          'Your changes are still on the form, on top of these. Check it, and save again.',
        )}
      </Text>
      <Button label={t('Back to the form')} onPress={onClose} />
    </Sheet>
  );
}

interface Editing<Draft, Stored> {
  /** As it was when the form opened, if it edits anything. */
  opened: Stored | undefined;
  draftOf: (stored: Stored) => Draft;
  factsOf: (stored: Stored) => CostFacts;
  readLatest: (stored: Stored) => Promise<Stored | undefined>;
}

interface SharedEditing<Stored> {
  /** The version that the form's changes are counted from. */
  base: Stored | undefined;
  /** Give it a save's failure. After a clash it brings the other change into the form, shows it, and ends the save. */
  handleClash: (error: unknown) => Promise<never>;
  clashSheet: ReactNode;
}

/** For a form whose expense or bill someone else may be editing too. */
export function useSharedEditing<Draft extends CostDraft, Stored>(
  form: UseFormReturn<Draft>,
  { opened, draftOf, factsOf, readLatest }: Editing<Draft, Stored>,
): SharedEditing<Stored> {
  const [base, setBase] = useState(opened);
  const [change, setChange] = useState<CostChange>();

  async function handleClash(error: unknown): Promise<never> {
    const isClash =
      failedWith(error, 409) && error.answer.code === 'editedMeanwhile';
    const latest = isClash && base && (await readLatest(base));
    if (!latest) throw error;
    // As lists, so that two first items are both kept.
    const listed = (draft: Draft): Draft => ({
      ...draft,
      items: draft.items ?? [],
    });
    const both = rebaseEdit({
      opened: listed(draftOf(base)),
      mine: listed(form.getValues()),
      theirs: listed(draftOf(latest)),
    });
    form.reset(
      { ...both, items: both.items?.length ? both.items : null },
      { keepDefaultValues: true },
    );
    setBase(latest);
    setChange({ before: factsOf(base), after: factsOf(latest) });
    throw new Declined();
  }

  return {
    base,
    handleClash,
    clashSheet: change && (
      <ClashSheet change={change} onClose={() => setChange(undefined)} />
    ),
  };
}
