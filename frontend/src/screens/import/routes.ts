import type { Routes } from '../../navigation/types';

export type ImportParams = Record<never, never>;

export const importRoutes: Routes<ImportParams> = {};
