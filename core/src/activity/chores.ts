import type { Sentences } from './sentences.ts';

export interface ChoreEvents {
  choreAdded: { choreId: string; title: string };
}

export const CHORE_SENTENCES: Sentences<ChoreEvents> = {
  choreAdded: ({ title }) => ({ text: `added “${title}”` }),
};
