import type { Chore } from '@flatmate/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useHousehold } from '../../../api/chores';
import { useSection } from '../../../api/flat';
import {
  draftOf,
  type ChoreForm,
  type ChoreValues,
  type Draft,
} from './chore-form';

export interface DraftProps {
  form: ChoreForm;
  start: ChoreValues;
  /** The chore being edited. */
  chore?: Chore;
}

/** The chore as saving would leave it. */
export function useDraft({ form, start, chore }: DraftProps): Draft | null {
  const household = useHousehold();
  // Without the text, so that typing it does not weigh the whole rota again at each key.
  const values = useWatch({
    control: form.control,
    compute: (all: ChoreValues) => ({
      ...all,
      title: '',
      notes: '',
      checklist: '',
    }),
  });
  const chores = useSection('chores');
  return useMemo(
    () => draftOf(values, { start, chore, chores, household }),
    [values, start, chore, chores, household],
  );
}
