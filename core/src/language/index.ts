export * from './languages.ts';
export * from './phrase.ts';
export * from './translate.ts';
