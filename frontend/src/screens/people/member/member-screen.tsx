import {
  standingOf,
  lastDayOf,
  nextAbsence,
  placesFor,
  t,
  type Member,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useIsAdmin, useSnapshot, useToday } from '../../../api/flat';
import {
  Avatar,
  Card,
  Chevron,
  Column,
  listedName,
  Panel,
  Screen,
  Text,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { SPACE } from '../../../theme';
import { describeSpan } from '../../chores/wording';
import { ResplitPrompt } from '../../expenses/resplit/resplit-prompt';
import { StakesToClear } from '../../expenses/pots/stakes-to-clear';
import { PayTo } from '../../expenses/settling/pay-to';
import { SettlesWithRow } from '../../expenses/settling/settles-with-row';
import { useWording } from '../../expenses/wording';
import { OwnClaimCard } from '../claims/claim-cards';
import { RoomRow } from '../../rooms/room-row';
import { WithMember } from '../with-member';
import { countPlaces, describeStanding, describeStay } from '../wording';
import { AdminPanel } from './admin-panel';
import { PayToRow } from './pay-to-row';
import { StaySheet } from './stay-sheets';

const HEADING = { alignItems: 'center', paddingVertical: SPACE.page } as const;

function MemberDetails({ member }: { member: Member }): ReactNode {
  const { userId, status, stays, nameOnly } = member;
  const navigation = useAppNavigation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const { myId, nameOf, position } = useWording(
    useSnapshot(({ ledger }) => ledger.couples),
  );
  const netMinor = useSnapshot(({ ledger }) => standingOf(ledger, userId));
  const places = useSnapshot((snapshot) => {
    const { chores, bills } = placesFor(snapshot, { userId, viewerId: myId });
    return countPlaces(chores.length, bills.length);
  });
  const [isEditingStay, setEditingStay] = useState(false);
  const isMe = userId === myId;
  const away = nextAbsence(member, today);
  const standing = describeStanding(member, today);
  const leadsTo = (onPress: () => void): object => ({
    right: <Chevron />,
    onPress,
  });

  return (
    <Screen>
      <Column gap={SPACE.tight} style={HEADING}>
        <Avatar userId={userId} name={nameOf(userId)} size={64} />
        <Text variant="heading" role="heading" centered>
          {listedName(nameOf(userId), isMe)}
        </Text>
        {standing !== '' && (
          <Text tone="muted" centered>
            {standing}
          </Text>
        )}
      </Column>
      <ResplitPrompt />
      {(status === 'left' || lastDayOf(member) !== null) && (
        <StakesToClear userId={userId} />
      )}
      <Panel>
        <Card
          icon="home-clock-outline"
          title={t('Days lived here')}
          subtitle={
            stays.map((stay) => describeStay(stay, today)).join('\n') ||
            t('Last day unknown, so bills count no days')
          }
          {...((isMe || isAdmin) && leadsTo(() => setEditingStay(true)))}
        />
        <RoomRow member={member} />
        <Card
          icon="bag-suitcase-outline"
          title={t('Away')}
          subtitle={away ? describeSpan(away, today) : t('Nothing planned')}
          {...leadsTo(() => navigation.navigate('Absences', { userId }))}
        />
        <Card
          icon="scale-balance"
          title={t('Statement')}
          subtitle={position(userId, netMinor)}
          {...leadsTo(() => navigation.navigate('Statement', { userId }))}
        />
        {isMe || (isAdmin && nameOnly) ? (
          <PayToRow member={member} />
        ) : (
          <PayTo userId={userId} />
        )}
        <SettlesWithRow userId={userId} />
        {status === 'active' && places !== '' && (
          <Card
            icon="account-plus-outline"
            title={t('Rotations and bills')}
            subtitle={t(
              'Not in {places}|places is like “2 rotations and 1 bill”',
              { places },
            )}
            {...leadsTo(() => navigation.navigate('Newcomer', { userId }))}
          />
        )}
        {isMe && (
          <Card
            icon="door-open"
            title={t('Moving out')}
            {...leadsTo(() => navigation.navigate('Leaving', { userId }))}
          />
        )}
      </Panel>
      {isMe && member.claimedName !== null && (
        <OwnClaimCard name={member.claimedName} />
      )}
      {isAdmin && !isMe && <AdminPanel member={member} />}
      {isEditingStay && (
        <StaySheet member={member} onClose={() => setEditingStay(false)} />
      )}
    </Screen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  return <WithMember userId={route.params.userId} show={MemberDetails} />;
}
