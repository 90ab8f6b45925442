export * from './adding.ts';
export * from './purchases.ts';
