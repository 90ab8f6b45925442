import type { SessionState } from '../db/queries/sessions.ts';

/** Who is making a request, as their session said when it arrived. */
export interface Caller extends SessionState {
  idempotency: { key: string; requestHash: string } | null;
}
