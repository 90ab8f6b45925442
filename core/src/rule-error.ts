import { say, type Phrase } from './language/phrase.ts';

export type RuleErrorKind =
  | 'invalid'
  | 'unauthenticated'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'tooLarge'
  | 'tooFast';

/** A refusal whose message is fit to show. `details` join the message in the API's answer. */
export class RuleError extends Error {
  readonly kind: RuleErrorKind;
  readonly phrase: Phrase;
  readonly details: RuleErrorDetails;

  constructor(
    kind: RuleErrorKind,
    phrase: Phrase,
    details: RuleErrorDetails = {},
  ) {
    super(say(phrase));
    this.phrase = phrase;
    this.kind = kind;
    this.details = details;
  }
}

export interface RuleErrorDetails {
  field?: string;
  /** The same request goes through with `?confirm=true`. */
  needsConfirmation?: true;
  /** What an idempotency key stored when it was first used. */
  saved?: unknown;
}

/** Null when a rule refuses the work. Any other failure is a bug, and is thrown on. */
export function unlessRefused<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** For lookups that the surrounding logic guarantees; a miss is a bug, not bad input. */
export function required<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) {
    throw new Error('A required value is missing');
  }
  return value;
}
