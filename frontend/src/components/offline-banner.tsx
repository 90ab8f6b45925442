import { use, type ReactNode } from 'react';
import { OpenFlatContext } from '../api/flat';
import { useSyncTrouble } from '../api/queue';
import { Box } from '../drawing/elements';
import { makeStyles, SPACE } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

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
  useAnnouncement(text);
  return (
    <Box role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} tone="muted" />
      <Text>{text}</Text>
    </Box>
  );
}

function BannerWhileInTrouble(): ReactNode {
  const trouble = useSyncTrouble();
  return trouble !== null && <OfflineBanner text={trouble} />;
}

/** Shows nothing outside a flat, where there is nothing to sync. */
export function ConnectionBanner(): ReactNode {
  return use(OpenFlatContext) && <BannerWhileInTrouble />;
}
