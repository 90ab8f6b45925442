import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { signOut } from '../api/account';
import { Button, Column, ConfirmHost, EmptyState, Screen } from '../components';
import { useAnnouncement } from '../components/use-announcement';
import { useStore } from '../offline/use-store';
import { sessionState } from '../session/session';

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const isSignedIn = Boolean(useStore(sessionState)?.session);
  const apology = t(
    'Something went wrong in the app. Your flat’s data is safe.',
  );
  useAnnouncement(apology);
  const buttons = (
    <Column>
      <Button label={t('Try again')} onPress={onRetry} />
      {isSignedIn && (
        <Button
          kind="text"
          label={t('Sign out')}
          onPress={() => void signOut().then(onRetry)}
        />
      )}
    </Column>
  );
  return (
    <Screen footer={buttons}>
      <EmptyState icon="alert-circle-outline" hint={apology} />
    </Screen>
  );
}

interface CrashBoundaryProps {
  /** Then it replaces the navigators too, and the dialogs that they hold. */
  isRoot?: boolean;
  children: ReactNode;
}

export function CrashBoundary({
  isRoot,
  children,
}: CrashBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <>
          <Crashed onRetry={() => resetErrorBoundary()} />
          {isRoot && <ConfirmHost />}
        </>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
