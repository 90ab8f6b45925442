import {
  formatAmount,
  lastSplitFor,
  sumOf,
  t,
  type Dated,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useNamedSplits } from '../../../api/expenses';
import { useMyId, useSection, useToday } from '../../../api/flat';
import { Chip } from '../../../components';
import type { CostDraft } from './cost-draft';
import {
  splitDraftLike,
  splitOf,
  type Roster,
  type SplitDraft,
  type StoredSplit,
} from './split-draft';
import { useBooks } from './use-books';

interface SplitShortcutsProps {
  form: UseFormReturn<CostDraft>;
  roster: Roster;
  offersLastSplit: boolean;
  onChange: (draft: SplitDraft) => void;
}

/** Chips that fill in a whole split: the flat's named ones, and the one used last time. */
export function SplitShortcuts({
  form,
  roster,
  offersLastSplit,
  onChange,
}: SplitShortcutsProps): ReactNode {
  const books = useBooks();
  const today = useToday();
  const named = useNamedSplits();
  const description = useWatch({ control: form.control, name: 'description' });
  const last = lastSplitFor(useSection('ledger').entries, {
    userId: useMyId(),
    description,
  });

  function fillIn(like: StoredSplit, dated: Dated): void {
    const { split, amount } = form.getValues();
    const filled = splitDraftLike(like, dated, books);
    const leavesNobodyOut = roster.residentIds.every(
      (userId) => filled.copiedIds?.includes(userId) ?? true,
    );
    onChange({ ...filled, everyone: split.everyone && leavesNobodyOut });
    // Exact shares mean nothing without the amount that they add up to.
    if (like.splitMethod === 'exact' && amount === '') {
      const amountMinor = sumOf(
        like.participants.map(({ shareMinor = 0 }) => shareMinor),
      );
      form.setValue('amount', formatAmount(amountMinor, books.format), {
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      {named.map((split) => (
        <Chip
          key={split.id}
          icon="bookmark-outline"
          label={split.name}
          onPress={() => fillIn(split, { date: today })}
        />
      ))}
      {offersLastSplit && last && (
        <Chip
          icon="history"
          label={t('Same split as last time')}
          onPress={() => fillIn(splitOf(last), last)}
        />
      )}
    </>
  );
}
