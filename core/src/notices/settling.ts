import type { Day } from '../calendar/day.ts';
import { t } from '../language/translate.ts';
import { partnerOf } from '../ledger/couples.ts';
import type { NoticeEntries } from './entry.ts';

export interface SettlingNotices {
  debtNudged: { amountMinor: number };
  settlingTogether: { partnerId: string };
  settlingApart: { partnerId: string };
  paymentAsked: { description: string; amountMinor: number };
  shareChanged: {
    description: string;
    amountMinor: number;
    shareMinor: number;
    from: Day;
  };
}

export const SETTLING_NOTICES: NoticeEntries<SettlingNotices> = {
  debtNudged: {
    kind: 'nudge',
    title: ({ amountMinor }, { money }) =>
      t('Please settle up: {amount}', { amount: money(amountMinor) }),
  },
  settlingTogether: {
    kind: 'money',
    title: ({ partnerId }, { name }) =>
      t('You and {name} now settle together', { name: name(partnerId) }),
    stillMatters: ({ snapshot, readerId }) =>
      partnerOf(readerId, snapshot.ledger.couples) !== null,
  },
  settlingApart: {
    kind: 'money',
    title: ({ partnerId }, { name }) =>
      t('You and {name} no longer settle together', { name: name(partnerId) }),
    stillMatters: ({ params, snapshot, readerId }) =>
      partnerOf(readerId, snapshot.ledger.couples) !== params.partnerId,
  },
  paymentAsked: {
    kind: 'bill',
    title: ({ description, amountMinor }, { money }) =>
      t('“{description}”: {amount} is already recorded. Was it paid twice?', {
        description,
        amount: money(amountMinor),
      }),
    // It has a card of its own, which stays until it is answered.
    stillMatters: () => false,
  },
  shareChanged: {
    kind: 'money',
    title: ({ description, amountMinor, shareMinor, from }, { money, day }) =>
      t(
        'Your standing order “{description}” no longer matches: it pays {amount}, and your share for {day} is {share}',
        {
          description,
          amount: money(amountMinor),
          share: money(shareMinor),
          day: day(from),
        },
      ),
  },
};
