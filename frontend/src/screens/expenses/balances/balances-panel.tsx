import { FORMER_FLATMATE, type FlatSnapshot } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSection, useSnapshotDigest } from '../../../api/flat';
import {
  Avatar,
  Card,
  Column,
  listedName,
  Panel,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { toneOf, useWording } from '../wording';

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minWidth: '50%',
    maxWidth: '100%',
    paddingVertical: 3,
    paddingRight: 6,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});

function selectLeaverIds({ members }: FlatSnapshot): string[] {
  return members
    .filter(({ status }) => status === 'left')
    .map(({ userId }) => userId);
}

/** Two to a row where the names allow, so that a flat of twelve still leaves the history in reach. */
export function BalancesPanel(): ReactNode {
  const navigation = useAppNavigation();
  const { balances } = useSection('ledger');
  const leaverIds = useSnapshotDigest(selectLeaverIds);
  const { myId, nameOf, net } = useWording();
  return (
    <Panel title="Balances" subtitle="+ is owed, − owes. Tap for a statement.">
      <Card>
        <Row wrap gap={0}>
          {balances.map(({ userId, netMinor }) => {
            const name = nameOf(userId);
            const hasLeft =
              leaverIds.includes(userId) && !name.startsWith(FORMER_FLATMATE);
            return (
              <Touchable
                key={userId}
                testID="balance"
                accessibilityHint="Opens the statement"
                onPress={() => navigation.navigate('Statement', { userId })}
                style={styles.tile}
              >
                <Avatar userId={userId} name={name} size={32} />
                <Column gap={0} style={styles.words}>
                  <Text>
                    {listedName(name, userId === myId)}
                    {hasLeft && ' (left)'}
                  </Text>
                  <Text variant="title" tabular tone={toneOf(netMinor)}>
                    {net(netMinor)}
                  </Text>
                </Column>
              </Touchable>
            );
          })}
        </Row>
      </Card>
    </Panel>
  );
}
