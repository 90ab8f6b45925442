export * from './newcomers.ts';
