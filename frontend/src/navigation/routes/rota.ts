import type { Routes } from '../route';

export type RotaParams = {
  Rota: undefined;
  Fairness: undefined;
  EvenOut: undefined;
};

export const rotaRoutes: Routes<RotaParams> = {
  Rota: { title: 'Rota', path: 'chores/rota' },
  Fairness: {
    title: 'Fairness',
    path: 'chores/fairness',
  },
  EvenOut: {
    title: 'Even out the rota',
    path: 'chores/even-out',
  },
};
