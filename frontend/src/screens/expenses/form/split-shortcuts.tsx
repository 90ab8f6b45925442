import {
  formatAmount,
  lastSplitFor,
  sumOf,
  type Member,
  type SplitInput,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useNamedSplits } from '../../../api/expenses';
import { useMyId, useSection } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { Chip } from '../../../components';
import { splitOf, type CostDraft } from './cost-draft';
import { splitDraftOf } from './split-draft';

interface SplitShortcutsProps {
  form: UseFormReturn<CostDraft>;
  people: Member[];
  offersLastSplit: boolean;
}

/** Chips that fill in a whole split: the flat's named ones, and the one used last time. */
export function SplitShortcuts({
  form,
  people,
  offersLastSplit,
}: SplitShortcutsProps): ReactNode {
  const { format } = useMoney();
  const named = useNamedSplits();
  const description = useWatch({ control: form.control, name: 'description' });
  const last = lastSplitFor(useSection('ledger').entries, {
    userId: useMyId(),
    description,
  });

  function fillIn(like: SplitInput): void {
    const { split, amount } = form.getValues();
    const roster = {
      userIds: split.rows.map(({ userId }) => userId),
      nameableIds: people
        .filter(({ status }) => status === 'active')
        .map(({ userId }) => userId),
    };
    form.setValue('split', splitDraftOf(roster, format, like), {
      shouldDirty: true,
    });
    // Exact shares mean nothing without the amount that they add up to.
    if (like.splitMethod === 'exact' && amount === '') {
      const amountMinor = sumOf(
        like.participants.map(({ shareMinor = 0 }) => shareMinor),
      );
      form.setValue('amount', formatAmount(amountMinor, format), {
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
          onPress={() => fillIn(split)}
        />
      ))}
      {offersLastSplit && last && (
        <Chip
          icon="history"
          label="Same split as last time"
          onPress={() => fillIn(splitOf(last))}
        />
      )}
    </>
  );
}
