import {
  countOf,
  formatDay,
  proposeEvenOut,
  required,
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
  const turns = countOf(handovers.length, 'turn');

  async function apply(): Promise<void> {
    if (!(await evenOut.attempt({ handovers }))) return;
    navigation.goBack();
    showToast(`Rota evened out: ${turns} moved`);
  }

  if (handovers.length === 0) {
    return (
      <DeadEnd
        icon="scale-balance"
        hint="Nothing to even out. Moving a next turn would not lighten the weeks ahead."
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
          label={`Move ${turns}`}
          loading={evenOut.isPending}
          onPress={() => void apply()}
        />
      }
      ListHeaderComponent={
        <PanelSlice first>
          <PanelHeading
            title={
              willBe < was
                ? `Heaviest week: ${was} → ${willBe} XP`
                : 'A more even spread'
            }
            subtitle="These next turns would change hands. Orders and due days stay as they are."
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
              subtitle={`${nameOf(toId)} instead of ${nameOf(fromId)} · ${formatDay(dueDay ?? today, today)}`}
            />
          </PanelSlice>
        );
      }}
      ListFooterComponent={
        <Panel
          title="Each person’s heaviest week"
          subtitle="In the next four weeks"
        >
          <XpChart
            rows={before.map(({ userId, heaviestWeekXp }, at) => ({
              userId,
              bars: [
                { label: 'Before', xp: heaviestWeekXp, faint: true },
                { label: 'After', xp: required(after[at]).heaviestWeekXp },
              ],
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
