export * from './voting.ts';
