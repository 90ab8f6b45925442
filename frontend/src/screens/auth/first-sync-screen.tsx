import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { signOut } from '../../api/account';
import { useOpenFlat, useSyncNow } from '../../api/flat';
import { Button, ConfirmHost, LoadingState } from '../../components';
import { OUTDATED_SERVER_MESSAGE } from '../../offline/server-version';
import { useStore } from '../../offline/use-store';
import { WelcomeFrame } from './welcome-frame';

/** Shown only while this phone has no copy of the flat yet. */
export function FirstSyncScreen(): ReactNode {
  const syncNow = useSyncNow();
  const obstacle = useStore(useOpenFlat().client.obstacle);
  if (obstacle !== 'offline' && obstacle !== 'outdated') {
    return <LoadingState label={t('Loading your flat')} />;
  }
  return (
    <WelcomeFrame
      title={t('Can’t reach your flat')}
      subtitle={
        obstacle === 'outdated'
          ? t(OUTDATED_SERVER_MESSAGE)
          : t(
              'This phone has no copy of it yet. It will open once the server answers.',
            )
      }
      isOffline={obstacle === 'offline'}
    >
      <Button label={t('Try again')} onPress={syncNow} />
      <Button kind="text" label={t('Sign out')} onPress={signOut} />
      <ConfirmHost />
    </WelcomeFrame>
  );
}
