import { t } from '@flatmate/core';
import { useTakeClaimBack } from '../../../api/claims';
import { confirm } from '../../../components';

export interface OwnClaim {
  flatId: string;
  userId: string;
  name: string;
}

/** "This isn’t me". Says whether the claim was taken back. */
export function useDisown({
  flatId,
  userId,
  name,
}: OwnClaim): () => Promise<boolean> {
  const takingBack = useTakeClaimBack(flatId, userId);
  return async () => {
    const isSure = await confirm({
      title: t('Are you not “{name}”?', { name }),
      message: t(
        'The turns, balance and history go back to that name, and you can pick the right one. The admin corrects anything that you paid meanwhile.',
      ),
      confirmLabel: t('This isn’t me'),
      destructive: true,
    });
    return isSure && (await takingBack.attempt()) !== null;
  };
}
