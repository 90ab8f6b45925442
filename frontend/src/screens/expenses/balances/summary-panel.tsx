import { standingOf, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSection } from '../../../api/flat';
import { useOffered } from '../../../api/offers';
import { Button, Column, Row, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { SPACE } from '../../../theme';
import { myStanding, toneOf, useWording } from '../wording';

const styles = StyleSheet.create({
  standing: { maxWidth: '100%', paddingLeft: 12 },
  amount: { fontSize: 26, lineHeight: 30 },
  buttons: { maxWidth: '100%', marginLeft: 'auto' },
});

/** Where I stand, and how to settle it. */
export function SummaryPanel(): ReactNode {
  const navigation = useAppNavigation();
  const ledger = useSection('ledger');
  const { myId, money } = useWording();
  const netMinor = standingOf(ledger, myId);
  const offeredMinor = useOffered(myId);
  return (
    <Row wrap gap={SPACE.tight}>
      <Column gap={0} style={styles.standing}>
        <Text
          variant={netMinor === 0 ? 'heading' : 'body'}
          role="heading"
          aria-level={2}
        >
          {myStanding(netMinor, offeredMinor)}
        </Text>
        {netMinor !== 0 && (
          <Text
            variant="display"
            tabular
            tone={toneOf(netMinor)}
            maxFontSizeMultiplier={1.5}
            style={styles.amount}
          >
            {money(Math.abs(netMinor))}
          </Text>
        )}
      </Column>
      <Row wrap gap={SPACE.tight} style={styles.buttons}>
        {ledger.plan.length > 0 && (
          <Button
            kind="text"
            label={t('Plan|the payment plan')}
            accessibilityLabel={t('Payment plan')}
            onPress={() => navigation.navigate('PaymentPlan')}
          />
        )}
        <Button
          label={t('Settle up')}
          onPress={() => navigation.navigate('SettleUp')}
        />
      </Row>
    </Row>
  );
}
