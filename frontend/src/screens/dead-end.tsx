import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { EmptyState, Screen, type IconName } from '../components';
import { useAppNavigation } from '../navigation/hooks';

/** A screen with nothing to show or do, such as one whose subject was deleted. */
export function DeadEnd(state: { icon: IconName; hint: string }): ReactNode {
  const { goBack } = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        {...state}
        action={{ label: t('Go back'), onPress: goBack }}
      />
    </Screen>
  );
}
