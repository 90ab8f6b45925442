import {
  formatSpan,
  inJoinOrder,
  mayChangeCost,
  sumDifferences,
  sumOf,
  t,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { useOffers } from '../../../api/offers';
import {
  Card,
  Column,
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
  Panel,
  Row,
  Text,
} from '../../../components';
import { joinParts } from '../../wording';
import { useAuthority } from '../wording';
import { Differences } from './differences';
import { DecisionButton, OfferPanel } from './offer-panel';

/** All that I decide, when there are several. */
function AllAtOnce(): ReactNode {
  const authority = useAuthority();
  const { resplits = [], offered = [] } = useSection('ledger');
  const joinOrder = useSection('members').map(({ userId }) => userId);
  const isMine = (offers: { createdBy: string }): boolean =>
    mayChangeCost(offers, authority);
  const count = sumOf(resplits.filter(isMine).map((offers) => offers.count));
  if (count < 2) return null;
  const expected = inJoinOrder(
    sumDifferences(offered.filter(isMine)),
    joinOrder,
  );
  return (
    <Panel
      title={t(
        '{count, plural, one {# expense in all} other {# expenses in all}}',
        { count },
      )}
    >
      {expected.length > 0 && (
        <Card>
          <Differences differences={expected} />
        </Card>
      )}
      <Row wrap gap={8}>
        <DecisionButton
          decision="decline"
          expected={expected}
          label={t('Keep all')}
          result={t('The shares stay as they are')}
        />
        <DecisionButton
          decision="apply"
          expected={expected}
          label={t('Re-split all')}
          result={t(
            '{count, plural, one {# expense re-split} other {# expenses re-split}}',
            { count },
          )}
        />
      </Row>
    </Panel>
  );
}

export function ResplitScreen(): ReactNode {
  const { data, error, refetch } = useOffers();
  const { money } = useMoney();
  const today = useToday();
  const waiting = error ? (
    <ErrorState error={error} onRetry={() => void refetch()} />
  ) : (
    <LoadingState />
  );
  return (
    <ListScreen
      data={data?.offers ?? []}
      keyExtractor={({ expense }) => expense.id}
      renderItem={({ item: offer }) => {
        const { description, kind, amountMinor, period, date } = offer.expense;
        return (
          <OfferPanel
            offer={offer}
            title={description}
            subtitle={joinParts(
              kind === 'refund' && t('Refund'),
              money(amountMinor),
              formatSpan(period ?? { from: date, to: date }, today),
            )}
          />
        );
      }}
      initialNumToRender={3}
      ListHeaderComponent={
        data?.offers.length ? (
          <Column>
            <Text tone="muted">
              {t(
                'These were split by days or people that have changed since. Their shares stay as they are until they are re-split.',
              )}
            </Text>
            <AllAtOnce />
          </Column>
        ) : null
      }
      ListEmptyComponent={
        data ? (
          <EmptyState
            icon="check-circle-outline"
            hint={t('Nothing is left to re-split.')}
          />
        ) : (
          waiting
        )
      }
    />
  );
}
