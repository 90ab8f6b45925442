import { t } from '@flatmate/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useUnloadGuard } from '../../platform/unload-guard';
import { confirm } from '../confirm';
import type { Submission } from './use-submit';

type Draft = Pick<Submission, 'isDirty' | 'isSaved'>;

export async function mayDiscard({
  isDirty,
  isSaved,
}: Draft): Promise<boolean> {
  return (
    !isDirty ||
    isSaved() ||
    confirm({
      title: t('Discard changes?'),
      message: t('What you entered has not been saved.'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep editing'),
      destructive: true,
    })
  );
}

/** Asks before going back throws away what was typed. `FormScreen` has it built in. */
export function useDiscardGuard(draft: Draft): void {
  const navigation = useNavigation();
  useUnloadGuard(draft.isDirty);
  usePreventRemove(draft.isDirty, ({ data }) => {
    void mayDiscard(draft).then((isAllowed) => {
      if (isAllowed) navigation.dispatch(data.action);
    });
  });
}
