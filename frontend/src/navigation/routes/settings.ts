import type { Routes } from '../route';

export type SettingsParams = { Settings: undefined };

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { title: 'Settings', path: 'settings' },
};
