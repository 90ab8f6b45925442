import { useState, type ReactNode } from 'react';
import { signOut } from '../../api/account';
import { useActiveMembers, useFlat, useIsAdmin, useMyId } from '../../api/flat';
import { useEditFlat, useEndMembership } from '../../api/flats';
import {
  Card,
  confirm,
  Icon,
  OptionSheet,
  Panel,
  useMemberOptions,
} from '../../components';
import { useBalanceWarning } from './use-balance-warning';
import { useDeleteAccountAfterAsking } from './use-delete-account';

export function LeavingPanel(): ReactNode {
  const flat = useFlat();
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  const others = useMemberOptions(
    useActiveMembers().filter(({ userId }) => userId !== myId),
  );
  const editFlat = useEditFlat();
  const leaving = useEndMembership('Leave');
  const warning = useBalanceWarning(myId);
  const deleteAccount = useDeleteAccountAfterAsking();
  const [isChoosingAdmin, setChoosingAdmin] = useState(false);

  async function leave(nextAdminId?: string): Promise<void> {
    // The server asks the last member itself.
    const isSure =
      others.length === 0 ||
      (await confirm({
        title: `Leave ${flat.name}?`,
        message: `Your turns pass to the next person. If you come back, your history and XP are still here.${warning}`,
        confirmLabel: 'Leave',
        destructive: true,
      }));
    if (!isSure) return;
    if (nextAdminId && !(await editFlat.attempt({ adminId: nextAdminId }))) {
      return;
    }
    await leaving.attempt({
      userId: myId,
      isWarned: others.length > 0 && warning !== '',
    });
  }

  return (
    <Panel>
      <Card icon="logout" title="Sign out" onPress={signOut} />
      <Card
        left={<Icon name="door-open" tone="negative" />}
        title="Leave flat"
        onPress={
          isAdmin && others.length > 0 ? () => setChoosingAdmin(true) : leave
        }
      />
      <Card
        left={<Icon name="trash-can-outline" tone="negative" />}
        title="Delete account"
        onPress={deleteAccount}
      />
      {isChoosingAdmin && (
        <OptionSheet
          title="Who becomes the admin?"
          options={others}
          value={undefined}
          onChange={leave}
          onClose={() => setChoosingAdmin(false)}
        />
      )}
    </Panel>
  );
}
