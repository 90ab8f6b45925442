export * from './known-rows.ts';
export * from './matching.ts';
export * from './pacing.ts';
export * from './read-file.ts';
export * from './rows.ts';
export * from './text-cells.ts';
export * from './write-file.ts';
