import { loadsOf, rotaOf, type Effort, type Fairness } from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useFairness, useHousehold } from '../../api/chores';
import { useSection, useToday } from '../../api/flat';
import {
  Button,
  ErrorState,
  LoadingState,
  Panel,
  Screen,
  SegmentedSwitch,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { XpChart } from './xp-chart';

const PERIODS = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'last90Days', label: 'Last 90 days' },
  { value: 'ahead', label: 'Next 4 weeks' },
] as const;

function describeGap({ doneXp, assignedXp }: Effort): string | undefined {
  const gap = doneXp - assignedXp;
  if (gap === 0) return doneXp > 0 ? 'Even' : undefined;
  return `${Math.abs(gap)} XP ${gap > 0 ? 'extra' : 'short'}`;
}

function PastEffort({ period }: { period: keyof Fairness }): ReactNode {
  const { data, error, refetch } = useFairness();
  const { members } = useHousehold();
  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingState />
    );
  }
  const efforts = data[period].filter(({ userId }) => members.has(userId));
  return (
    <Panel
      title="Done against assigned"
      subtitle="Assigned is a person’s own turns, whoever did them, and their overdue ones."
    >
      <XpChart
        rows={efforts.map((effort) => ({
          userId: effort.userId,
          remark: describeGap(effort),
          bars: [
            { label: 'Done', xp: effort.doneXp },
            { label: 'Assigned', xp: effort.assignedXp, faint: true },
          ],
        }))}
      />
    </Panel>
  );
}

function LoadAhead(): ReactNode {
  const chores = useSection('chores');
  const household = useHousehold();
  const loads = useMemo(
    () => loadsOf(rotaOf(chores, household)),
    [chores, household],
  );
  return (
    <Panel
      title="Load ahead"
      subtitle="What the rota has in store for each person."
    >
      <XpChart
        rows={loads.map(({ userId, xp, heaviestWeekXp }) => ({
          userId,
          bars: [
            { label: 'All four weeks', xp },
            { label: 'Heaviest week', xp: heaviestWeekXp, faint: true },
          ],
        }))}
      />
    </Panel>
  );
}

export function FairnessScreen({
  navigation,
}: ScreenProps<'Fairness'>): ReactNode {
  const [period, setPeriod] =
    useState<(typeof PERIODS)[number]['value']>('thisMonth');
  return (
    <Screen
      footer={
        <Button
          kind="tonal"
          icon="scale-balance"
          label="Even out"
          onPress={() => navigation.navigate('EvenOut')}
        />
      }
    >
      <SegmentedSwitch
        label="Period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
      />
      {period === 'ahead' ? <LoadAhead /> : <PastEffort period={period} />}
    </Screen>
  );
}
