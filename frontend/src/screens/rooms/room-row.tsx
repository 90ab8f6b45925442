import { addDays, formatDay, ownRoomOn, t, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  useFlat,
  useIsAdmin,
  useMyId,
  useNameOf,
  useToday,
} from '../../api/flat';
import { useMoney } from '../../api/money';
import { useChooseRoom } from '../../api/rooms';
import {
  Card,
  Chevron,
  FormSheet,
  useSubmit,
  useZodForm,
} from '../../components';
import { DayChanges } from '../expenses/resplit/day-changes';
import {
  firstDayAnswer,
  FirstDayField,
} from '../people/arriving/first-day-field';
import { MoveOutlook } from './move-outlook';
import {
  firstFreeRoomId,
  roomAnswerField,
  RoomField,
  useRoomsOnOffer,
} from './room-field';

interface ChoiceProps {
  member: Member;
  /** Then the answer is for all of their stay. A later one must say from when, or it would rewrite the past. */
  isFirst: boolean;
  onClose: () => void;
}

function RoomChoiceSheet({
  member: { userId },
  isFirst,
  onClose,
}: ChoiceProps): ReactNode {
  const rooms = useRoomsOnOffer();
  const name = useNameOf()(userId);
  const { money } = useMoney();
  const choosing = useChooseRoom(userId);
  const form = useZodForm(
    z.object({ roomId: roomAnswerField(rooms), from: firstDayAnswer }),
    isFirst ? { roomId: firstFreeRoomId(rooms), from: null } : {},
  );
  const { control } = form;
  const [roomId, from] = useWatch({ control, name: ['roomId', 'from'] });
  const submission = useSubmit(
    form,
    (choice) =>
      choosing.run({
        roomId: choice.roomId ?? null,
        from: choice.from ?? undefined,
      }),
    onClose,
  );
  return (
    <FormSheet
      title={t('{name}’s room', { name })}
      submission={submission}
      onClose={onClose}
    >
      <RoomField name="roomId" {...{ control, rooms, money }} />
      <FirstDayField control={control} name="from" label={t('From when?')} />
      {roomId !== undefined && from === null && (
        <DayChanges changes={[{ userId, room: { roomId } }]} />
      )}
      {roomId !== undefined && !!from && (
        <MoveOutlook
          changes={[{ userId, room: { roomId, from } }]}
          around={() => [addDays(from, -1), from]}
        />
      )}
    </FormSheet>
  );
}

/** Someone's room, now and to come, which they or the admin change here. */
export function RoomRow({
  member,
  title = t('Room'),
}: {
  member: Member;
  title?: string;
}): ReactNode {
  const { rooms } = useFlat();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const mayChange = member.userId === useMyId() || isAdmin;
  const [isChoosing, setChoosing] = useState(false);
  if (rooms.length === 0) return null;

  const firstDay = member.stays.at(-1)?.from ?? today;
  const day = firstDay > today ? firstDay : today;
  const held = ownRoomOn(member, day);
  const nameOf = (roomId: typeof held): string =>
    roomId === null
      ? t('Pays no rent')
      : (rooms.find(({ id }) => id === roomId)?.name ?? t('No room yet'));
  const toCome = member.rooms.flatMap(({ from, roomId }) =>
    from && from > day
      ? t('From {day}: {room}', {
          day: formatDay(from, today),
          room: nameOf(roomId),
        })
      : [],
  );
  return (
    <>
      <Card
        icon="bed-outline"
        title={title}
        subtitle={[nameOf(held), ...toCome].join('\n')}
        {...(mayChange && {
          right: <Chevron />,
          onPress: () => setChoosing(true),
        })}
      />
      {isChoosing && (
        <RoomChoiceSheet
          member={member}
          isFirst={held === undefined}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
