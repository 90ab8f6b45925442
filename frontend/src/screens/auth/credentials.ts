import { LIMITS, t } from '@flatmate/core';
import { createStore, type Store } from '../../offline/store';

export const emailInput = () =>
  ({
    label: t('E-mail'),
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  }) as const;

export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

export const replacementPasswordInput = () =>
  ({
    ...PASSWORD_INPUT,
    label: t('New password'),
    hint: t(
      'At least {count} characters. Your other devices will be signed out.',
      { count: LIMITS.passwordMinLength },
    ),
    autoComplete: 'new-password',
  }) as const;

/** Handed from Sign in to Reset; not as params, which would put them in the browser's address. */
export const typedAtSignIn: Store<{ email: string; serverUrl: string } | null> =
  createStore<{
    email: string;
    serverUrl: string;
  } | null>(null);
