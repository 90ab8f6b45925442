import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { OpenFlatContext, useConnection } from '../api/flat';
import { makeStyles, SPACE } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACE.page,
    paddingVertical: 6,
    backgroundColor: colors.bar,
  },
}));

export function OfflineBanner({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} tone="muted" />
      <Text>{text}</Text>
    </View>
  );
}

function BannerWhileOffline(): ReactNode {
  return (
    useConnection() === 'offline' && (
      <OfflineBanner text="Offline – changes will sync" />
    )
  );
}

/** Shows nothing outside a flat, where there is nothing to sync. */
export function ConnectionBanner(): ReactNode {
  return use(OpenFlatContext) && <BannerWhileOffline />;
}
