import {
  leadOver,
  listInWords,
  loadsOf,
  msg,
  rotaOf,
  t,
  turnsOwedOver,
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
import { inWords } from '../schedule/options';
import { joinParts } from '../wording';
import { useHasOwnOrders } from './use-has-own-orders';
import { XpChart } from './xp-chart';

const PERIODS = [
  { value: 'thisMonth', label: msg('This month') },
  { value: 'last90Days', label: msg('Last 90 days') },
  { value: 'ahead', label: msg('Next 4 weeks') },
] as const;

function describeLead(effort: Effort): string {
  const lead = leadOver(effort);
  if (lead === 0) return t('Even|has done a fair share');
  const xp = Math.abs(lead);
  return lead > 0
    ? t('{xp} ahead|XP over a fair share', { xp })
    : t('{xp} behind|XP under a fair share', { xp });
}

function describeTurnsOwed(balance = 0): string | null {
  if (balance === 0) return null;
  const count = Math.abs(balance);
  return balance < 0
    ? t('{count, plural, one {Owes # turn} other {Owes # turns}}', { count })
    : t(
        '{count, plural, one {Owed # turn} other {Owed # turns}}|others owe this person',
        { count },
      );
}

/** `efforts` come furthest behind first. */
function summarise(
  efforts: Effort[],
  nameOf: (userId: string) => string,
): string {
  const most = Math.min(0, ...efforts.map(leadOver));
  if (most === 0) {
    return efforts.some(({ doneXp }) => doneXp > 0)
      ? t('Everyone has done their share')
      : t('No chores done yet');
  }
  const names = efforts
    .filter((effort) => leadOver(effort) === most)
    .map(({ userId }) => nameOf(userId));
  return t(
    '{count, plural, one {{names} is furthest behind} other {{names} are furthest behind}}',
    { count: names.length, names: listInWords(names) },
  );
}

function PastEffort({ period }: { period: keyof Fairness }): ReactNode {
  const { data, error, refetch } = useFairness();
  const { members } = useHousehold();
  const nameOf = useNameOf();
  const owed = turnsOwedOver(useSection('chores'));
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
      subtitle={t('Marks show fair shares, by days home.')}
    >
      <XpChart
        rows={efforts.map((effort) => ({
          userId: effort.userId,
          xp: effort.doneXp,
          markXp: effort.fairXp,
          note: joinParts(
            describeLead(effort),
            describeTurnsOwed(owed[effort.userId]),
          ),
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
    <Panel title={t('Load ahead')}>
      <XpChart
        rows={loads.map(({ userId, xp, heaviestWeekXp }) => ({
          userId,
          xp,
          note: t('Heaviest week: {xp} XP', { xp: heaviestWeekXp }),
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
  const hasOwnOrders = useHasOwnOrders();
  return (
    <Screen
      footer={
        hasOwnOrders && (
          <Button
            kind="tonal"
            icon="scale-balance"
            label={t('Even out')}
            onPress={() => navigation.navigate('EvenOut')}
          />
        )
      }
    >
      <SegmentedSwitch
        label={t('Period')}
        options={inWords(PERIODS)}
        value={period}
        onChange={setPeriod}
      />
      {period === 'ahead' ? <LoadAhead /> : <PastEffort period={period} />}
    </Screen>
  );
}
