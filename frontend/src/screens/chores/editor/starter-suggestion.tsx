import { suggestStarter, t } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useHousehold } from '../../../api/chores';
import { useNameOf, useSection } from '../../../api/flat';
import { Button, Text } from '../../../components';
import { setValues } from './chore-form';
import { useDraft, type DraftProps } from './use-draft';

/** Sits above Save, or every new chore would start with whoever is first in the order. */
export function StarterSuggestion({ form, start }: DraftProps): ReactNode {
  const chores = useSection('chores');
  const household = useHousehold();
  const nameOf = useNameOf();
  const draft = useDraft({ form, start })?.chore;
  const [chosenId, sameRotationAs] = useWatch({
    control: form.control,
    name: ['starterId', 'sameRotationAs'],
  });
  const isLinked = sameRotationAs !== null;
  const starterId = useMemo(
    () =>
      !isLinked && draft?.assignment === 'rotation' && draft.wheelId === null
        ? suggestStarter(draft, chores, household)
        : null,
    [isLinked, draft, chores, household],
  );
  if (starterId === null) return null;
  if (starterId === draft?.assigneeId) {
    return (
      chosenId === starterId && (
        <Text tone="muted" centered aria-live="polite">
          {t('{name} starts, for a more even rota.', {
            name: nameOf(starterId),
          })}
        </Text>
      )
    );
  }
  return (
    <Button
      kind="tonal"
      icon="scale-balance"
      label={t('Start with {name}', { name: nameOf(starterId) })}
      onPress={() => setValues(form, { starterId })}
    />
  );
}
