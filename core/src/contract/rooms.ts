import { z } from 'zod';
import { flaw, msg } from '../language/index.ts';
import { dayField, idField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

const RENT_MESSAGE = flaw(
  'badRent',
  'A room’s rent must be a whole number of minor units, from 1 to {most, number}',
  { most: LIMITS.amountMinor },
);

export const newRoomSchema = z.object({
  name: textField(msg('Name'), LIMITS.nameLength),
  rentMinor: z
    .int(RENT_MESSAGE)
    .min(1, RENT_MESSAGE)
    .max(LIMITS.amountMinor, RENT_MESSAGE),
});
export type NewRoom = z.infer<typeof newRoomSchema>;

export const roomEditSchema = newRoomSchema.partial();
export type RoomEdit = z.infer<typeof roomEditSchema>;

export const roomSchema = z.object({
  id: idField,
  name: z.string(),
  rentMinor: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

/** Null is "pays no rent". */
export const roomIdField = idField.nullable();

/** It holds until the next move, and no longer than one stay. */
export const roomMoveSchema = z.object({
  /** Null is "from the start". */
  from: dayField.nullable(),
  roomId: roomIdField,
});
export type RoomMove = z.infer<typeof roomMoveSchema>;

export const roomChoiceSchema = z.object({
  roomId: roomIdField,
  /** Left out: all of the latest stay. */
  from: dayField.optional(),
});
export type RoomChoice = z.infer<typeof roomChoiceSchema>;
