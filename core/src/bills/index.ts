export * from './bill-cost.ts';
export * from './bill-duties.ts';
export * from './bill-posting.ts';
export * from './bill-terms.ts';
export * from './bill-timing.ts';
export * from './bill-wording.ts';
export * from './resplit.ts';
