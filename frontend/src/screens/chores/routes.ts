import type { Routes } from '../../navigation/types';

export type ChoresParams = Record<never, never>;

export const choresRoutes: Routes<ChoresParams> = {};
