export { SettingsScreen as Settings } from './settings-screen';
