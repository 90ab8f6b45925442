import { z } from 'zod';
import { idField, instantField, lineField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

const emailField = textField('E-mail', LIMITS.emailLength)
  .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
  .regex(
    /^[^@,;:<>()[\]"\\]+@[^@,;:<>()[\]"\\]+\.[^@,;:<>()[\]"\\.]{2,}$/,
    'Enter a valid e-mail address',
  );

// bcrypt reads 72 bytes; anything after them would be silently ignored.
const passwordField = z
  .string('Password is required')
  .min(1, 'Password is required')
  .normalize('NFC')
  .refine(
    (password) => !password.includes('\0'),
    'Password contains a character that cannot be saved',
  )
  .refine(
    (password) =>
      new TextEncoder().encode(password).length <= LIMITS.passwordBytes,
    `Password can be at most ${LIMITS.passwordBytes} bytes`,
  );

const newPasswordField = passwordField.min(
  LIMITS.passwordMinLength,
  `Password needs at least ${LIMITS.passwordMinLength} characters`,
);

const displayNameField = textField('Name', LIMITS.nameLength);

const asCode = (typed: string): string =>
  typed.replace(/[\s-]/g, '').toUpperCase();

export const signUpSchema = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
  /** Needed only where the server takes invited people alone. */
  inviteCode: lineField('Invite code', 40).overwrite(asCode).optional(),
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
    code: textField('Code', 40).overwrite(asCode).optional(),
    password: newPasswordField.optional(),
  })
  .refine(
    ({ code, password }) => code === undefined || password !== undefined,
    {
      path: ['password'],
      message: 'Password is required',
    },
  )
  .refine(
    ({ code, password }) => password === undefined || code !== undefined,
    {
      path: ['code'],
      message: 'Code is required',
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
  pushToken: textField('Push token', 200).nullable().optional(),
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
