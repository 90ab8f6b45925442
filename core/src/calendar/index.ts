export * from './day.ts';
export * from './names.ts';
export { remember } from './remember.ts';
export * from './schedule.ts';
export * from './wording.ts';
export * from './zone.ts';
