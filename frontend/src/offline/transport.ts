import type { ErrorAnswer } from '@flatmate/core';

export interface ApiRequest {
  /** GET unless given. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** For a body that is a file's bytes rather than JSON. */
  contentType?: string;
  /** For an answer that is a file's bytes. */
  responseType?: 'blob';
  timeoutMs?: number;
  idempotencyKey?: string;
}

/** Resolves with a 2xx answer's body, and otherwise rejects with an `ApiError`. */
export type Send = <Answer>(request: ApiRequest) => Promise<Answer>;

/** An HTTP status, or why there was no answer from a Flatmate server. */
export type FailureStatus = number | 'unreachable' | 'timeout';

/** Its message is fit to show. */
export class ApiError extends Error {
  readonly status: FailureStatus;
  readonly answer: ErrorAnswer;

  constructor(status: FailureStatus, answer: ErrorAnswer) {
    super(answer.message);
    this.status = status;
    this.answer = answer;
  }
}

export function failedWith(
  error: unknown,
  ...statuses: FailureStatus[]
): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function wentUnanswered(error: unknown): boolean {
  return failedWith(error, 'unreachable', 'timeout');
}

/** The server judged the request itself, so sending it again would change nothing. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}
