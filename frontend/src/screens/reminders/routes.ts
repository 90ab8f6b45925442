import type { Routes } from '../../navigation/types';

export type RemindersParams = Record<never, never>;

export const remindersRoutes: Routes<RemindersParams> = {};
