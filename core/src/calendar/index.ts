export * from './day.ts';
export * from './names.ts';
export * from './schedule.ts';
export * from './wording.ts';
export * from './zone.ts';
