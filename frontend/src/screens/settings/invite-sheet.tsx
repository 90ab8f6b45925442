import { LIMITS } from '@flatmate/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useActiveMembers, useFlat, useIsAdmin } from '../../api/flat';
import { inviteLinkFor, useNewInviteCode } from '../../api/flats';
import {
  Button,
  Column,
  confirm,
  Note,
  Row,
  Sheet,
  showToast,
  Text,
} from '../../components';
import { shareText } from '../../platform/share-text';
import { QrCode } from '../../components/qr-code';

const SPACED_OUT = { letterSpacing: 4 };
const THIS_COMPUTER_ONLY = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;
const HALF = { flexGrow: 1 };

/** The code, with the ways to pass it on. */
export function InviteCode({ withQr }: { withQr?: boolean }): ReactNode {
  const { name, inviteCode } = useFlat();
  const isAdmin = useIsAdmin();
  const members = useActiveMembers();
  const unclaimed = members.filter(({ nameOnly }) => nameOnly);
  const isFull = members.length >= LIMITS.activeMembers;
  const link = inviteLinkFor(inviteCode);
  const newCode = useNewInviteCode();

  async function copy(): Promise<void> {
    await setStringAsync(inviteCode);
    showToast('Invite code copied');
  }

  async function regenerate(): Promise<void> {
    const isSure = await confirm({
      title: 'Make a new code?',
      message: `${inviteCode} and its link will stop working.`,
      confirmLabel: 'New code',
    });
    if (isSure) await newCode.attempt();
  }

  return (
    <Column>
      {withQr && <QrCode text={link} label={`QR code that joins ${name}`} />}
      <Text
        variant="display"
        centered
        selectable
        testID="invite-code"
        style={SPACED_OUT}
      >
        {inviteCode}
      </Text>
      {withQr && THIS_COMPUTER_ONLY.test(link) && (
        <Note text="This link works only on this computer. To invite a phone, open Flatmate at the server’s address on your network." />
      )}
      {isFull && (
        <Note
          text={`The flat is full: it holds ${LIMITS.activeMembers} members.${unclaimed.length > 0 ? ' Those added by name can still sign up.' : ''}`}
        />
      )}
      <Row wrap>
        <Button
          kind="tonal"
          icon="content-copy"
          label="Copy code"
          onPress={copy}
          style={HALF}
        />
        <Button
          kind="tonal"
          icon="share-variant-outline"
          label="Share link"
          onPress={() =>
            shareText(
              `Join ${name} on Flatmate, for our chores, bills and shopping${unclaimed.length > 0 ? '. Sign up and pick your name' : ''}. The code is ${inviteCode}.\n${link}`,
            )
          }
          style={HALF}
        />
      </Row>
      {isAdmin && (
        <Button
          kind="text"
          icon="refresh"
          label="Make a new code"
          loading={newCode.isPending}
          onPress={regenerate}
        />
      )}
    </Column>
  );
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Invite a flatmate" onClose={onClose}>
      <Text tone="muted">
        They scan this or open the link, and sign up. Join flat takes the code
        too.
      </Text>
      <InviteCode withQr />
    </Sheet>
  );
}
