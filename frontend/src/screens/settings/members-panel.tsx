import { LIMITS, t, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useIsAdmin,
  useMyId,
  useNameOf,
  useSection,
  useToday,
} from '../../api/flat';
import {
  Avatar,
  Button,
  Card,
  Chevron,
  listedName,
  Panel,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { AddNameSheet } from '../people/arriving/add-name-sheet';
import { describeStanding } from '../people/wording';

function MemberCard({ member }: { member: Member }): ReactNode {
  const { userId } = member;
  const navigation = useAppNavigation();
  const name = useNameOf()(userId);
  return (
    <Card
      left={<Avatar userId={userId} name={name} />}
      title={listedName(name, userId === useMyId())}
      subtitle={describeStanding(member, useToday()) || undefined}
      right={<Chevron />}
      onPress={() => navigation.navigate('Member', { userId })}
    />
  );
}

export function MembersPanel(): ReactNode {
  const members = useSection('members');
  const isAdmin = useIsAdmin();
  const [isAdding, setAdding] = useState(false);
  const [showsLeavers, setShowsLeavers] = useState(false);
  const active = members.filter(({ status }) => status === 'active');
  const leavers = members.filter(({ status }) => status === 'left');
  return (
    <Panel
      title={t('Members')}
      subtitle={t('{count, plural, one {# member} other {# members}}', {
        count: active.length,
      })}
    >
      {[...active, ...(showsLeavers ? leavers : [])].map((member) => (
        <MemberCard key={member.userId} member={member} />
      ))}
      {isAdmin && active.length < LIMITS.activeMembers && (
        <Button
          kind="tonal"
          icon="account-plus-outline"
          label={t('Add a flatmate by name')}
          onPress={() => setAdding(true)}
        />
      )}
      {leavers.length > 0 && !showsLeavers && (
        <Button
          kind="text"
          label={t(
            '{count, plural, one {Show # who moved out} other {Show # who moved out}}',
            { count: leavers.length },
          )}
          onPress={() => setShowsLeavers(true)}
        />
      )}
      {isAdding && <AddNameSheet onClose={() => setAdding(false)} />}
    </Panel>
  );
}
