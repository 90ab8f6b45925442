import { stakeIn, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { usePots } from '../../../api/pots';
import { Row, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { SPACE } from '../../../theme';
import { makeStyles, RADIUS } from '../../../theme';
import { useWording } from '../wording';

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    justifyContent: 'center',
    paddingLeft: SPACE.inset,
    paddingHorizontal: 12,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
}));

/** What is in each pot, and my stake: two to a line. */
export function PotTiles(): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const pots = usePots();
  const { myId, money } = useWording();
  if (pots.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {pots.map((pot) => (
        <Touchable
          key={pot.id}
          style={styles.tile}
          onPress={() => navigation.navigate('Pot', { potId: pot.id })}
        >
          <Text
            bold
            tabular
            tone={pot.balanceMinor < 0 ? 'negative' : 'accentText'}
          >
            {pot.name} · {money(pot.balanceMinor)}
          </Text>
          <Text variant="caption" tabular tone="muted">
            {t('Your stake: {amount}', { amount: money(stakeIn(pot, myId)) })}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
