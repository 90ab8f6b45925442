export { FlatSetupScreen as FlatSetup } from '../auth/flat-setup-screen';
