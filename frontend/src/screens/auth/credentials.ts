import { LIMITS } from '@flatmate/core';
import { createStore, type Store } from '../../offline/store';

export const EMAIL_INPUT = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

export const REPLACEMENT_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  label: 'New password',
  hint: `At least ${LIMITS.passwordMinLength} characters. Your other devices will be signed out.`,
  autoComplete: 'new-password',
} as const;

/** Handed from Sign in to Reset; not as params, which would put them in the browser's address. */
export const typedAtSignIn: Store<{ email: string; serverUrl: string } | null> =
  createStore<{
    email: string;
    serverUrl: string;
  } | null>(null);
