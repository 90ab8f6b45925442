import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner, IconButton, Text } from '../components';
import { Box } from '../drawing/elements';
import { makeStyles, SIZE, SPACE } from '../theme';

interface AppBarProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  ground: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.appBar,
    paddingHorizontal: SPACE.tight,
  },
  side: { flexDirection: 'row', minWidth: SIZE.target },
  title: { flex: 1 },
}));

export function AppBar({ title, onBack, action }: AppBarProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Box style={[styles.ground, { paddingTop: top }]}>
      <Box style={styles.bar}>
        <Box style={styles.side}>
          {onBack && (
            <IconButton icon="arrow-left" label={t('Back')} onPress={onBack} />
          )}
        </Box>
        <Text
          variant="heading"
          role="heading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        <Box style={styles.side}>{action}</Box>
      </Box>
      <ConnectionBanner />
    </Box>
  );
}
