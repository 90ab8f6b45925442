export * from './occupancy.ts';
export * from './tenancy.ts';
