import type { PlannedPayment } from '../contract/entries.ts';
import type { Couple } from '../contract/ledger.ts';
import { t } from '../language/translate.ts';
import type { Sentences } from './sentences.ts';

export interface PotEvents {
  potStarted: { name: string };
  potRenamed: { name: string; formerName: string };
  potClosed: { name: string };
  centsEvened: { entryId: string };
  settlingTogether: { userIds: Couple };
  settlingApart: { userIds: Couple };
  debtKept: PlannedPayment;
}

export const POT_SENTENCES: Sentences<PotEvents> = {
  potStarted: ({ name }, { actor }) => ({
    text: t('{actor} started the pot “{name}”', { actor, name }),
  }),
  potRenamed: ({ name, formerName }, { actor }) => ({
    text: t('{actor} renamed the pot “{formerName}” to “{name}”', {
      actor,
      name,
      formerName,
    }),
  }),
  potClosed: ({ name }, { actor }) => ({
    text: t('{actor} closed the pot “{name}”', { actor, name }),
  }),
  centsEvened: (_, { actor }) => ({
    text: t('{actor} evened out the cents', { actor }),
  }),
  settlingTogether: ({ userIds: [first, second] }, { actor, name }) => ({
    text: t('{actor} said that {first} and {second} settle together', {
      actor,
      first: name(first),
      second: name(second),
    }),
  }),
  settlingApart: ({ userIds: [first, second] }, { actor, name }) => ({
    text: t(
      '{actor} said that {first} and {second} no longer settle together',
      {
        actor,
        first: name(first),
        second: name(second),
      },
    ),
  }),
  debtKept: ({ fromId, toId, amountMinor }, { actor, name, money }) => ({
    text: t('{actor} kept the {amount} that {debtor} owes {creditor}', {
      actor,
      amount: money(amountMinor),
      debtor: name(fromId),
      creditor: name(toId),
    }),
  }),
};
