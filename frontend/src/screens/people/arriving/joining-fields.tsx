import { t, type Day, type Invite } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useJoiningPreview } from '../../../api/flats';
import { moneyIn } from '../../../api/money';
import { Note, useZodForm } from '../../../components';
import {
  firstFreeRoomId,
  roomAnswerField,
  RoomField,
} from '../../rooms/room-field';
import { isDay } from '../span-fields';
import { firstDayAnswer, FirstDayField } from './first-day-field';

interface Joining {
  movedIn?: Day | null;
  roomId?: string | null;
}

/** In a flat that has entries a wrong first day costs money, so none is preselected. A claimed name has its answers already. */
export function useJoiningForm(
  { hasEntries, rooms = [] }: Invite,
  isNew: boolean,
): UseFormReturn<Joining, unknown, Joining> {
  return useZodForm<Joining, Joining>(
    isNew
      ? z.object({ movedIn: firstDayAnswer, roomId: roomAnswerField(rooms) })
      : z.object({}),
    { movedIn: hasEntries ? undefined : null, roomId: firstFreeRoomId(rooms) },
  );
}

interface JoiningFieldsProps {
  code: string;
  invite: Invite;
  control: Control<Joining, unknown, Joining>;
}

export function JoiningFields({
  code,
  invite: { hasEntries, rooms = [], money: currency },
  control,
}: JoiningFieldsProps): ReactNode {
  const [movedIn, roomId] = useWatch({ control, name: ['movedIn', 'roomId'] });
  const changeMinor = useJoiningPreview(
    { code, movedIn, roomId },
    !!hasEntries && (movedIn === null || isDay(movedIn)),
  );
  const money = currency && moneyIn(currency).money;
  return (
    <>
      <FirstDayField
        control={control}
        name="movedIn"
        label={t('When do you move in?')}
      />
      {money && <RoomField name="roomId" {...{ control, rooms, money }} />}
      {money && changeMinor > 0 && (
        <Note
          text={t(
            'Your part of the bills that are already posted would be {amount}.',
            { amount: money(changeMinor) },
          )}
        />
      )}
    </>
  );
}
