import { t } from '../language/translate.ts';
import type { NoticeEntries } from './entry.ts';

export interface BillNotices {
  amountAsked: { description: string };
  reviewAsked: { description: string };
}

export const BILL_NOTICES: NoticeEntries<BillNotices> = {
  amountAsked: {
    kind: 'bill',
    title: ({ description }) =>
      t('How much is “{description}” this time?', { description }),
    // It has a card of its own, which stays until it is answered.
    stillMatters: () => false,
  },
  reviewAsked: {
    kind: 'bill',
    title: ({ description }) =>
      t('“{description}” waits for your review', { description }),
    stillMatters: () => false,
  },
};
