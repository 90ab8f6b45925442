import type { Routes } from '../../navigation/types';

export type HomeParams = Record<never, never>;

export const homeRoutes: Routes<HomeParams> = {};
