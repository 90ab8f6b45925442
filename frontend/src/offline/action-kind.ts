import type { FlatSnapshot } from '@flatmate/core';
import type { ApiRequest } from './transport';

/** A write that can wait for a connection. Its payload is stored as JSON. */
export interface ActionKind<Payload, Answer = unknown> {
  request(payload: Payload): ApiRequest;
  /** The row to mark while the action cannot be sent. */
  rowId?(payload: Payload): string;
  /**
   * Shows the action on top of the last sync, keeping untouched rows as they are.
   * The snapshot may already hold the action's effect, and then must come back unchanged.
   */
  apply(snapshot: FlatSnapshot, payload: Payload, userId: string): FlatSnapshot;
  /** What to tell the user about a 2xx answer, such as that someone else was first. */
  notice?(
    answer: Answer,
    context: { payload: Payload; snapshot: FlatSnapshot; userId: string },
  ): string | null;
}
