export * from './amount-format.ts';
export * from './amount-reading.ts';
export * from './currency.ts';
export * from './weights.ts';
