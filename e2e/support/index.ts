export { expect } from '@playwright/test';
export * from './checks.ts';
export * from './fixtures.ts';
export * from './steps.ts';
export * from './taps.ts';
