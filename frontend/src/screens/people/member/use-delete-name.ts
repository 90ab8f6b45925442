import { t } from '@flatmate/core';
import { useNameOf } from '../../../api/flat';
import { useDeleteName } from '../../../api/people';
import { deleteAfterAsking } from '../../delete-after-asking';

export function useDeleteNameAfterAsking(): (
  userId: string,
) => Promise<boolean> {
  const nameOf = useNameOf();
  const deletion = useDeleteName();
  return (userId) =>
    deleteAfterAsking({
      name: nameOf(userId),
      consequence: t('It will be as if the name had never been added.'),
      remove: () => deletion.attempt(userId),
    });
}
