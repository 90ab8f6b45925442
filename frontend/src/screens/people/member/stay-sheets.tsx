import { changedFields, dayField, t, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { useEditMember, useMoveBack } from '../../../api/people';
import {
  DayField,
  FormSheet,
  useSubmit,
  useZodForm,
} from '../../../components';
import { DayChanges } from '../../expenses/resplit/day-changes';
import {
  firstFreeRoomId,
  roomAnswerField,
  RoomField,
  useRoomsOnOffer,
} from '../../rooms/room-field';
import { FirstDayField } from '../arriving/first-day-field';

interface StaySheetProps {
  member: Member;
  onClose: () => void;
}

const livingHere = z.object({
  movedIn: dayField.nullable(),
  movedOut: z.string(),
});
const movedAway = livingHere.extend({ movedOut: dayField });

/** Corrects the latest stay. Someone who still lives here gets a last day by moving out. */
export function StaySheet({ member, onClose }: StaySheetProps): ReactNode {
  const today = useToday();
  const hasLeft = member.status === 'left';
  const edit = useEditMember(member.userId);
  const [opened] = useState({
    movedIn: member.stays.at(-1)?.from ?? null,
    movedOut: member.stays.at(-1)?.to ?? '',
  });
  const form = useZodForm(hasLeft ? movedAway : livingHere, opened);
  const typed = { ...opened, ...useWatch({ control: form.control }) };
  const submission = useSubmit(
    form,
    (dates) => edit.run(changedFields(opened, dates)),
    onClose,
  );
  return (
    <FormSheet
      title={t('Days lived here')}
      submission={submission}
      onClose={onClose}
    >
      <FirstDayField
        control={form.control}
        name="movedIn"
        label={t('Moved in')}
      />
      {hasLeft && (
        <DayField
          control={form.control}
          name="movedOut"
          label={t('Last day')}
          max={today}
        />
      )}
      <DayChanges
        changes={[{ userId: member.userId, ...changedFields(opened, typed) }]}
      />
    </FormSheet>
  );
}

export function MoveBackSheet({ member, onClose }: StaySheetProps): ReactNode {
  const rooms = useRoomsOnOffer();
  const { money } = useMoney();
  const form = useZodForm(
    z.object({ movedIn: dayField, roomId: roomAnswerField(rooms) }),
    { movedIn: useToday(), roomId: firstFreeRoomId(rooms) },
  );
  const { control } = form;
  const [movedIn, roomId] = useWatch({ control, name: ['movedIn', 'roomId'] });
  const submission = useSubmit(form, useMoveBack(member.userId).run, onClose);
  return (
    <FormSheet
      title={t('Move back in')}
      submission={submission}
      submitLabel={t('Move in')}
      onClose={onClose}
    >
      <DayField control={control} name="movedIn" label={t('First day')} />
      <RoomField name="roomId" {...{ control, rooms, money }} />
      <DayChanges
        changes={[
          {
            userId: member.userId,
            comesBack: true,
            movedIn,
            room: roomId === undefined ? undefined : { roomId },
          },
        ]}
      />
    </FormSheet>
  );
}
