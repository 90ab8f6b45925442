import { msg, t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { releaseTickHold } from '../../api/rows';
import { ScreenFrame, SegmentedSwitch } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { DoneList } from './done-list';
import { OpenList } from './open-list';
import { inWords } from '../schedule/options';

const FILTERS = [
  { value: 'mine', label: msg('Mine|chores') },
  { value: 'all', label: msg('All|chores') },
  { value: 'done', label: msg('Done|chores') },
] as const;

const LINKS = [
  { icon: 'calendar-month-outline', label: msg('Rota'), route: 'Rota' },
  { icon: 'scale-balance', label: msg('Fairness'), route: 'Fairness' },
  { icon: 'bag-suitcase-outline', label: msg('Away'), route: 'Absences' },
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
          label={t('Which chores')}
          options={inWords(FILTERS)}
          value={filter}
          onChange={(chosen) => {
            releaseTickHold();
            setFilter(chosen);
          }}
        />
      }
      links={inWords(LINKS).map(({ route, ...link }) => ({
        ...link,
        onPress: () => navigation.navigate(route),
      }))}
      add={{
        label: t('Add chore'),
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
