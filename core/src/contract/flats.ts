import { z } from 'zod';
import { readTimeZone } from '../calendar/zone.ts';
import { findCurrency } from '../amounts/currency.ts';
import { flaw } from '../language/phrase.ts';
import { msg } from '../language/translate.ts';
import { readInviteCode } from '../people/invites.ts';
import { idField, instantField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';
import { movedInField } from './people.ts';
import { roomIdField, roomSchema } from './rooms.ts';
import { wheelSchema } from './wheels.ts';

export * from './people.ts';
export * from './rooms.ts';

/** No 0, O, 1 or I: they are misread. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

const flatNameField = textField(msg('Flat name'), LIMITS.nameLength);

const currencyField = z
  .string(flaw('currencyRequired', 'Currency is required'))
  .trim()
  .toUpperCase()
  .refine(
    (code) => findCurrency(code) !== undefined,
    flaw('notACurrency', 'Choose a currency by its ISO code, such as EUR'),
  );

const timeZoneField = z
  .string(flaw('timeZoneRequired', 'Time zone is required'))
  .overwrite((name) => readTimeZone(name.trim()) ?? '')
  .min(1, flaw('unknownTimeZone', 'Choose a time zone such as Europe/London'));

export const newFlatSchema = z.object({
  name: flatNameField,
  currency: currencyField,
  timeZone: timeZoneField.default('UTC'),
});
export type NewFlat = z.infer<typeof newFlatSchema>;

export const flatEditSchema = z.object({
  name: flatNameField.optional(),
  currency: currencyField.optional(),
  timeZone: timeZoneField.optional(),
  adminId: idField.optional(),
});
export type FlatEdit = z.infer<typeof flatEditSchema>;

export const joinSchema = z.object({
  code: z
    .string(flaw('inviteCodeRequired', 'Invite code is required'))
    .overwrite(readInviteCode)
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      flaw('notAnInviteCode', 'An invite code has {length} letters or digits', {
        length: INVITE_CODE_LENGTH,
      }),
    ),
  /** The unclaimed name that the joiner is. */
  as: idField.optional(),
  movedIn: movedInField,
  roomId: roomIdField.optional(),
});
export type JoinInput = z.infer<typeof joinSchema>;

export const flatSchema = z.object({
  id: idField,
  name: z.string(),
  currency: z.string(),
  currencyDecimals: z.int(),
  timeZone: z.string(),
  inviteCode: z.string(),
  adminId: idField,
  rooms: z.array(roomSchema),
  wheels: z.array(wheelSchema),
  createdAt: instantField,
});
export type Flat = z.infer<typeof flatSchema>;
