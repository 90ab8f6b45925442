import type { Routes } from '../route';

export type RemindersParams = {
  Reminders: undefined;
  ReminderEditor: { reminderId?: string } | undefined;
};

export const remindersRoutes: Routes<RemindersParams> = {
  Reminders: { title: 'Reminders', path: 'reminders' },
  ReminderEditor: {
    title: (params) => (params?.reminderId ? 'Edit reminder' : 'New reminder'),
    path: 'reminders/edit',
  },
};
