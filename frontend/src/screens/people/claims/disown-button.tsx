import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { refreshFormerFlats } from '../../../api/former-flats';
import { Button } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useDisown, type OwnClaim } from './use-disown';

/** On a former flat's statement. */
export function DisownButton(claim: OwnClaim): ReactNode {
  const navigation = useAppNavigation();
  const disown = useDisown(claim);

  async function disownAndClose(): Promise<void> {
    if (!(await disown())) return;
    navigation.goBack();
    await refreshFormerFlats();
  }

  return (
    <Button kind="text" label={t('This isn’t me')} onPress={disownAndClose} />
  );
}
