import { t } from '@flatmate/core';
import { confirm, showToast } from '../components';

interface Deletion {
  name: string;
  consequence: string;
  /** Resolves with something truthy when it worked, and reports its own failure. */
  remove: () => Promise<unknown>;
}

/** Says whether the thing is gone. */
export async function deleteAfterAsking({
  name,
  consequence,
  remove,
}: Deletion): Promise<boolean> {
  const isSure = await confirm({
    title: t('Delete “{name}”?', { name }),
    message: consequence,
    confirmLabel: t('Delete'),
    destructive: true,
  });
  if (!isSure || !(await remove())) return false;
  showToast(t('“{name}” deleted', { name }));
  return true;
}
