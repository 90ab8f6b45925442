import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useClaimStatement } from '../../../api/claims';
import { useInvite } from '../../../api/flats';
import { refreshFormerFlats } from '../../../api/former-flats';
import { Button, Card, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { setPendingInvite } from '../../auth/invite-link';

/** What a leaver's own code leads to, whether or not they are in another flat by now. */
export function StatementOffer({ code }: { code: string }): ReactNode {
  const navigation = useAppNavigation();
  const { flatName: flat = '', statementOf: name } = useInvite(code).data ?? {};
  const claiming = useClaimStatement();
  if (name === undefined) return null;

  async function claim(): Promise<void> {
    const claimed = await claiming.attempt({ code });
    if (!claimed) return;
    navigation.navigate('FormerFlat', { flatId: claimed.answer.flatId });
    setPendingInvite(null);
    await refreshFormerFlats();
  }

  return (
    <Card
      icon="scale-balance"
      title={t('Are you {name}, who lived at {flat}?', { name, flat })}
      subtitle={t('That name’s balance becomes yours.')}
    >
      <Row wrap>
        <Button
          label={t('See my statement')}
          loading={claiming.isPending}
          onPress={() => void claim()}
        />
        <Button
          kind="text"
          label={t('This isn’t me')}
          onPress={() => setPendingInvite(null)}
        />
      </Row>
    </Card>
  );
}
