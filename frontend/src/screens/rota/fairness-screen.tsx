import {
  countOf,
  leadOver,
  listInWords,
  loadsOf,
  rotaOf,
  type Effort,
  type Fairness,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useFairness, useHousehold } from '../../api/chores';
import { useNameOf, useSection } from '../../api/flat';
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

function describeLead(effort: Effort): string {
  const lead = leadOver(effort);
  if (lead === 0) return 'Even';
  return `${Math.abs(lead)} XP ${lead > 0 ? 'ahead' : 'behind'}`;
}

/** `efforts` come furthest behind first. */
function summarise(
  efforts: Effort[],
  nameOf: (userId: string) => string,
): string {
  const most = Math.min(0, ...efforts.map(leadOver));
  if (most === 0) {
    return efforts.some(({ doneXp }) => doneXp > 0)
      ? 'Everyone has done their share'
      : 'No chores done yet';
  }
  const names = efforts
    .filter((effort) => leadOver(effort) === most)
    .map(({ userId }) => nameOf(userId));
  return `${listInWords(names)} ${names.length > 1 ? 'are' : 'is'} furthest behind`;
}

function PastEffort({ period }: { period: keyof Fairness }): ReactNode {
  const { data, error, refetch } = useFairness();
  const { members } = useHousehold();
  const nameOf = useNameOf();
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
      title={summarise(efforts, nameOf)}
      subtitle="A fair share is all the XP done, shared out by days at home."
    >
      <XpChart
        rows={efforts.map((effort) => ({
          userId: effort.userId,
          subtitle: `${describeLead(effort)} · ${countOf(effort.daysHome, 'day')} at home`,
          bars: [
            { label: 'Done', xp: effort.doneXp },
            { label: 'Fair share', xp: effort.fairXp, faint: true },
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
