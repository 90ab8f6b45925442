import { standingOf, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSnapshot } from '../../api/flat';
import { useOffered } from '../../api/offers';
import {
  Icon,
  Row,
  Text,
  Touchable,
  type IconName,
  type Tone,
} from '../../components';
import { useOpenTab } from '../../navigation/hooks';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { myStanding, toneOf, useWording } from '../expenses/wording';

const useStyles = makeStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  // Side by side while their figures fit, and one above the other when they do not.
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    justifyContent: 'flex-start',
    gap: SPACE.tight,
    padding: SPACE.inset,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
}));

interface TileProps {
  icon: IconName;
  label: string;
  figure: string;
  tone?: Tone;
  onPress: () => void;
}

function Tile({ icon, label, figure, tone, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label} ${figure}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Row gap={6}>
        <Icon name={icon} size={18} tone="accentText" />
        <Text tone="muted">{label}</Text>
      </Row>
      <Text variant="display" tone={tone} tabular maxFontSizeMultiplier={1.4}>
        {figure}
      </Text>
    </Touchable>
  );
}

export function GlanceTiles(): ReactNode {
  const styles = useStyles();
  const openTab = useOpenTab();
  const { myId, money } = useWording();
  const netMinor = useSnapshot(({ ledger }) => standingOf(ledger, myId));
  const offeredMinor = useOffered(myId);
  const toBuy = useSnapshot(
    ({ shopping }) =>
      shopping.filter(({ boughtBy }) => boughtBy === null).length,
  );
  return (
    <Row wrap style={styles.tiles}>
      <Tile
        icon="wallet-outline"
        label={myStanding(netMinor, offeredMinor)}
        tone={toneOf(netMinor)}
        figure={money(Math.abs(netMinor))}
        onPress={() => openTab('Expenses')}
      />
      <Tile
        icon="cart-outline"
        label={t('To buy')}
        figure={t('{count, plural, one {# item} other {# items}}', {
          count: toBuy,
        })}
        onPress={() => openTab('Shopping')}
      />
    </Row>
  );
}
