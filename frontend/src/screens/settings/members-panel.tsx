import { countOf, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useActiveMembers, useIsAdmin, useMyId } from '../../api/flat';
import { useEditFlat, useEndMembership } from '../../api/flats';
import {
  Avatar,
  Card,
  confirm,
  listedName,
  OverflowMenu,
  Panel,
  showToast,
} from '../../components';
import { useBalanceWarning } from './use-balance-warning';

function MemberMenu({ userId, displayName }: Member): ReactNode {
  const editFlat = useEditFlat();
  const removal = useEndMembership('Remove');
  const warning = useBalanceWarning(userId);

  async function handOver(): Promise<void> {
    const isSure = await confirm({
      title: `Make ${displayName} the admin?`,
      message: 'A flat has one admin, so you become an ordinary member.',
      confirmLabel: 'Hand over',
    });
    if (isSure && (await editFlat.attempt({ adminId: userId }))) {
      showToast(`${displayName} is now the admin`);
    }
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Remove ${displayName}?`,
      message: `Their turns pass to the next person and the invite code changes. Their history stays.${warning}`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (
      isSure &&
      (await removal.attempt({ userId, isWarned: warning !== '' }))
    ) {
      showToast(`${displayName} was removed`);
    }
  }

  return (
    <OverflowMenu
      label={`More for ${displayName}`}
      title={displayName}
      items={[
        {
          label: 'Make admin',
          icon: 'shield-account-outline',
          onPress: handOver,
        },
        {
          label: 'Remove from flat',
          icon: 'account-remove-outline',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}

export function MembersPanel(): ReactNode {
  const members = useActiveMembers();
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  return (
    <Panel title="Members" subtitle={countOf(members.length, 'member')}>
      {members.map((member) => {
        const isMe = member.userId === myId;
        return (
          <Card
            key={member.userId}
            left={<Avatar name={member.displayName} />}
            title={listedName(member.displayName, isMe)}
            subtitle={member.role === 'admin' ? 'Admin' : undefined}
            action={isAdmin && !isMe && <MemberMenu {...member} />}
          />
        );
      })}
    </Panel>
  );
}
