import {
  findPerson,
  listInWords,
  sideOf,
  t,
  type PlannedPayment,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useSection } from '../../../api/flat';
import { useRemindDebtor } from '../../../api/settling';
import { Button, Card, Sheet, showToast, Text } from '../../../components';
import { shareText } from '../../../platform/share-text';
import { useWording } from '../wording';

interface RemindSheetProps {
  line: PlannedPayment;
  onClose: () => void;
}

export function RemindSheet({ line, onClose }: RemindSheetProps): ReactNode {
  const members = useSection('members');
  const flat = useFlat();
  const { couples } = useSection('ledger');
  const { money, sideName } = useWording(couples);
  const reminding = useRemindDebtor();
  const debtors = sideOf(line.fromId, couples).map((id) =>
    findPerson(members, id),
  );
  const { payTo } = findPerson(members, line.toId);
  const name = sideName(line.fromId);
  const usesTheApp = debtors.some(
    ({ hasAccount, status }) => hasAccount && status === 'active',
  );
  const request = {
    name: listInWords(debtors.map(({ displayName }) => displayName)),
    amount: money(line.amountMinor),
    flat: flat.name,
  };
  const message = payTo
    ? t('Hi {name}, could you send me {amount} for {flat}? Pay to: {payTo}', {
        ...request,
        payTo,
      })
    : t('Hi {name}, could you send me {amount} for {flat}?', request);

  async function notify(): Promise<void> {
    const sent = await reminding.attempt(line.fromId);
    if (!sent) return;
    onClose();
    showToast(
      t(
        '{count, plural, one {{name} has been reminded} other {{name} have been reminded}}',
        { name, count: debtors.length },
      ),
    );
  }

  return (
    <Sheet title={t('Remind {name}', { name })} onClose={onClose}>
      {usesTheApp && (
        <Button
          icon="bell-outline"
          label={t('Send a notice')}
          loading={reminding.isPending}
          onPress={() => void notify()}
        />
      )}
      <Card>
        <Text selectable>{message}</Text>
      </Card>
      <Button
        kind={usesTheApp ? 'tonal' : 'filled'}
        icon="share-variant-outline"
        label={t('Share this message')}
        onPress={() => void shareText(message)}
      />
      {!payTo && (
        <Text tone="muted">
          {t(
            'Say in Settings how to pay you, and the message will include it.',
          )}
        </Text>
      )}
    </Sheet>
  );
}
