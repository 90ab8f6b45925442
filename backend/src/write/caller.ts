import type { SessionState } from '../db/queries/sessions.ts';

/** Who is making a request, as their session said when it arrived. */
export interface Caller extends SessionState {
  sessionId: string;
  idempotency: { key: string; requestHash: string } | null;
}
