import type { Routes } from '../route';

export type AuthParams = { SignIn: undefined; Reset: undefined };

export const signedOutRoutes: Routes<AuthParams> = {
  SignIn: { title: 'Sign in', path: 'sign-in' },
  Reset: { title: 'Reset password', path: 'reset' },
};
