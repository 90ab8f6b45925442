import { useState, type ReactNode } from 'react';
import { releaseTickHold } from '../../api/rows';
import { ScreenFrame, SegmentedSwitch } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { DoneList } from './done-list';
import { OpenList } from './open-list';

const FILTERS = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'All' },
  { value: 'done', label: 'Done' },
] as const;

const LINKS = [
  { icon: 'calendar-month-outline', label: 'Rota', route: 'Rota' },
  { icon: 'scale-balance', label: 'Fairness', route: 'Fairness' },
  { icon: 'bag-suitcase-outline', label: 'Away', route: 'Absences' },
] as const;

export function ChoresScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [filter, setFilter] =
    useState<(typeof FILTERS)[number]['value']>('mine');
  // The switch stays outside the lists, so that it keeps the focus when they change.
  return (
    <ScreenFrame
      header={
        <SegmentedSwitch
          label="Which chores"
          options={FILTERS}
          value={filter}
          onChange={(chosen) => {
            releaseTickHold();
            setFilter(chosen);
          }}
        />
      }
      links={LINKS.map(({ route, ...link }) => ({
        ...link,
        onPress: () => navigation.navigate(route),
      }))}
      add={{
        label: 'Add chore',
        onPress: () => navigation.navigate('ChoreEditor'),
      }}
    >
      {filter === 'done' ? (
        <DoneList />
      ) : (
        <OpenList
          key={filter}
          onlyMine={filter === 'mine'}
          onShowAll={() => setFilter('all')}
        />
      )}
    </ScreenFrame>
  );
}
