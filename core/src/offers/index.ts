export * from './day-change.ts';
export * from './differences.ts';
export * from './fresh-count.ts';
export * from './outcome.ts';
export * from './roster.ts';
