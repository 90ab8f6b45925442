import { mayChangeCost, mayRecordOrVoid, type Entry } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useStrikeEntry } from '../../../api/expenses';
import { Button, confirm, Row, showToast, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAuthority, useWording } from '../wording';
import { struckWordFor } from './entry-card';

const ACTION = { kind: 'tonal', style: { flexGrow: 1 } } as const;

export function EntryActions({ entry }: { entry: Entry }): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const { nameOf } = useWording();
  const strike = useStrikeEntry();
  const isExpense = entry.kind !== 'settlement';
  const isAllowed = isExpense
    ? mayChangeCost(entry, authority)
    : mayRecordOrVoid(entry, authority);
  const canChange = isAllowed && !entry.deletedAt;
  const verb = isExpense ? 'Delete' : 'Void';

  async function askAndStrike(): Promise<void> {
    const marked = struckWordFor(entry);
    const name = isExpense ? `“${entry.description}”` : null;
    const isSure = await confirm({
      title: `${verb} ${name ?? 'this payment'}?`,
      message: `It stays in the history, marked as ${marked}, and no longer counts in anyone’s balance.`,
      confirmLabel: verb,
      destructive: true,
    });
    if (isSure && (await strike.attempt(entry))) {
      showToast(`${name ?? 'Payment'} ${marked}`);
    }
  }

  return (
    <>
      <Row wrap gap={8}>
        {isExpense && canChange && (
          <Button
            {...ACTION}
            icon="pencil-outline"
            label="Edit"
            onPress={() =>
              navigation.navigate('EditExpense', { entryId: entry.id })
            }
          />
        )}
        {isExpense && (
          <Button
            {...ACTION}
            icon="content-copy"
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
