import type { Routes } from '../../navigation/types';

export type ProfileParams = Record<never, never>;

export const profileRoutes: Routes<ProfileParams> = {};
