import { LIMITS, t } from '@flatmate/core';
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
  const limit = LIMITS.activeMembers;
  const isFull = members.length >= limit;
  const link = inviteLinkFor(inviteCode);
  const invitation =
    unclaimed.length > 0
      ? t(
          'Join {name} on Flatmate, for our chores, bills and shopping. Sign up and pick your name. The code is {inviteCode}.',
          { name, inviteCode },
        )
      : t(
          'Join {name} on Flatmate, for our chores, bills and shopping. The code is {inviteCode}.',
          { name, inviteCode },
        );
  const newCode = useNewInviteCode();

  async function copy(): Promise<void> {
    await setStringAsync(inviteCode);
    showToast(t('Invite code copied'));
  }

  async function regenerate(): Promise<void> {
    const isSure = await confirm({
      title: t('Make a new code?'),
      message: t('{code} and its link will stop working.', {
        code: inviteCode,
      }),
      confirmLabel: t('New code'),
    });
    if (isSure) await newCode.attempt();
  }

  return (
    <Column>
      {withQr && (
        <QrCode text={link} label={t('QR code that joins {name}', { name })} />
      )}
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
        <Note
          text={t(
            'This link works only on this computer. To invite a phone, open Flatmate at the server’s address on your network.',
          )}
        />
      )}
      {isFull && (
        <Note
          text={
            unclaimed.length > 0
              ? t(
                  'The flat is full: it holds {limit} members. Those added by name can still sign up.',
                  { limit },
                )
              : t('The flat is full: it holds {limit} members.', { limit })
          }
        />
      )}
      <Row wrap>
        <Button
          kind="tonal"
          icon="content-copy"
          label={t('Copy code')}
          onPress={copy}
          style={HALF}
        />
        <Button
          kind="tonal"
          icon="share-variant-outline"
          label={t('Share link')}
          onPress={() => shareText(`${invitation}\n${link}`)}
          style={HALF}
        />
      </Row>
      {isAdmin && (
        <Button
          kind="text"
          icon="refresh"
          label={t('Make a new code')}
          loading={newCode.isPending}
          onPress={regenerate}
        />
      )}
    </Column>
  );
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={t('Invite a flatmate')} onClose={onClose}>
      <Text tone="muted">
        {t(
          'They scan this or open the link, and sign up. Join flat takes the code too.',
        )}
      </Text>
      <InviteCode withQr />
    </Sheet>
  );
}
