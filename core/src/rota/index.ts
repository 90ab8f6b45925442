export * from './even-out.ts';
export * from './fairness.ts';
export * from './forecast.ts';
export * from './rota.ts';
