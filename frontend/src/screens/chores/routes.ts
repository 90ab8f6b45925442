import type { Routes } from '../../navigation/types';
import { ChoreScreen } from './chore-screen';
import { ChoreEditorScreen } from './editor/editor-screen';
import { EvenOutScreen } from './even-out-screen';
import { FairnessScreen } from './fairness-screen';
import { JoinRotationsScreen } from './join-rotations-screen';
import { RotaScreen } from './rota-screen';

export type ChoresParams = {
  Chore: { choreId: string };
  ChoreEditor: { choreId?: string } | undefined;
  Rota: undefined;
  Fairness: undefined;
  EvenOut: undefined;
  JoinRotations: { userId: string };
};

export const choresRoutes: Routes<ChoresParams> = {
  Chore: { screen: ChoreScreen, title: 'Chore', path: 'chores/:choreId' },
  ChoreEditor: {
    screen: ChoreEditorScreen,
    title: (params) => (params?.choreId ? 'Edit chore' : 'New chore'),
    path: 'chores/editor',
  },
  Rota: { screen: RotaScreen, title: 'Rota', path: 'chores/rota' },
  Fairness: {
    screen: FairnessScreen,
    title: 'Fairness',
    path: 'chores/fairness',
  },
  EvenOut: {
    screen: EvenOutScreen,
    title: 'Even out the rota',
    path: 'chores/even-out',
  },
  JoinRotations: {
    screen: JoinRotationsScreen,
    title: 'Add to rotations',
    path: 'chores/add-to-rotations/:userId',
  },
};
