import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useKeptDrafts, type KeptDraft } from '../../api/expense-drafts';
import { useConnection } from '../../api/flat';
import { Card, confirm, IconButton } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';

function DraftCard({
  draft: { id, typed },
  onDiscard,
}: {
  draft: KeptDraft;
  onDiscard: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { description } = typed;
  if (useConnection() === 'offline') return null;

  async function askAndDiscard(): Promise<void> {
    const isSure = await confirm({
      title: t('Discard “{description}”?', { description }),
      confirmLabel: t('Discard'),
      destructive: true,
    });
    if (isSure) onDiscard();
  }

  return (
    <Card
      icon="pencil-outline"
      title={t('Finish “{description}”|an expense that is not saved yet', {
        description,
      })}
      subtitle={`${t('Draft')} · ${typed.amount}`}
      onPress={() => navigation.navigate('AddExpense', { draftId: id })}
      action={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('Discard “{description}”', { description })}
          onPress={() => void askAndDiscard()}
        />
      }
    />
  );
}

/** Offers each expense that could not be saved, once there is a connection. */
export function DraftsWaiting(): ReactNode {
  const { drafts, drop } = useKeptDrafts();
  return drafts?.map((draft) => (
    <DraftCard key={draft.id} draft={draft} onDiscard={() => drop(draft.id)} />
  ));
}
