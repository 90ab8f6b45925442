export { RemindersScreen as Reminders } from './reminders-screen';
export { ReminderEditorScreen as ReminderEditor } from './reminder-editor-screen';
