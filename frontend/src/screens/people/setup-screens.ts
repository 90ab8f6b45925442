export { FlatSetupScreen as FlatSetup } from './arriving/flat-setup-screen';
export { FormerFlatScreen as FormerFlat } from './leaving/former-flat-screen';
