import {
  describePeriod,
  mayChangeCost,
  shareDifferences,
  shareOf,
  type ResplitOffer,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import {
  useDeclineResplit,
  useEditExpense,
  useResplitOffers,
} from '../../../api/expenses';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
  Panel,
  Row,
  showToast,
  Text,
} from '../../../components';
import { joinParts } from '../../wording';
import { useCostWords } from '../cost-words';
import { FigureRow } from '../figures';
import { useAuthority, useWording } from '../wording';

const ACTION_STYLE = { flexGrow: 1 };

function OfferPanel({ offer }: { offer: ResplitOffer }): ReactNode {
  const { expense, edit } = offer;
  const { id, description, period } = expense;
  const { money, subject, nameOf } = useWording();
  const words = useCostWords();
  const authority = useAuthority();
  const apply = useEditExpense();
  const decline = useDeclineResplit();
  const tell = (outcome: string) => (done: unknown) => {
    if (done) showToast(`“${description}” ${outcome}`);
  };
  return (
    <Panel
      title={description}
      subtitle={joinParts(
        expense.kind === 'refund' && 'Refund',
        money(expense.amountMinor),
        period && describePeriod(period, words),
      )}
    >
      <Card>
        {shareDifferences(offer).map(({ userId, changeMinor }) => (
          <FigureRow
            key={userId}
            label={subject(userId)}
            detail={`${money(shareOf(expense, userId))} → ${money(shareOf(offer, userId))}`}
            amount={`${money(Math.abs(changeMinor))} ${changeMinor > 0 ? 'more' : 'less'}`}
          />
        ))}
      </Card>
      {mayChangeCost(expense, authority) ? (
        <Row wrap gap={8}>
          <Button
            kind="tonal"
            label="Keep as it is"
            accessibilityLabel={`Keep as it is: ${description}`}
            style={ACTION_STYLE}
            loading={decline.isPending}
            onPress={() =>
              void decline.attempt(id).then(tell('stays as it is'))
            }
          />
          <Button
            label="Re-split"
            accessibilityLabel={`Re-split ${description}`}
            style={ACTION_STYLE}
            loading={apply.isPending}
            onPress={() =>
              void apply.attempt({ id, edit }).then(tell('re-split'))
            }
          />
        </Row>
      ) : (
        <Text tone="muted">
          Only {nameOf(expense.createdBy)}, who added it, or the admin can
          re-split it.
        </Text>
      )}
    </Panel>
  );
}

export function ResplitScreen(): ReactNode {
  const { data, error, refetch } = useResplitOffers();
  const waiting = error ? (
    <ErrorState error={error} onRetry={() => void refetch()} />
  ) : (
    <LoadingState />
  );
  return (
    <ListScreen
      data={data?.offers ?? []}
      keyExtractor={({ expense }) => expense.id}
      renderItem={({ item }) => <OfferPanel offer={item} />}
      initialNumToRender={3}
      ListHeaderComponent={
        data?.offers.length ? (
          <Text tone="muted">
            These were split by days that have changed since. Their shares stay
            as they are unless you re-split them.
          </Text>
        ) : null
      }
      ListEmptyComponent={
        data ? (
          <EmptyState
            icon="check-circle-outline"
            hint="Nothing is left to re-split."
          />
        ) : (
          waiting
        )
      }
    />
  );
}
