import { findPerson, type PlannedPayment } from '@flatmate/core';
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
  const { money, nameOf } = useWording();
  const reminding = useRemindDebtor();
  const debtor = findPerson(members, line.fromId);
  const { payTo } = findPerson(members, line.toId);
  const name = nameOf(line.fromId);
  const usesTheApp = debtor.hasAccount && debtor.status === 'active';
  const message = `Hi ${debtor.displayName}, could you send me ${money(line.amountMinor)} for ${flat.name}?${payTo ? ` Pay to: ${payTo}` : ''}`;

  async function notify(): Promise<void> {
    const sent = await reminding.attempt(line.fromId);
    if (!sent) return;
    onClose();
    showToast(`${name} has been reminded`);
  }

  return (
    <Sheet title={`Remind ${name}`} onClose={onClose}>
      {usesTheApp && (
        <Button
          icon="bell-outline"
          label="Send a notice"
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
        label="Share this message"
        onPress={() => void shareText(message)}
      />
      {!payTo && (
        <Text tone="muted">
          Say in Settings how to pay you, and the message will include it.
        </Text>
      )}
    </Sheet>
  );
}
