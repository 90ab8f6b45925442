import {
  END_OF_TIME,
  formatDay,
  formatSpan,
  LIMITS,
  occupancyOf,
  sharersByRoom,
  t,
  type Day,
  type DaySpan,
  type Room,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useFlat,
  useIsAdmin,
  useMe,
  useNameOf,
  useSection,
  useToday,
} from '../../api/flat';
import { useMoney } from '../../api/money';
import { Card, Chevron, EmptyState, Panel, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { Figure } from '../expenses/figures';
import { ResplitPrompt } from '../expenses/resplit/resplit-prompt';
import { joinParts } from '../wording';
import { EmptyRoomCards } from './empty-rooms';
import { RentByRoom } from './rent-by-room';
import { RoomRow } from './room-row';
import { RoomSheet } from './room-sheet';

function describeTenancy(
  name: string,
  { from, to }: DaySpan,
  today: Day,
): string {
  const hasEnd = to !== END_OF_TIME;
  if (from === today) {
    return hasEnd
      ? t('{name}, until {day}', { name, day: formatDay(to, today) })
      : name;
  }
  return hasEnd
    ? joinParts(name, formatSpan({ from, to }, today))
    : t('{name}, from {day}', { name, day: formatDay(from, today) });
}

function Moves({ hasRooms }: { hasRooms: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const me = useMe();
  const leadsTo = (screen: 'Replace' | 'SwapRooms' | 'SubLet'): object => ({
    right: <Chevron />,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <Panel title={t('Moves|of flatmates')}>
      {isAdmin && (
        <Card
          icon="account-switch-outline"
          title={t('Replace a flatmate')}
          {...leadsTo('Replace')}
        />
      )}
      {isAdmin && hasRooms && (
        <Card
          icon="swap-horizontal"
          title={t('Swap rooms')}
          {...leadsTo('SwapRooms')}
        />
      )}
      <Card
        icon="key-outline"
        title={t('Sub-let a room')}
        {...leadsTo('SubLet')}
      />
      <RoomRow member={me} title={t('Change your room')} />
    </Panel>
  );
}

export function RoomsScreen(): ReactNode {
  const { rooms } = useFlat();
  const people = useSection('members');
  const today = useToday();
  const isAdmin = useIsAdmin();
  const nameOf = useNameOf();
  const { money } = useMoney();
  const [sheet, setSheet] = useState<{ room?: Room }>();
  const toCome = { from: today, to: END_OF_TIME };
  const tenancies = sharersByRoom({ people, rooms }, toCome)
    .flatMap(({ userId, days }) => days.map((span) => ({ ...span, userId })))
    .sort((a, b) => a.from.localeCompare(b.from));
  const unhousedIds = occupancyOf({ people, rooms }, toCome)
    .flatMap(({ residents }) => residents)
    .flatMap(({ userId, roomId }) => (roomId === undefined ? userId : []));
  const add = { label: t('Add room'), onPress: () => setSheet({}) };

  return (
    <Screen add={isAdmin && rooms.length < LIMITS.rooms ? add : undefined}>
      <ResplitPrompt />
      {isAdmin && <RentByRoom />}
      {people
        .filter(({ userId }) => unhousedIds.includes(userId))
        .map((member) => (
          <RoomRow
            key={member.userId}
            member={member}
            title={nameOf(member.userId)}
          />
        ))}
      {rooms.length === 0 ? (
        <EmptyState
          icon="bed-outline"
          hint={t(
            'If rooms differ, the admin lists them here, each with its rent.',
          )}
        />
      ) : (
        <Panel>
          {rooms.map((room) => (
            <Card
              key={room.id}
              title={room.name}
              subtitle={
                tenancies
                  .filter(({ roomId }) => roomId === room.id)
                  .map((span) =>
                    describeTenancy(nameOf(span.userId), span, today),
                  )
                  .join('\n') || t('Empty|a room')
              }
              right={<Figure amount={money(room.rentMinor)} />}
              onPress={isAdmin ? () => setSheet({ room }) : undefined}
            />
          ))}
        </Panel>
      )}
      <EmptyRoomCards />
      <Moves hasRooms={rooms.length > 1} />
      {sheet && <RoomSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
