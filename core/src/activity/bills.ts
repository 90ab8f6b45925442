import type { Sentences } from './sentences.ts';

export interface BillEvents {
  billPaused: { description: string };
}

export const BILL_SENTENCES: Sentences<BillEvents> = {
  billPaused: ({ description }) => ({ text: `paused “${description}”` }),
};
