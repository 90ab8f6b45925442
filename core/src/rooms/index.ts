export * from './occupancy.ts';
export * from './planned-days.ts';
export * from './sub-lets.ts';
export * from './tenancy.ts';
