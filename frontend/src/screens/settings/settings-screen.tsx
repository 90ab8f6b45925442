import { newMemberSchema, t } from '@flatmate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useEditAccount, useUser } from '../../api/account';
import { useMe } from '../../api/flat';
import {
  Avatar,
  Card,
  Chevron,
  Panel,
  Screen,
  useHasOpened,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { refreshUser } from '../../session/open-flat';
import { AccountRows } from '../account/account-rows';
import { FormerFlatsPanel } from '../people/leaving/former-flats-panel';
import { PayToRow } from '../people/member/pay-to-row';
import { NotificationSettings } from '../reminders/notification-settings';
import { FlatPanel } from './flat-panel';
import { InviteCode } from './invite-sheet';
import { LanguageRow } from './language-row';
import { LeavingPanel } from './leaving-panel';
import { ManualRow } from './manual-row';
import { MembersPanel } from './members-panel';
import { TextSheet } from './text-sheet';

function AccountPanel(): ReactNode {
  const me = useMe();
  const { userId, displayName } = me;
  const editAccount = useEditAccount();
  const [isRenaming, setRenaming] = useState(false);
  // The address may have been changed on another device.
  useEffect(() => void refreshUser(), []);
  return (
    <Panel title={t('You|a heading in Settings')}>
      <Card
        left={<Avatar userId={userId} name={displayName} />}
        title={displayName}
        subtitle={useUser()?.email}
        right={<Chevron />}
        onPress={() => setRenaming(true)}
      />
      <PayToRow member={me} />
      <LanguageRow />
      <AccountRows />
      {isRenaming && (
        <TextSheet
          title={t('Change your name')}
          label={t('Your name')}
          value={displayName}
          rule={newMemberSchema.shape.displayName}
          onSave={(text) => editAccount.run({ displayName: text })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Panel>
  );
}

function LowerPanels(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <NotificationSettings />
      <FlatPanel />
      <Panel>
        <Card
          icon="file-swap-outline"
          title={t('Import and export')}
          subtitle={t('Bring in a Splitwise file, or take the books out')}
          right={<Chevron />}
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ManualRow />
      </Panel>
      <FormerFlatsPanel />
      <LeavingPanel />
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const hasOpened = useHasOpened();
  return (
    <Screen>
      <AccountPanel />
      <Panel title={t('Invite code')}>
        <Card>
          <InviteCode />
        </Card>
      </Panel>
      <MembersPanel />
      {hasOpened && <LowerPanels />}
    </Screen>
  );
}
