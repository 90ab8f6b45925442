import type { Routes } from '../route';
import { formerFlatRoutes, type FormerFlatParams } from './setup';

export type PeopleParams = FormerFlatParams & {
  FirstEvening: undefined;
  Member: { userId: string };
  Newcomer: { userId: string };
  Leaving: { userId: string };
  /** Mine, unless someone else is named. */
  Absences: { userId?: string } | undefined;
};

export const peopleRoutes: Routes<PeopleParams> = {
  FirstEvening: { title: 'Set up the flat', path: 'first-evening' },
  Member: { title: 'Flatmate', path: 'people/:userId' },
  Newcomer: { title: 'Moving in', path: 'people/:userId/moving-in' },
  Leaving: { title: 'Moving out', path: 'people/:userId/moving-out' },
  Absences: { title: 'Away', path: 'chores/away' },
  ...formerFlatRoutes,
};
