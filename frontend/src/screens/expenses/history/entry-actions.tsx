import {
  isSpending,
  mayChangeCost,
  mayRecordPayment,
  t,
  titleOf,
  type Entry,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useStrikeEntry } from '../../../api/expenses';
import { useSection } from '../../../api/flat';
import {
  Button,
  confirm,
  IconButton,
  Row,
  showToast,
  Text,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAnyName } from '../../activity/use-sentence';
import { deleteAfterAsking } from '../../delete-after-asking';
import { useAuthority } from '../wording';
import { RefundLinks } from './refund-links';

const ACTION = { kind: 'tonal', style: { flexGrow: 1 } } as const;

export function EntryActions({ entry }: { entry: Entry }): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const nameOf = useAnyName([entry.createdBy]);
  const members = useSection('members');
  const strike = useStrikeEntry();
  const isExpense = entry.kind !== 'settlement';
  const isAllowed = isExpense
    ? mayChangeCost(entry, authority)
    : mayRecordPayment(entry, authority, members);
  const canChange = isAllowed && !entry.deletedAt;
  const hasForm = isExpense && !entry.evensCents;

  const askAndDelete = (name: string): Promise<boolean> =>
    deleteAfterAsking({
      name,
      consequence: t(
        'It stays in the history, marked as deleted, and no longer counts in anyone’s balance.',
      ),
      remove: () => strike.attempt(entry),
    });

  async function askAndVoid(): Promise<void> {
    const isSure = await confirm({
      title: t('Void this payment?'),
      message: t(
        'It stays in the history, marked as voided, and no longer counts in anyone’s balance.',
      ),
      confirmLabel: t('Void|cancel a payment'),
      destructive: true,
    });
    if (isSure && (await strike.attempt(entry))) showToast(t('Payment voided'));
  }

  const striking = {
    icon: 'trash-can-outline',
    label: isExpense ? t('Delete') : t('Void|cancel a payment'),
    disabled: strike.isPending,
    onPress: () =>
      void (isExpense ? askAndDelete(titleOf(entry)) : askAndVoid()),
  } as const;
  return (
    <>
      <Row wrap gap={8}>
        {hasForm && canChange && (
          <Button
            {...ACTION}
            label={t('Edit')}
            onPress={() =>
              navigation.navigate('EditExpense', { entryId: entry.id })
            }
          />
        )}
        {hasForm && !entry.refundOf && (
          <Button
            {...ACTION}
            label={t('Duplicate|make a copy')}
            onPress={() =>
              navigation.navigate('AddExpense', { duplicateOf: entry.id })
            }
          />
        )}
        {isSpending(entry) && (
          <Button
            {...ACTION}
            label={t('Refund')}
            onPress={() =>
              navigation.navigate('AddExpense', { refundOf: entry.id })
            }
          />
        )}
        {canChange &&
          (hasForm ? (
            <IconButton {...striking} tone="negative" />
          ) : (
            <Button {...ACTION} {...striking} destructive />
          ))}
      </Row>
      {!isAllowed && !entry.deletedAt && (
        <Text tone="muted">
          {isExpense
            ? t('Only {name}, who added it, or the admin can change it.', {
                name: nameOf(entry.createdBy),
              })
            : t('Only these two, or the admin, can void it.')}
        </Text>
      )}
      {isExpense && <RefundLinks expense={entry} />}
    </>
  );
}
