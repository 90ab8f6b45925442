import { useState, type ReactNode } from 'react';
import { useUser } from '../../api/account';
import { useMe } from '../../api/flat';
import { Avatar, Card, Chevron, Panel, Screen } from '../../components';
import { NotificationSettings } from '../reminders/notification-settings';
import { FlatPanel } from './flat-panel';
import { InviteCode } from './invite-sheet';
import { LeavingPanel } from './leaving-panel';
import { MembersPanel } from './members-panel';
import { DisplayNameSheet } from './name-sheets';

function AccountPanel(): ReactNode {
  const { displayName } = useMe();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Panel title="You">
      <Card
        left={<Avatar name={displayName} />}
        title={displayName}
        subtitle={useUser()?.email}
        right={<Chevron />}
        onPress={() => setRenaming(true)}
      />
      {isRenaming && <DisplayNameSheet onClose={() => setRenaming(false)} />}
    </Panel>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <AccountPanel />
      <Panel title="Invite code">
        <Card>
          <InviteCode />
        </Card>
      </Panel>
      <MembersPanel />
      <NotificationSettings />
      <FlatPanel />
      <LeavingPanel />
    </Screen>
  );
}
