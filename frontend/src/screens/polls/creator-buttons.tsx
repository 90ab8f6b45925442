import { keeperOfPoll, t, type Poll } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { useActiveMembers, useFlat, useMyId } from '../../api/flat';
import { useClosePoll, useDeletePoll } from '../../api/polls';
import { Button, confirm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { deleteAfterAsking } from '../delete-after-asking';

export const CreatorButtons = memo(function CreatorButtons({
  poll,
  isOpen,
}: {
  poll: Poll;
  isOpen: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const closing = useClosePoll(poll.id);
  const deletion = useDeletePoll(poll.id);
  const keeperId = keeperOfPoll(poll, {
    adminId: useFlat().adminId,
    activeMemberIds: useActiveMembers().map(({ userId }) => userId),
  });
  if (useMyId() !== keeperId) return null;

  async function close(): Promise<void> {
    const isSure = await confirm({
      title: t('Close this poll?'),
      message: t(
        'Voting ends and everyone sees the results. It cannot be reopened.',
      ),
      confirmLabel: t('Close poll'),
    });
    if (isSure) await closing.attempt();
  }

  async function remove(): Promise<void> {
    const isGone = await deleteAfterAsking({
      name: poll.question,
      consequence: t('It goes for everyone, with its votes and their XP.'),
      remove: () => deletion.attempt(),
    });
    if (isGone) navigation.goBack();
  }

  return (
    <>
      {isOpen && (
        <Button
          kind="text"
          icon="lock-outline"
          label={t('Close poll')}
          loading={closing.isPending}
          onPress={() => void close()}
        />
      )}
      <Button
        kind="text"
        destructive
        icon="trash-can-outline"
        label={t('Delete poll')}
        loading={deletion.isPending}
        onPress={() => void remove()}
      />
    </>
  );
});
