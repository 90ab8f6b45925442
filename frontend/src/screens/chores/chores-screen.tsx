import { useMemo, useState, type ReactNode } from 'react';
import { Pane, ScreenFrame, SegmentedSwitch } from '../../components';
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
  // The same elements each time, so that switching redraws neither list.
  const { add, mine, all } = useMemo(() => {
    const add = {
      label: 'Add chore',
      onPress: () => navigation.navigate('ChoreEditor'),
    };
    const shared = { add, onShowAll: () => setFilter('all') };
    return {
      add,
      mine: <OpenList {...shared} onlyMine />,
      all: <OpenList {...shared} onlyMine={false} />,
    };
  }, [navigation]);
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
      <Pane isShown={filter === 'mine'} turn={0}>
        {mine}
      </Pane>
      <Pane isShown={filter === 'all'} turn={1}>
        {all}
      </Pane>
      {filter === 'done' && <DoneList add={add} />}
    </ScreenFrame>
  );
}
