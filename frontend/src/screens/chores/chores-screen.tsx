import { useState, type ReactNode } from 'react';
import { ScreenFrame, SegmentedSwitch } from '../../components';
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
  const add = {
    label: 'Add chore',
    onPress: () => navigation.navigate('ChoreEditor'),
  };
  // The switch stays outside the lists, so that it keeps the focus when they change.
  return (
    <ScreenFrame
      header={
        <SegmentedSwitch
          label="Which chores"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      {filter === 'done' ? (
        <DoneList add={add} />
      ) : (
        <OpenList
          key={filter}
          add={add}
          onlyMine={filter === 'mine'}
          onShowAll={() => setFilter('all')}
        />
      )}
    </ScreenFrame>
  );
}
