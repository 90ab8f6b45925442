import { hash } from 'node:crypto';

/** Traces of imported rows store it, so a change needs a migration. */
export function digestOf(text: string): string {
  return hash('sha256', text, 'buffer').toString('base64', 0, 15);
}
