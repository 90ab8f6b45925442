import type { ReactNode } from 'react';
import { signOut } from '../../api/account';
import { useConnection, useSyncNow } from '../../api/flat';
import { Button, ConfirmHost, LoadingState } from '../../components';
import { WelcomeFrame } from './welcome-frame';

/** Shown only while this phone has no copy of the flat yet. */
export function FirstSyncScreen(): ReactNode {
  const syncNow = useSyncNow();
  if (useConnection() !== 'offline') {
    return <LoadingState label="Loading your flat" />;
  }
  return (
    <WelcomeFrame
      title="Can’t reach your flat"
      subtitle="This phone has no copy of it yet. It will open once the server answers."
      isOffline
    >
      <Button label="Try again" onPress={syncNow} />
      <Button kind="text" label="Sign out" onPress={signOut} />
      <ConfirmHost />
    </WelcomeFrame>
  );
}
