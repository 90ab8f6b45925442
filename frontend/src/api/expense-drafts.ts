import type { Expense } from '@flatmate/core';
import { useStoredValue } from './stored-value';

/** A new expense whose save got no answer. It waits on this phone, and is never sent by itself. */
export interface KeptDraft {
  /** Also its idempotency key, since the unanswered save may have arrived. */
  id: string;
  /** The form's fields as they were typed. */
  typed: { description: string; amount: string };
  refunding?: Expense;
  shoppingItemIds?: string[];
}

export interface KeptDrafts {
  /** Undefined until they are read. */
  drafts: KeptDraft[] | undefined;
  keep: (draft: KeptDraft) => void;
  drop: (id: string) => void;
}

export function useKeptDrafts(): KeptDrafts {
  const [drafts, store] = useStoredValue<KeptDraft[]>('expense-drafts', []);
  const without = (id: string): KeptDraft[] =>
    drafts?.filter((draft) => draft.id !== id) ?? [];
  return {
    drafts,
    keep: (draft) => store([...without(draft.id), draft]),
    drop: (id) => store(without(id)),
  };
}
