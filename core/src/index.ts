export * from './calendar/index.ts';
export * from './chores/index.ts';
export * from './contract/index.ts';
export * from './money/index.ts';
export * from './reminders/index.ts';
export * from './rule-error.ts';
export * from './xp/index.ts';
