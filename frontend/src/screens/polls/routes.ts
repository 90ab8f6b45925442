import type { Routes } from '../../navigation/types';

export type PollsParams = Record<never, never>;

export const pollsRoutes: Routes<PollsParams> = {};
