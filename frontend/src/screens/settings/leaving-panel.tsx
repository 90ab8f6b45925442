import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { signOut } from '../../api/account';
import { useMyId } from '../../api/flat';
import { Card, Icon, Panel } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useDeleteAccountAfterAsking } from './use-delete-account';

export function LeavingPanel(): ReactNode {
  const navigation = useAppNavigation();
  const userId = useMyId();
  const deleteAccount = useDeleteAccountAfterAsking();
  return (
    <Panel>
      <Card icon="logout" title={t('Sign out')} onPress={signOut} />
      <Card
        left={<Icon name="door-open" tone="negative" />}
        title={t('Leave flat')}
        onPress={() => navigation.navigate('Leaving', { userId })}
      />
      <Card
        left={<Icon name="trash-can-outline" tone="negative" />}
        title={t('Delete account')}
        onPress={deleteAccount}
      />
    </Panel>
  );
}
