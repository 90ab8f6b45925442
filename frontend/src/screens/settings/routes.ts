import type { Routes } from '../../navigation/types';
import { SettingsScreen } from './settings-screen';

export type SettingsParams = { Settings: undefined };

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { screen: SettingsScreen, title: 'Settings', path: 'settings' },
};
