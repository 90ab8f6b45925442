import { balanceOf, linesOf } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSection } from '../../../api/flat';
import { Button, Panel, Row, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { Headline } from '../figures';
import { PlanLines } from '../settling/plan-lines';
import { toneOf, useWording } from '../wording';

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignSelf: 'stretch' },
});

/** My net, and every line of the plan that makes it up. */
export function SummaryPanel(): ReactNode {
  const navigation = useAppNavigation();
  const { balances, plan } = useSection('ledger');
  const { myId, money, standing } = useWording();
  const netMinor = balanceOf(balances, myId);
  return (
    <Panel>
      <Row wrap spread>
        <Text variant="heading" role="heading" aria-level={2}>
          {standing(myId, netMinor)}
        </Text>
        {netMinor !== 0 && (
          <Headline
            amount={money(Math.abs(netMinor))}
            tone={toneOf(netMinor)}
          />
        )}
      </Row>
      <PlanLines lines={linesOf(plan, myId)} />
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
