import type { Routes } from '../route';

export type SetupParams = {
  FlatSetup: undefined;
};

export const setupRoutes: Routes<SetupParams> = {
  FlatSetup: { title: 'Flat setup', path: 'setup' },
};
