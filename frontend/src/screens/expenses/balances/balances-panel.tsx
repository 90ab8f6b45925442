import {
  linesOf,
  sideOf,
  standingOf,
  t,
  type FlatSnapshot,
  type PlannedPayment,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useSection, useSnapshotDigest } from '../../../api/flat';
import { Button, listedName, Row, Text, Touchable } from '../../../components';
import { Box } from '../../../drawing/elements';
import { useAppNavigation } from '../../../navigation/hooks';
import { makeStyles, RADIUS, raised } from '../../../theme';
import { joinParts } from '../../wording';
import { PlanLine } from '../settling/plan-lines';
import { netCaption, toneOf, useWording } from '../wording';
import { NetBar } from './net-bar';
import { useOffered } from '../../../api/offers';

/** Past these, the history would be out of reach. */
const MOST_ROWS = 12;

const useStyles = makeStyles((colors) => ({
  card: {
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    ...raised(colors),
  },
  whole: { flex: 1 },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  end: { marginLeft: 'auto', maxWidth: '100%' },
  chart: { minWidth: 112 },
}));

/** The name of a deleted account says so itself. */
function selectLeaverIds({ members }: FlatSnapshot): string[] {
  return members
    .filter(
      ({ status, accountDeleted }) => status === 'left' && !accountDeleted,
    )
    .map(({ userId }) => userId);
}

interface BalanceRowProps {
  userId: string;
  name: string;
  hasLeft: boolean;
  netMinor: number;
  largestMinor: number;
  /** What the plan has this person and me pay each other. */
  line: PlannedPayment | undefined;
}

function BalanceRow({
  userId,
  name,
  hasLeft,
  netMinor,
  largestMinor,
  line,
}: BalanceRowProps): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const offeredMinor = useOffered(userId);
  const net = useWording().net(netMinor);
  return (
    <Row wrap gap={0} testID="balance">
      {line && (
        <Box style={styles.who}>
          <PlanLine
            line={line}
            isNarrow
            otherName={hasLeft ? name : undefined}
          />
        </Box>
      )}
      <Touchable
        aria-label={joinParts(
          t('Statement of {name}', { name }),
          net,
          netCaption(netMinor, offeredMinor),
        )}
        onPress={() => navigation.navigate('Statement', { userId })}
        style={line ? styles.end : styles.whole}
      >
        <Row wrap gap={0}>
          {!line && <Text>{name}</Text>}
          <Box style={[styles.chart, styles.end]}>
            <Text tabular centered tone={toneOf(netMinor)}>
              {net}
            </Text>
            <NetBar fraction={netMinor / largestMinor} />
          </Box>
        </Row>
      </Touchable>
    </Row>
  );
}

/** Everyone's net as a bar, beside what they owe me or I owe them. Two who settle together share a row. */
export function BalancesPanel(): ReactNode {
  const styles = useStyles();
  const ledger = useSection('ledger');
  const { balances, plan, couples } = ledger;
  const leaverIds = useSnapshotDigest(selectLeaverIds);
  const { myId, sideName } = useWording(couples);
  const [showsAll, setShowsAll] = useState(false);
  const myLines = linesOf(plan, myId, couples);
  const rows = balances.flatMap(({ userId }) => {
    const side = sideOf(userId, couples);
    if (side[0] !== userId) return [];
    const isMine = side.includes(myId);
    const name = sideName(userId);
    const hasLeft = leaverIds.includes(userId);
    return {
      hasLeft,
      userId: isMine ? myId : userId,
      name: hasLeft
        ? t('{name} (left)', { name })
        : listedName(name, isMine && side.length === 1),
      netMinor: standingOf(ledger, userId),
      line: myLines.find(
        ({ fromId, toId }) => !isMine && [fromId, toId].includes(userId),
      ),
    };
  });
  const largestMinor = Math.max(
    1,
    ...rows.map(({ netMinor }) => Math.abs(netMinor)),
  );
  const shown = showsAll ? rows : rows.slice(0, MOST_ROWS);
  return (
    <Box role="group" aria-label={t('Balances')} style={styles.card}>
      {shown.map((row) => (
        <BalanceRow key={row.userId} {...row} largestMinor={largestMinor} />
      ))}
      {shown.length < rows.length && (
        <Button
          kind="text"
          label={t('Show everyone')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Box>
  );
}
