import type { Language } from '@flatmate/core';
import type { SessionState } from '../db/queries/sessions.ts';

/** Who is making a request, as their session said when it arrived. */
export interface Caller extends SessionState {
  /** What the request asked to be answered in. */
  language: Language;
  idempotency: { key: string; requestHash: string } | null;
}
