import {
  mayChangeCost,
  shareDifferences,
  shareOf,
  t,
  whoDecides,
  type OfferDecision,
  type ResplitOffer,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSection } from '../../../api/flat';
import { useDecideOffers, useOffers } from '../../../api/offers';
import { Button, Card, Panel, Row, showToast, Text } from '../../../components';
import { useAuthority, useWording } from '../wording';
import { Differences } from './differences';
import { useHasOffers } from './resplit-prompt';

const ACTION_STYLE = { flexGrow: 1 };

interface DecisionProps extends OfferDecision {
  label: string;
  spoken?: string;
  result: string;
}

export function DecisionButton({
  label,
  spoken,
  result,
  ...decision
}: DecisionProps): ReactNode {
  const deciding = useDecideOffers();
  async function decide(): Promise<void> {
    if (await deciding.attempt(decision)) showToast(result);
  }
  return (
    <Button
      kind={decision.decision === 'decline' ? 'tonal' : undefined}
      label={label}
      accessibilityLabel={spoken}
      style={ACTION_STYLE}
      loading={deciding.isPending}
      onPress={() => void decide()}
    />
  );
}

interface OfferPanelProps {
  offer: ResplitOffer;
  title: string;
  subtitle?: string;
}

export function OfferPanel({ offer, ...heading }: OfferPanelProps): ReactNode {
  const { expense, differences: expected } = offer;
  const { id: expenseId, description } = expense;
  const { money, nameOf } = useWording();
  const authority = useAuthority();
  const members = useSection('members');
  return (
    <Panel {...heading}>
      <Card>
        <Differences
          differences={shareDifferences(offer)}
          detailOf={(userId) =>
            `${money(shareOf(expense, userId))} → ${money(shareOf(offer, userId))}`
          }
        />
      </Card>
      {mayChangeCost(expense, authority) ? (
        <Row wrap gap={8}>
          <DecisionButton
            decision="decline"
            {...{ expenseId, expected }}
            label={t('Keep as it is')}
            spoken={t('Keep as it is: {description}', { description })}
            result={t('“{description}” stays as it is', { description })}
          />
          <DecisionButton
            decision="apply"
            {...{ expenseId, expected }}
            label={t('Re-split')}
            spoken={t('Re-split {description}', { description })}
            result={t('“{description}” re-split', { description })}
          />
        </Row>
      ) : (
        <Text tone="muted">
          {t('Waiting for {name}', {
            name: nameOf(
              whoDecides(expense, { members, adminId: authority.adminId }),
            ),
          })}
        </Text>
      )}
    </Panel>
  );
}

function OfferOn({ id }: { id: string }): ReactNode {
  const [offer] = useOffers(id).data?.offers ?? [];
  return (
    offer && (
      <OfferPanel offer={offer} title={t('It would now split differently')} />
    )
  );
}

/** On an entry's Details. */
export function EntryOffer({ id }: { id: string }): ReactNode {
  return useHasOffers() && <OfferOn id={id} />;
}
