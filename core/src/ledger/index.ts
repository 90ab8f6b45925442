export * from './audit.ts';
export * from './ledger-state.ts';
export * from './merged-ledger.ts';
export * from './plan.ts';
export * from './settling.ts';
export * from './statement.ts';
export * from './tally.ts';
