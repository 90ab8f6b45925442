export * from './phrase.ts';
export * from './translate.ts';
