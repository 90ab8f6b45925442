export * from './attached.ts';
export * from './categories.ts';
export * from './search.ts';
export * from './spending.ts';
