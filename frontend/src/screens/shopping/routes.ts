import type { Routes } from '../../navigation/types';

export type ShoppingParams = Record<never, never>;

export const shoppingRoutes: Routes<ShoppingParams> = {};
