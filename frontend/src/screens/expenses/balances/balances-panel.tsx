import { FORMER_FLATMATE, type Balance } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveMembers, useSection } from '../../../api/flat';
import {
  Card,
  listedName,
  Panel,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { makeStyles, SPACE, useColors } from '../../../theme';
import { useFirstRowsFirst } from '../use-first-rows-first';
import { toneOf, useWording, type Wording } from '../wording';

const useStyles = makeStyles((colors) => ({
  legend: { marginBottom: -SPACE.page },
  owesKey: { flex: 1, textAlign: 'right' },
  isOwedKey: { flex: 1 },
  row: { gap: 6 },
  name: { flexGrow: 1, flexBasis: 90 },
  amount: { marginLeft: 'auto', textAlign: 'right' },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.bar },
  bar: { position: 'absolute', height: 8, minWidth: 3 },
  owed: { left: '50%', borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  owing: { right: '50%', borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  axis: {
    position: 'absolute',
    left: '50%',
    top: -2,
    width: 1,
    height: 12,
    backgroundColor: colors.outline,
  },
}));

/** Grows left from the middle for a debt, right for a credit. `fraction` runs from −1 to 1. */
function DivergingBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const { positive, negative } = useColors();
  const size = {
    width: `${Math.abs(fraction) * 50}%`,
    backgroundColor: fraction > 0 ? positive : negative,
  } as const;
  return (
    <View aria-hidden style={styles.track}>
      {fraction !== 0 && (
        <View
          style={[styles.bar, fraction > 0 ? styles.owed : styles.owing, size]}
        />
      )}
      <View style={styles.axis} />
    </View>
  );
}

function Legend(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={SPACE.gap} style={styles.legend}>
      <Text variant="caption" tone="negative" style={styles.owesKey}>
        ← owes
      </Text>
      <Text variant="caption" tone="positive" style={styles.isOwedKey}>
        is owed →
      </Text>
    </Row>
  );
}

interface BalanceRowProps extends Balance {
  largestMinor: number;
  hasLeft: boolean;
  wording: Wording;
}

const BalanceRow = memo(function BalanceRow({
  userId,
  netMinor,
  largestMinor,
  hasLeft,
  wording,
}: BalanceRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { myId, nameOf, net } = wording;
  const name =
    listedName(nameOf(userId), userId === myId) +
    (hasLeft && nameOf(userId) !== FORMER_FLATMATE ? ' (left)' : '');
  return (
    <Touchable
      testID="balance"
      accessibilityHint="Opens the statement"
      onPress={() => navigation.navigate('Statement', { userId })}
      style={styles.row}
    >
      <Row wrap gap={6}>
        <Text variant="title" style={styles.name}>
          {name}
        </Text>
        <Text
          variant="title"
          tabular
          tone={toneOf(netMinor)}
          style={styles.amount}
        >
          {net(netMinor)}
        </Text>
      </Row>
      <DivergingBar fraction={netMinor / largestMinor} />
    </Touchable>
  );
});

export function BalancesPanel(): ReactNode {
  const { balances } = useSection('ledger');
  const shown = useFirstRowsFirst(balances);
  const active = useActiveMembers();
  const wording = useWording();
  const largestMinor = Math.max(
    1,
    ...balances.map(({ netMinor }) => Math.abs(netMinor)),
  );
  return (
    <Panel title="Balances" subtitle="Tap one to see how it adds up">
      <Card>
        <Legend />
        {shown.map((balance) => (
          <BalanceRow
            key={balance.userId}
            {...balance}
            largestMinor={largestMinor}
            hasLeft={!active.some(({ userId }) => userId === balance.userId)}
            wording={wording}
          />
        ))}
      </Card>
    </Panel>
  );
}
