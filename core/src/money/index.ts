export * from './currency.ts';
export * from './ledger-state.ts';
