import type { Routes } from '../../navigation/types';
import { FlatSetupScreen } from './flat-setup-screen';
import { ResetScreen } from './reset-screen';
import { SignInScreen } from './sign-in-screen';

type SignedOutParams = { SignIn: undefined; Reset: undefined };
type SetupParams = { FlatSetup: undefined };
export type AuthParams = SignedOutParams & SetupParams;

export const signedOutRoutes: Routes<SignedOutParams> = {
  SignIn: { screen: SignInScreen, title: 'Sign in', path: 'sign-in' },
  Reset: { screen: ResetScreen, title: 'Reset password', path: 'reset' },
};

export const setupRoutes: Routes<SetupParams> = {
  FlatSetup: { screen: FlatSetupScreen, title: 'Flat setup', path: 'setup' },
};
