import * as z from 'zod';
import { flaw, msg } from '../language/index.ts';
import { idField, instantField, lineField } from './fields.ts';
import { NOTICE_KINDS, PLAIN_SUBJECTS, type Subject } from './live.ts';

const MOST_KEYS = 500;

const subjectSchema: z.ZodType<Subject> = z.union([
  z.object({ type: z.enum(PLAIN_SUBJECTS), id: idField }),
  z.object({ type: z.literal('chore'), id: idField, turn: z.int() }),
]);

/** A message that its reader has not yet marked as seen. */
export const noticeSchema = z.object({
  key: z.string(),
  kind: z.enum(NOTICE_KINDS),
  code: z.string(),
  params: z.looseObject({}) as z.ZodType<object>,
  /** `code` and `params` in words. */
  title: z.string(),
  fireAt: instantField,
  subject: subjectSchema,
  fromId: idField.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesSeenSchema = z.object({
  keys: z
    .array(
      lineField(msg('A key'), 200),
      flaw('keysNotList', 'keys must be a list'),
    )
    .max(
      MOST_KEYS,
      flaw('tooManyNotices', 'At most {max} notices can be marked at once', {
        max: MOST_KEYS,
      }),
    ),
});
export type NoticesSeen = z.infer<typeof noticesSeenSchema>;

export const mailChoiceSchema = z.object({
  isOn: z.boolean(flaw('badIsOn', 'isOn must be true or false')),
  /** Turning mail on for an unconfirmed address mails a code, and is then repeated with it. */
  code: lineField(msg('The code'), 20).optional(),
  /** How you reach this server, for the links in your mails. By default, as this request did. */
  serverUrl: lineField(msg('The server’s address'), 200)
    .pipe(
      z.url({
        protocol: /^https?$/,
        error: flaw('badWebAddress', 'That is not a web address'),
      }),
    )
    .optional(),
});
export type MailChoice = z.infer<typeof mailChoiceSchema>;

export const mailStatusSchema = z.object({
  /** False on a server that sends no mail. */
  isAvailable: z.boolean(),
  isConfirmed: z.boolean(),
  isOn: z.boolean(),
});
export type MailStatus = z.infer<typeof mailStatusSchema>;

export const calendarFeedSchema = z.object({
  url: z.string().nullable(),
  /** The end of `url`, for a client that knows the server's address better than a server behind a proxy does. */
  path: z.string().nullable(),
});
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;
