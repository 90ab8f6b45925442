export { choreEditedEvent } from './chores.ts';
export * from './events.ts';
export * from './sentences.ts';
