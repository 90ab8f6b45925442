export * from './api-client.ts';
export * from './test-database.ts';
export * from './test-server.ts';
