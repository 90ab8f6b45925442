import {
  decidersFor,
  mayChangeCost,
  offeredTo,
  sumOf,
  t,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSection, useSnapshot } from '../../../api/flat';
import { Card, Chevron } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAuthority, useWording } from '../wording';
import { describeWait, moreOrLess } from './offer-words';

function OffersCard(): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const { myId, nameOf, money } = useWording();
  const members = useSection('members');
  const { resplits = [], offered = [] } = useSection('ledger');
  const count = sumOf(
    resplits.map((offers) =>
      mayChangeCost(offers, authority) ? offers.count : 0,
    ),
  );
  const changeMinor = offeredTo(offered, myId);
  if (count === 0 && changeMinor === 0) return null;

  const deciders = decidersFor(offered, myId, {
    members,
    adminId: authority.adminId,
  });
  const words =
    count === 0
      ? {
          title: t('Your share would change'),
          subtitle: describeWait(
            { changeMinor, waitingFor: deciders.map(nameOf) },
            money,
          ),
        }
      : {
          title: t(
            '{count, plural, one {# expense would now split differently} other {# expenses would now split differently}}',
            { count },
          ),
          subtitle:
            changeMinor === 0
              ? undefined
              : t('Your share: {change}|€5.00 more', {
                  change: moreOrLess(changeMinor, money),
                }),
        };
  return (
    <Card
      dense
      icon="calendar-sync-outline"
      {...words}
      right={<Chevron />}
      onPress={() => navigation.navigate('Resplit')}
    />
  );
}

export function useHasOffers(): boolean {
  return useSnapshot(({ ledger }) => ledger.resplits !== undefined);
}

/** Shows while there are offers that I decide, or that would change my share. */
export function ResplitPrompt(): ReactNode {
  return useHasOffers() && <OffersCard />;
}
