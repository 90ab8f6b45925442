import { useState, type ReactNode } from 'react';
import { SegmentedSwitch } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { DoneList } from './done-list';
import { OpenList } from './open-list';

const FILTERS = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'All' },
  { value: 'done', label: 'Done' },
] as const;

export function ChoresScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [filter, setFilter] =
    useState<(typeof FILTERS)[number]['value']>('mine');
  const frame = {
    header: (
      <SegmentedSwitch
        label="Which chores"
        options={FILTERS}
        value={filter}
        onChange={setFilter}
      />
    ),
    add: {
      label: 'Add chore',
      onPress: () => navigation.navigate('ChoreEditor'),
    },
  };
  return filter === 'done' ? (
    <DoneList {...frame} />
  ) : (
    <OpenList
      {...frame}
      key={filter}
      onlyMine={filter === 'mine'}
      onShowAll={() => setFilter('all')}
    />
  );
}
