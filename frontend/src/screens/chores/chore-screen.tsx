import { dayAt, formatDay, t, type Chore } from '@flatmate/core';
import { memo, useMemo, type ReactNode } from 'react';
import { useChore, useHousehold } from '../../api/chores';
import { useFlat, useNameOf, useToday } from '../../api/flat';
import {
  Button,
  Card,
  Column,
  ErrorState,
  ListScreen,
  LoadingState,
  Panel,
  PanelHeading,
  PanelSlice,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { tickFeedback } from '../../platform/haptics';
import { ChoreActivity } from '../activity/chore-activity';
import { ChecklistPanel } from './checklist-panel';
import { ChoreMenu } from './chore-menu';
import { Award, describeDoer, withParticulars } from './history-entry';
import { NextTurns } from './next-turns';
import { TurnPanel } from './turn/turn-panel';
import { historyKey, useHistory } from './use-history';
import { useTicking } from './use-ticking';

/** Apart from the history, so that loading that does not draw this again. */
const Overview = memo(function Overview({
  chore,
}: {
  chore: Chore;
}): ReactNode {
  const household = useHousehold();
  return (
    <>
      <ChoreMenu chore={chore} />
      <TurnPanel chore={chore} />
      <ChecklistPanel chore={chore} />
      {chore.status === 'pending' && chore.frequency !== 'once' && (
        <Panel title={t('Next turns')}>
          <NextTurns chore={chore} household={household} />
        </Panel>
      )}
      <ChoreActivity choreId={chore.id} />
    </>
  );
});

function ChoreDetail({ chore }: { chore: Chore }): ReactNode {
  const { timeZone } = useFlat();
  const today = useToday();
  const nameOf = useNameOf();
  const { tick, question } = useTicking(chore.id);
  const { entries, footer, loadMore } = useHistory(
    useMemo(() => [chore], [chore]),
    chore.id,
  );
  const isOpen = chore.status === 'pending' && chore.pause === null;

  function markDone(): void {
    tickFeedback();
    tick(chore);
  }

  return (
    <ListScreen
      gap={0}
      data={entries}
      initialNumToRender={4}
      keyExtractor={historyKey}
      onEndReached={loadMore}
      footer={
        isOpen && (
          <Button icon="check" label={t('Mark done')} onPress={markDone} />
        )
      }
      ListHeaderComponent={
        <Column>
          <Overview chore={chore} />
          {question}
          <PanelSlice first last={entries.length === 0}>
            <PanelHeading
              title={t('History')}
              subtitle={
                entries.length === 0 && !footer
                  ? t('Nobody has done this yet.')
                  : undefined
              }
            />
          </PanelSlice>
        </Column>
      }
      ListFooterComponent={<>{footer}</>}
      renderItem={({ item, index }) => (
        <PanelSlice last={index === entries.length - 1}>
          <Card
            title={describeDoer(item, nameOf)}
            subtitle={withParticulars(
              formatDay(
                item.kind === 'missed' && item.dueDay
                  ? item.dueDay
                  : dayAt(new Date(item.completedAt), timeZone),
                today,
              ),
              item,
              nameOf,
            )}
            right={<Award entry={item} />}
          />
        </PanelSlice>
      )}
    />
  );
}

export function ChoreScreen({ route }: ScreenProps<'Chore'>): ReactNode {
  const { choreId } = route.params;
  const { chore, error, retry } = useChore(choreId);
  if (chore) return <ChoreDetail chore={chore} />;
  return (
    <Screen>
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
