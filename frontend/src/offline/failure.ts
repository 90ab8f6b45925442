import { RuleError, t } from '@flatmate/core';
import { ApiError } from './transport';

export function messageOf(error: unknown): string {
  return error instanceof ApiError || error instanceof RuleError
    ? error.message
    : t('Something went wrong. Try again.');
}

export function fieldOf(error: unknown): string | undefined {
  if (error instanceof ApiError) return error.answer.field;
  return error instanceof RuleError ? error.details.field : undefined;
}
