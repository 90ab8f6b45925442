import {
  formatDay,
  proposeEvenOut,
  required,
  t,
  type Effort,
  type MemberLoad,
} from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useEvenOut, useFairness, useHousehold } from '../../api/chores';
import { useNameOf, useSection, useToday } from '../../api/flat';
import {
  Button,
  Card,
  ListScreen,
  LoadingState,
  Panel,
  PanelHeading,
  PanelSlice,
  showToast,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { DeadEnd } from '../dead-end';
import { joinParts } from '../wording';
import { XpChart } from './xp-chart';

const heaviestOf = (loads: MemberLoad[]): number =>
  Math.max(...loads.map(({ heaviestWeekXp }) => heaviestWeekXp));

function Proposal({ efforts }: { efforts: Effort[] | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const chores = useSection('chores');
  const household = useHousehold();
  const today = useToday();
  const nameOf = useNameOf();
  const evenOut = useEvenOut();
  const { handovers, before, after } = useMemo(
    () => proposeEvenOut(chores, household, efforts),
    [chores, household, efforts],
  );
  const count = handovers.length;

  async function apply(): Promise<void> {
    if (!(await evenOut.attempt({ handovers }))) return;
    navigation.goBack();
    showToast(
      t(
        'Rota evened out: {count, plural, one {# turn} other {# turns}} moved',
        { count },
      ),
    );
  }

  if (handovers.length === 0) {
    return (
      <DeadEnd
        icon="scale-balance"
        hint={t(
          'Nothing to even out. Moving a next turn would not lighten the weeks ahead.',
        )}
      />
    );
  }
  const [was, willBe] = [heaviestOf(before), heaviestOf(after)];
  return (
    <ListScreen
      gap={0}
      data={handovers}
      keyExtractor={({ choreId }) => choreId}
      footer={
        <Button
          label={t('{count, plural, one {Move # turn} other {Move # turns}}', {
            count,
          })}
          loading={evenOut.isPending}
          onPress={() => void apply()}
        />
      }
      ListHeaderComponent={
        <PanelSlice first>
          <PanelHeading
            title={
              willBe < was
                ? t('Heaviest week: {was} → {willBe} XP', { was, willBe })
                : t('A more even spread')
            }
            subtitle={t(
              'These next turns would change hands. Orders and due days stay as they are.',
            )}
          />
        </PanelSlice>
      }
      renderItem={({ item: { choreId, fromId, toId }, index }) => {
        const { title, dueDay } = required(
          chores.find(({ id }) => id === choreId),
        );
        return (
          <PanelSlice last={index === handovers.length - 1}>
            <Card
              title={title}
              subtitle={joinParts(
                t('{name} instead of {other}', {
                  name: nameOf(toId),
                  other: nameOf(fromId),
                }),
                formatDay(dueDay ?? today, today),
              )}
            />
          </PanelSlice>
        );
      }}
      ListFooterComponent={
        <Panel
          title={t('Each person’s heaviest week')}
          subtitle={t('In the next four weeks')}
        >
          <XpChart
            rows={before.map(({ userId, heaviestWeekXp }, at) => ({
              userId,
              xp: required(after[at]).heaviestWeekXp,
              markXp: heaviestWeekXp,
              note: t('Before: {xp} XP', { xp: heaviestWeekXp }),
            }))}
          />
        </Panel>
      }
    />
  );
}

export function EvenOutScreen(): ReactNode {
  const { data, isPending, failureCount } = useFairness();
  // Who is behind only breaks ties, so a proposal does not wait for a server that cannot be reached.
  if (isPending && failureCount === 0) return <LoadingState />;
  return <Proposal efforts={data?.last90Days} />;
}
