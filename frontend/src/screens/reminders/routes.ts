import type { Routes } from '../../navigation/types';
import { ReminderEditorScreen } from './reminder-editor-screen';
import { RemindersScreen } from './reminders-screen';

export type RemindersParams = {
  Reminders: undefined;
  ReminderEditor: { reminderId?: string } | undefined;
};

export const remindersRoutes: Routes<RemindersParams> = {
  Reminders: { screen: RemindersScreen, title: 'Reminders', path: 'reminders' },
  ReminderEditor: {
    screen: ReminderEditorScreen,
    title: (params) => (params?.reminderId ? 'Edit reminder' : 'New reminder'),
    path: 'reminders/edit',
  },
};
