import type { Chore } from '@flatmate/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useHousehold } from '../../../api/chores';
import { draftOf, type ChoreForm, type ChoreValues } from './chore-form';

export interface DraftProps {
  form: ChoreForm;
  start: ChoreValues;
  /** The chore being edited. */
  chore?: Chore;
}

/** The chore as saving would leave it. */
export function useDraft({ form, start, chore }: DraftProps): Chore | null {
  const household = useHousehold();
  // Without the title, so that typing it does not weigh the whole rota again at each key.
  const values = useWatch({
    control: form.control,
    compute: (all: ChoreValues) => ({ ...all, title: '' }),
  });
  return useMemo(
    () => draftOf(values, start, chore, household),
    [values, start, chore, household],
  );
}
