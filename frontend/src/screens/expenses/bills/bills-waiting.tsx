import { formatDay, REVIEW_CAUSES, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useBillsToReview } from '../../../api/bills';
import { useToday } from '../../../api/flat';
import { Card, Chevron } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';

/** A card for each bill that posts nothing until I act. */
export function BillsWaiting(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  return useBillsToReview().map(({ id, kind, description, dueDay, review }) =>
    review ? (
      <Card
        key={id}
        dense
        icon="alert-circle-outline"
        title={t('Review “{description}”', { description })}
        subtitle={t(REVIEW_CAUSES[review.reason])}
        subtitleTone="negative"
        right={<Chevron />}
        onPress={() =>
          review.reason === 'room'
            ? navigation.navigate('Rooms')
            : navigation.navigate('BillEditor', { billId: id })
        }
      />
    ) : (
      <Card
        key={id}
        dense
        icon="receipt-text-outline"
        title={
          kind === 'settlement'
            ? t('Was “{description}” paid twice?', { description })
            : t('How much is “{description}”?', { description })
        }
        subtitle={t('Due {day}', { day: formatDay(dueDay, today) })}
        right={<Chevron />}
        onPress={() => navigation.navigate('BillAmount', { billId: id })}
      />
    ),
  );
}
