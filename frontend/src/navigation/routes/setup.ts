import type { Routes } from '../route';

export type FormerFlatParams = { FormerFlat: { flatId: string } };
export type SetupParams = { FlatSetup: undefined } & FormerFlatParams;

/** Reached with or without a flat. */
export const formerFlatRoutes: Routes<FormerFlatParams> = {
  FormerFlat: { title: 'Former flat', path: 'former-flats/:flatId' },
};

export const setupRoutes: Routes<SetupParams> = {
  FlatSetup: { title: 'Flat setup', path: 'setup' },
  ...formerFlatRoutes,
};
