import { mayChangeCost, mayRecordOrVoid, type Entry } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useStrikeEntry } from '../../../api/expenses';
import { Button, confirm, Row, showToast, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAuthority, useWording } from '../wording';

const STRIKING = {
  expense: {
    verb: 'Delete',
    title: 'Delete this expense?',
    marked: 'deleted',
    done: 'Expense deleted',
  },
  settlement: {
    verb: 'Void',
    title: 'Void this payment?',
    marked: 'voided',
    done: 'Payment voided',
  },
};

export function EntryActions({ entry }: { entry: Entry }): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const { nameOf } = useWording();
  const strike = useStrikeEntry();
  const isExpense = entry.kind === 'expense';
  const isAllowed = isExpense
    ? mayChangeCost(entry, authority)
    : mayRecordOrVoid(entry, authority);
  const canChange = isAllowed && !entry.deletedAt;
  const { verb, title, marked, done } = STRIKING[entry.kind];

  async function askAndStrike(): Promise<void> {
    const message = `It stays in the history, marked as ${marked}, and no longer counts in anyone’s balance.`;
    if (
      !(await confirm({
        title,
        message,
        confirmLabel: verb,
        destructive: true,
      }))
    )
      return;
    if (await strike.attempt(entry)) showToast(done);
  }

  return (
    <>
      <Row wrap gap={8}>
        {isExpense && canChange && (
          <Button
            kind="tonal"
            label="Edit"
            onPress={() =>
              navigation.navigate('EditExpense', { entryId: entry.id })
            }
          />
        )}
        {isExpense && (
          <Button
            kind="tonal"
            label="Duplicate"
            onPress={() =>
              navigation.navigate('AddExpense', { duplicateOf: entry.id })
            }
          />
        )}
        {canChange && (
          <Button
            kind="text"
            destructive
            label={verb}
            loading={strike.isPending}
            onPress={() => void askAndStrike()}
          />
        )}
      </Row>
      {!isAllowed && !entry.deletedAt && (
        <Text tone="muted">
          {isExpense
            ? `Only ${nameOf(entry.createdBy)}, who added it, or the admin can change it.`
            : 'Only these two, or the admin, can void it.'}
        </Text>
      )}
    </>
  );
}
