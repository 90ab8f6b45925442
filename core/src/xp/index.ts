export * from './xp.ts';
