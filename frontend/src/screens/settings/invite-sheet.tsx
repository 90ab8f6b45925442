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
import { shareLink } from '../../platform/share-link';

const SPACED_OUT = { letterSpacing: 4 };
const HALF = { flexGrow: 1 };

/** The code, with the ways to pass it on. */
export function InviteCode(): ReactNode {
  const { name, inviteCode } = useFlat();
  const isAdmin = useIsAdmin();
  const isFull = useActiveMembers().length >= LIMITS.activeMembers;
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
      <Text
        variant="display"
        centered
        selectable
        testID="invite-code"
        style={SPACED_OUT}
      >
        {inviteCode}
      </Text>
      {isFull && (
        <Note
          text={`The flat is full: it holds ${LIMITS.activeMembers} members.`}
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
            shareLink(
              `Join ${name} on Flatmate with the code ${inviteCode}.`,
              inviteLinkFor(inviteCode),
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
        They sign up, choose Join flat and enter this code.
      </Text>
      <InviteCode />
    </Sheet>
  );
}
