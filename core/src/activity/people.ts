import type { Sentences } from './sentences.ts';

export interface PeopleEvents {
  flatCreated: object;
}

export const PEOPLE_SENTENCES: Sentences<PeopleEvents> = {
  flatCreated: () => ({ text: 'created the flat' }),
};
