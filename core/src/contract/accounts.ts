import { z } from 'zod';
import { flaw } from '../language/phrase.ts';
import { msg } from '../language/translate.ts';
import { idField, instantField, lineField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

const emailField = textField(msg('E-mail'), LIMITS.emailLength)
  .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
  .regex(
    /^[^@,;:<>()[\]"\\]+@[^@,;:<>()[\]"\\]+\.[^@,;:<>()[\]"\\.]{2,}$/,
    flaw('notAnEmail', 'Enter a valid e-mail address'),
  );

const PASSWORD_REQUIRED = flaw('passwordRequired', 'Password is required');

// bcrypt reads 72 bytes; anything after them would be silently ignored.
const passwordField = z
  .string(PASSWORD_REQUIRED)
  .min(1, PASSWORD_REQUIRED)
  .normalize('NFC')
  .refine(
    (password) => !password.includes('\0'),
    flaw(
      'passwordUnsavable',
      'Password contains a character that cannot be saved',
    ),
  )
  .refine(
    (password) =>
      new TextEncoder().encode(password).length <= LIMITS.passwordBytes,
    flaw('passwordTooLong', 'Password can be at most {limit} bytes', {
      limit: LIMITS.passwordBytes,
    }),
  );

const newPasswordField = passwordField.min(
  LIMITS.passwordMinLength,
  flaw('passwordTooShort', 'Password needs at least {limit} characters', {
    limit: LIMITS.passwordMinLength,
  }),
);

const displayNameField = textField(msg('Name|of a person'), LIMITS.nameLength);

const asCode = (typed: string): string =>
  typed.replace(/[\s-]/g, '').toUpperCase();

export const signUpSchema = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
  /** Needed only where the server takes invited people alone. */
  inviteCode: lineField(msg('Invite code'), 40).overwrite(asCode).optional(),
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailField,
  password: passwordField,
});
export type SignInInput = z.infer<typeof signInSchema>;

/** The address alone asks for a code; with `code` and `password` it sets the password. */
export const resetSchema = z
  .object({
    email: emailField,
    code: textField(msg('Code'), 40).overwrite(asCode).optional(),
    password: newPasswordField.optional(),
  })
  .refine(
    ({ code, password }) => code === undefined || password !== undefined,
    {
      path: ['password'],
      message: PASSWORD_REQUIRED,
    },
  )
  .refine(
    ({ code, password }) => password === undefined || code !== undefined,
    {
      path: ['code'],
      message: flaw('codeRequired', 'Code is required'),
    },
  );
export type ResetInput = z.infer<typeof resetSchema>;

export const resetAnswerSchema = z.object({
  message: z.string(),
  /** False when whoever runs the server has to pass the code on. */
  isMailed: z.boolean(),
});
export type ResetAnswer = z.infer<typeof resetAnswerSchema>;

export const passwordChangeSchema = z.object({
  current: passwordField,
  password: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const emailChangeSchema = z.object({
  current: passwordField,
  email: emailField,
});
export type EmailChange = z.infer<typeof emailChangeSchema>;

export const deletionOutlookSchema = z.object({
  /** Sentences on open balances, the next admin, and flats that would be erased. */
  consequences: z.array(z.string()),
  hasBalance: z.boolean(),
});
export type DeletionOutlook = z.infer<typeof deletionOutlookSchema>;

export const accountEditSchema = z.object({
  displayName: displayNameField.optional(),
  pushToken: textField(msg('Push token'), 200).nullable().optional(),
});
export type AccountEdit = z.infer<typeof accountEditSchema>;

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  pushToken: z.string().nullable(),
  createdAt: instantField,
  /** The flat that the user is an active member of. */
  flatId: idField.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
