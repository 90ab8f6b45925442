export * from './api-client.ts';
export * from './test-database.ts';
export * from './test-server.ts';
export * from './postgres-cluster.ts';
export * from './samples.ts';
export * from './server-process.ts';
export * from './route-samples.ts';
export * from './inbox.ts';
