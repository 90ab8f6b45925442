import { formatDay, t } from '@flatmate/core';
import { use, type ReactNode } from 'react';
import { OpenFlatContext } from '../api/flat';
import { useDisputedDay, useSyncTrouble } from '../api/queue';
import { Box } from '../drawing/elements';
import { makeStyles, SPACE } from '../theme';
import { Icon, type IconName } from './icon';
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

export function OfflineBanner({
  text,
  icon = 'cloud-off-outline',
}: {
  text: string;
  icon?: IconName;
}): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <Box role="status" aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={18} tone="muted" />
      <Text>{text}</Text>
    </Box>
  );
}

function BannerWhileInTrouble(): ReactNode {
  const trouble = useSyncTrouble();
  const serverDay = useDisputedDay();
  if (trouble !== null) return <OfflineBanner text={trouble} />;
  if (serverDay === null) return null;
  const day = formatDay(serverDay, new Date().toISOString().slice(0, 10));
  return (
    <OfflineBanner
      icon="clock-outline"
      text={t(
        'The server says it is {day}. Its clock or this phone’s is wrong.',
        { day },
      )}
    />
  );
}

/** Shows nothing outside a flat, where there is nothing to sync. */
export function ConnectionBanner(): ReactNode {
  return use(OpenFlatContext) && <BannerWhileInTrouble />;
}
