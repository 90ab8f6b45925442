import { t } from '../language/translate.ts';
import type { NoticeEntries } from './entry.ts';

export interface SettlingNotices {
  debtNudged: { amountMinor: number };
}

export const SETTLING_NOTICES: NoticeEntries<SettlingNotices> = {
  debtNudged: {
    kind: 'nudge',
    title: ({ amountMinor }, { money }) =>
      t('Please settle up: {amount}', { amount: money(amountMinor) }),
    stillMatters: ({ snapshot, readerId }) =>
      snapshot.ledger.plan.some(({ fromId }) => fromId === readerId),
  },
};
