import { setImmediate } from 'node:timers/promises';

/** The embedded database never waits for I/O, so during long work other requests get in only if let in. */
export function letOthersIn(): Promise<void> {
  return setImmediate();
}
