export { SignInScreen as SignIn } from './sign-in-screen';
export { ResetScreen as Reset } from './reset-screen';
