import type { Routes } from '../route';

export type PeopleParams = {
  JoinRotations: { userId: string };
};

export const peopleRoutes: Routes<PeopleParams> = {
  JoinRotations: {
    title: 'Add to rotations',
    path: 'chores/add-to-rotations/:userId',
  },
};
