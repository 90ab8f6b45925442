import { dayAt, formatDay, type Chore } from '@flatmate/core';
import { memo, useMemo, type ReactNode } from 'react';
import { useChore } from '../../api/chores';
import { useFlat, useNameOf, useToday } from '../../api/flat';
import {
  Button,
  Card,
  Column,
  ErrorState,
  IconButton,
  ListScreen,
  LoadingState,
  Panel,
  PanelHeading,
  PanelSlice,
  Row,
  Screen,
} from '../../components';
import { useAppBarAction, useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { tickFeedback } from '../../platform/haptics';
import { ChoreActivity } from '../activity/chore-activity';
import { ChecklistPanel } from './checklist-panel';
import { Award, describeDoer, withLateness } from './history-entry';
import { NextTurns } from './next-turns';
import { TurnPanel } from './turn/turn-panel';
import { useDeleteChore } from './use-chore-actions';
import { historyKey, useHistory } from './use-history';
import { useTicking } from './use-ticking';

/** Apart from the history, so that loading that does not draw this again. */
const Overview = memo(function Overview({
  chore,
}: {
  chore: Chore;
}): ReactNode {
  return (
    <>
      <TurnPanel chore={chore} />
      <ChecklistPanel chore={chore} />
      {chore.status === 'pending' && chore.frequency !== 'once' && (
        <Panel title="Next turns">
          <NextTurns chore={chore} />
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
  const isOpen = chore.status === 'pending';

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
        isOpen && <Button icon="check" label="Mark done" onPress={markDone} />
      }
      ListHeaderComponent={
        <Column>
          <Overview chore={chore} />
          {question}
          <PanelSlice first last={entries.length === 0}>
            <PanelHeading
              title="History"
              subtitle={
                entries.length === 0 && !footer
                  ? 'Nobody has done this yet.'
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
            subtitle={withLateness(
              formatDay(dayAt(new Date(item.completedAt), timeZone), today),
              item,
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
  const navigation = useAppNavigation();
  const { chore, error, retry } = useChore(choreId);
  const deleteChore = useDeleteChore();

  async function remove(doomed: Chore): Promise<void> {
    if (await deleteChore(doomed)) navigation.goBack();
  }

  useAppBarAction(
    chore?.status === 'pending' && (
      <Row gap={0}>
        <IconButton
          icon="pencil-outline"
          label="Edit chore"
          onPress={() => navigation.navigate('ChoreEditor', { choreId })}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete chore"
          onPress={() => void remove(chore)}
        />
      </Row>
    ),
  );

  if (chore) return <ChoreDetail chore={chore} />;
  return (
    <Screen>
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
