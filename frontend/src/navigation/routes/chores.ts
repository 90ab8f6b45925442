import type { Routes } from '../route';

export type ChoresParams = {
  Chore: { choreId: string };
  ChoreEditor: { choreId?: string } | undefined;
};

export const choresRoutes: Routes<ChoresParams> = {
  Chore: { title: 'Chore', path: 'chores/:choreId' },
  ChoreEditor: {
    title: (params) => (params?.choreId ? 'Edit chore' : 'New chore'),
    path: 'chores/editor',
  },
};
