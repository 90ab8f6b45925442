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

export const TOO_MANY_ROOMS = flaw(
  'tooManyRooms',
  'A flat can have at most {most} rooms',
  { most: LIMITS.rooms },
);
const NO_ROOMS = flaw('emptyRoomPlan', 'List at least one room');

export const roomPlanSchema = z.object({
  /** One whose name is listed already takes that room's place. */
  rooms: z
    .array(newRoomSchema.extend({ userId: idField.optional() }), NO_ROOMS)
    .min(1, NO_ROOMS)
    .max(LIMITS.rooms, TOO_MANY_ROOMS),
});
export type RoomPlan = z.infer<typeof roomPlanSchema>;

export const roomSwapSchema = z.object({
  userId: idField,
  withUserId: idField,
  from: dayField,
});
export type RoomSwap = z.infer<typeof roomSwapSchema>;

export const replacementSchema = z.object({
  movedOut: dayField,
  movedIn: dayField,
  /** Who comes, if they are a member already. */
  byUserId: idField.optional(),
  /** In place of `byUserId`: adds them by name. */
  displayName: textField(msg('Name|of a person'), LIMITS.nameLength).optional(),
});
export type Replacement = z.infer<typeof replacementSchema>;

/** Stands for someone who is yet to be added. */
const plannedPersonField = z.union([idField, z.literal('newcomer')]);

const plannedDaysSchema = z.object({
  userId: plannedPersonField,
  /** Then `movedIn` begins another stay. */
  comesBack: z.boolean().optional(),
  movedIn: dayField.nullish(),
  movedOut: dayField.nullish(),
  room: roomChoiceSchema.optional(),
  /** The absence that goes, or that `absence` replaces. */
  absenceId: idField.optional(),
  absence: z
    .object({
      from: dayField,
      to: dayField,
      letTo: plannedPersonField.optional(),
    })
    .optional(),
});
/** A change to someone's days that has not been made yet. */
export type PlannedDays = z.infer<typeof plannedDaysSchema>;

export const dayPlanSchema = z.object({
  changes: z.array(plannedDaysSchema).max(LIMITS.activeMembers),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

export const roomOnOfferSchema = roomSchema.extend({ isFree: z.boolean() });
export type RoomOnOffer = z.infer<typeof roomOnOfferSchema>;
