import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useKeptDrafts } from '../../../api/expense-drafts';
import type { ExpenseDraft } from './expense-draft';

/** Keeps a stored draft in step with what is typed after the failed save. */
export function DraftKeeper({
  id,
  control,
}: {
  id: string;
  control: Control<ExpenseDraft>;
}): null {
  const typed = useWatch({ control }) as ExpenseDraft;
  const { drafts, keep } = useKeptDrafts();
  const kept = drafts?.find((draft) => draft.id === id);
  useEffect(() => {
    if (kept && JSON.stringify(kept.typed) !== JSON.stringify(typed)) {
      keep({ ...kept, typed });
    }
  });
  return null;
}
