export * from './timing.ts';
export * from './unsent.ts';
export * from './agenda.ts';
export { reminderEdited, reminderSet } from '../activity/reminders.ts';
