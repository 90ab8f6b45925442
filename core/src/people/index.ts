export * from './claims.ts';
export * from './invites.ts';
export * from './leavers.ts';
export * from './names.ts';
export * from './presence.ts';
export * from './since-the-tap.ts';
export * from './stays.ts';
export * from './uniting.ts';
