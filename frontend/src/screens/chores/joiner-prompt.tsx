import { rotatingChores, type FlatSnapshot } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useDismissedJoiners } from '../../api/dismissed-joiners';
import { useMyId, useNameOf, useSnapshotDigest } from '../../api/flat';
import { Button, Card, Row } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';

function selectIdsInNoRotation({ chores, members }: FlatSnapshot): string[] {
  const rotating = rotatingChores(chores);
  if (rotating.length === 0) return [];
  return members
    .filter(
      ({ userId, status }) =>
        status === 'active' &&
        !rotating.some(({ rotation }) => rotation.includes(userId)),
    )
    .map(({ userId }) => userId);
}

/** Nobody is added to a rotation silently, so this offers it. */
export function JoinerPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const myId = useMyId();
  const nameOf = useNameOf();
  const { dismissedIds, dismiss } = useDismissedJoiners();
  const userId = useSnapshotDigest(selectIdsInNoRotation).find(
    (id) => dismissedIds?.includes(id) === false,
  );
  if (userId === undefined) return null;
  return (
    <Card
      icon="account-plus-outline"
      title={`${userId === myId ? 'You’re' : `${nameOf(userId)} is`} in no rotation yet`}
    >
      <Row wrap>
        <Button
          kind="tonal"
          label="Add to rotations"
          onPress={() => navigation.navigate('Newcomer', { userId })}
        />
        <Button kind="text" label="No thanks" onPress={() => dismiss(userId)} />
      </Row>
    </Card>
  );
}
