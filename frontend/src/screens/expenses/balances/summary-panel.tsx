import { balanceOf, ownLines } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSection } from '../../../api/flat';
import { Button, Column, Panel, Row, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { Headline } from '../figures';
import { PlanLineCard } from '../settling/plan-line-card';
import { toneOf, useWording } from '../wording';

// More would push the balances and the history out of sight; the plan lists them all.
const MAX_LINES = 3;

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignSelf: 'stretch' },
});

/** My net, and the lines of the plan that make it up. */
export function SummaryPanel(): ReactNode {
  const navigation = useAppNavigation();
  const { balances, plan } = useSection('ledger');
  const { myId, money, standing } = useWording();
  const netMinor = balanceOf(balances, myId);
  const { owesYou, youOwe } = ownLines(plan, myId);
  const lines = [...youOwe, ...owesYou];
  return (
    <Panel>
      <Column gap={0}>
        <Text variant="heading" role="heading" aria-level={2}>
          {standing(myId, netMinor)}
        </Text>
        <Headline amount={money(Math.abs(netMinor))} tone={toneOf(netMinor)} />
      </Column>
      {lines.slice(0, MAX_LINES).map((line) => (
        <PlanLineCard key={line.fromId + line.toId} line={line} />
      ))}
      {lines.length > MAX_LINES && (
        <Text tone="muted">
          and {lines.length - MAX_LINES} more in the payment plan
        </Text>
      )}
      <Row wrap>
        <Button
          label="Settle up"
          style={styles.button}
          onPress={() => navigation.navigate('SettleUp')}
        />
        {plan.length > 0 && (
          <Button
            kind="tonal"
            label="Payment plan"
            style={styles.button}
            onPress={() => navigation.navigate('PaymentPlan')}
          />
        )}
      </Row>
    </Panel>
  );
}
