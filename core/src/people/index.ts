export * from './names.ts';
export * from './presence.ts';
export * from './stays.ts';
