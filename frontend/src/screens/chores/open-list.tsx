import {
  byDueDay,
  choresFor,
  describeSchedule,
  isAssigneeAway,
  isOverdue,
  type Chore,
  type Day,
  type Household,
} from '@flatmate/core';
import { memo, useMemo, type ReactNode } from 'react';
import { useHousehold } from '../../api/chores';
import { useMyId, useNameOf, useToday } from '../../api/flat';
import {
  EmptyState,
  ListScreen,
  PanelHeading,
  PanelSlice,
  SwipeToDelete,
  type AddAction,
} from '../../components';
import { joinParts } from '../wording';
import { TickCard } from './chore-card';
import { useListedChores } from './just-ticked';
import { Shortcuts } from './shortcuts';
import { StarterChores } from './starter-chores';
import { useDeleteChore } from './use-chore-actions';
import { describeDue, holderName, type NameOf } from './wording';

interface Place {
  chore: Chore;
  first: boolean;
  last: boolean;
}

/** Chores with the same schedule, person and due day share a panel. */
function placeInPanels(chores: Chore[]): Place[] {
  const panels = new Map<string, Chore[]>();
  for (const chore of chores) {
    const key = `${chore.dueDay} ${holderName(chore, String)} ${describeSchedule(chore)}`;
    const panel = panels.get(key) ?? [];
    panels.set(key, panel);
    panel.push(chore);
  }
  return [...panels.values()].flatMap((panel) =>
    panel.map((chore, at) => ({
      chore,
      first: at === 0,
      last: at === panel.length - 1,
    })),
  );
}

interface RowProps extends Place {
  today: Day;
  household: Household;
  nameOf: NameOf;
}

const ChoreRow = memo(function ChoreRow({
  chore,
  first,
  last,
  today,
  household,
  nameOf,
}: RowProps): ReactNode {
  const deleteChore = useDeleteChore();
  return (
    <PanelSlice first={first} last={last}>
      {first && (
        <PanelHeading
          title={describeSchedule(chore)}
          highlight={holderName(chore, nameOf)}
          subtitle={joinParts(
            describeDue(chore.dueDay, today),
            isAssigneeAway(chore, household) && 'away',
          )}
          subtitleTone={isOverdue(chore, today) ? 'negative' : 'muted'}
        />
      )}
      <SwipeToDelete onDelete={() => deleteChore(chore)}>
        <TickCard chore={chore} subtitle={joinParts(`${chore.xpValue} XP`)} />
      </SwipeToDelete>
    </PanelSlice>
  );
});

interface OpenListProps {
  add: AddAction;
  onlyMine: boolean;
  onShowAll: () => void;
}

export function OpenList({
  onlyMine,
  onShowAll,
  add,
}: OpenListProps): ReactNode {
  const chores = useListedChores();
  const myId = useMyId();
  const shared = {
    today: useToday(),
    household: useHousehold(),
    nameOf: useNameOf(),
  };
  const open = useMemo(
    () => chores.filter(({ status }) => status === 'pending').sort(byDueDay),
    [chores],
  );
  const places = useMemo(
    () => placeInPanels(onlyMine ? choresFor(open, myId) : open),
    [open, onlyMine, myId],
  );
  return (
    <ListScreen
      add={add}
      gap={0}
      data={places}
      initialNumToRender={7}
      keyExtractor={({ chore }) => chore.id}
      renderItem={({ item }) => <ChoreRow {...item} {...shared} />}
      ListHeaderComponent={<Shortcuts />}
      ListEmptyComponent={
        open.length === 0 ? (
          <StarterChores onAdded={onShowAll} />
        ) : (
          <EmptyState
            icon="check-all"
            hint="Nothing is yours right now."
            action={{ label: 'See all chores', onPress: onShowAll }}
          />
        )
      }
    />
  );
}
