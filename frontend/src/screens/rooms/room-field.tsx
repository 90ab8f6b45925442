import { flaw, roomsToChooseFrom, t, type RoomOnOffer } from '@flatmate/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as z from 'zod';
import { useFlat, useSection } from '../../api/flat';
import { SelectField, type Binding } from '../../components';
import { joinParts } from '../wording';

type RoomAnswer = string | null | undefined;

/** In a flat with rooms it must be answered: a room, or null for "pays no rent". */
export function roomAnswerField(
  rooms: RoomOnOffer[],
): z.ZodType<RoomAnswer, RoomAnswer> {
  return z
    .custom<RoomAnswer>()
    .refine(
      (roomId) => roomId !== undefined || rooms.length === 0,
      flaw('noRoomChosen', 'Choose a room, or “Pays no rent”'),
    );
}

export function firstFreeRoomId(rooms: RoomOnOffer[]): string | undefined {
  return rooms.find(({ isFree }) => isFree)?.id;
}

export function useRoomsOnOffer(): RoomOnOffer[] {
  return roomsToChooseFrom({
    people: useSection('members'),
    rooms: useFlat().rooms,
  });
}

interface RoomFieldProps {
  rooms: RoomOnOffer[];
  money: (amountMinor: number) => string;
}

/** It needs no open flat, and is not drawn in a flat without rooms. */
export function RoomField<Values extends FieldValues, Output>({
  rooms,
  money,
  ...binding
}: Binding<Values, Output> & RoomFieldProps): ReactNode {
  if (rooms.length === 0) return null;
  const options = rooms.map(({ id, name, rentMinor, isFree }) => ({
    value: id,
    label: joinParts(name, money(rentMinor)),
    detail: isFree
      ? t('Free|a room that nobody has')
      : t('Taken|a room that somebody has'),
  }));
  return (
    <SelectField
      {...binding}
      label={t('Room')}
      options={[...options, { value: null, label: t('Pays no rent') }]}
    />
  );
}
