import {
  companionsOf,
  countOf,
  rotatingChores,
  type Chore,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useAddToRotations } from '../../api/chores';
import { useNameOf, useSection } from '../../api/flat';
import {
  Button,
  CheckboxCard,
  EmptyState,
  ListScreen,
  Note,
  showToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { summariseRotation } from './wording';

export function JoinRotationsScreen({
  navigation,
  route,
}: ScreenProps<'JoinRotations'>): ReactNode {
  const { userId } = route.params;
  const nameOf = useNameOf();
  const add = useAddToRotations();
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const chores = rotatingChores(useSection('chores')).filter(
    ({ rotation }) => !rotation.includes(userId),
  );
  const choreIds = chores
    .map(({ id }) => id)
    .filter((id) => !leftOutIds.includes(id));

  function toggle(chore: Chore): void {
    const ids = [chore, ...companionsOf(chore, chores)].map(({ id }) => id);
    setLeftOutIds(
      leftOutIds.includes(chore.id)
        ? leftOutIds.filter((id) => !ids.includes(id))
        : [...leftOutIds, ...ids],
    );
  }

  async function save(): Promise<void> {
    if (!(await add.attempt({ userId, choreIds }))) return;
    navigation.goBack();
    showToast(
      `${nameOf(userId)} joined ${countOf(choreIds.length, 'rotation')}`,
    );
  }

  return (
    <ListScreen
      data={chores}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Note
          text={`${nameOf(userId)} goes at the end of each order. Nobody’s current turn changes.`}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="check-all"
          hint="There is no rotation left to join."
        />
      }
      renderItem={({ item }) => (
        <CheckboxCard
          title={item.title}
          subtitle={summariseRotation(item)}
          checked={!leftOutIds.includes(item.id)}
          onToggle={() => toggle(item)}
        />
      )}
      footer={
        <Button
          label={`Add to ${countOf(choreIds.length, 'rotation')}`}
          disabled={choreIds.length === 0}
          loading={add.isPending}
          onPress={() => void save()}
        />
      }
    />
  );
}
