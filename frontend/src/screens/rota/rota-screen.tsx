import { useMemo, useState, type ReactNode } from 'react';
import { useFairnessAhead, useHousehold } from '../../api/chores';
import { useFlat, useNameOf, useSection } from '../../api/flat';
import {
  Card,
  Chevron,
  EmptyState,
  ListScreen,
  Screen,
  Sheet,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { printPage } from '../../platform/print';
import { shareText } from '../../platform/share-text';
import { joinParts } from '../wording';
import { rotaAsPage, rotaAsText } from './fridge-copy';
import { describeWeek, gridOf, type Cell } from './grid';
import { GridRow, WeekHeadings } from './grid-row';

const ROW_GAP = 8;

interface CellSheetProps {
  name: string;
  cell: Cell;
  onClose: () => void;
}

function CellSheet({ name, cell, onClose }: CellSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { week, lines, xp, away } = cell;
  return (
    <Sheet title={`${name}, ${describeWeek(week)}`} onClose={onClose}>
      <Text tone="muted">
        {joinParts(xp > 0 ? `${xp} XP` : 'No turns', away)}
      </Text>
      {lines.map(({ choreId, title, days, isOverdue }) => (
        <Card
          key={choreId}
          dense
          title={title}
          subtitle={days}
          subtitleTone={isOverdue ? 'negative' : 'muted'}
          right={<Chevron />}
          onPress={() => {
            onClose();
            navigation.navigate('Chore', { choreId });
          }}
        />
      ))}
    </Sheet>
  );
}

export function RotaScreen(): ReactNode {
  const navigation = useAppNavigation();
  const chores = useSection('chores');
  const household = useHousehold();
  const flatName = useFlat().name;
  const memberName = useNameOf();
  const grid = useMemo(() => gridOf(chores, household), [chores, household]);
  const [opened, setOpened] = useState<{ userId: string | null; at: number }>();
  useFairnessAhead();
  const nameOf = (userId: string | null): string =>
    userId === null ? 'Anyone' : memberName(userId);

  if (grid.rows.every(({ cells }) => cells.every(({ xp }) => xp === 0))) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-month-outline"
          hint="Nothing is due in the next four weeks."
          action={{
            label: 'Add a chore',
            onPress: () => navigation.navigate('ChoreEditor'),
          }}
        />
      </Screen>
    );
  }

  const named = { ...grid, flatName, nameOf };
  const openRow = grid.rows.find(({ userId }) => userId === opened?.userId);
  const openCell = opened && openRow?.cells[opened.at];
  return (
    <>
      <ListScreen
        gap={ROW_GAP}
        data={grid.rows}
        initialNumToRender={7}
        keyExtractor={({ userId }) => userId ?? 'anyone'}
        header={<WeekHeadings weeks={grid.weeks} />}
        links={[
          {
            label: 'Share',
            icon: 'share-variant-outline',
            onPress: () => void shareText(rotaAsText(named)),
          },
          {
            label: 'Print',
            icon: 'printer-outline',
            onPress: () => void printPage(rotaAsPage(named)),
          },
          {
            label: 'Even out',
            icon: 'scale-balance',
            onPress: () => navigation.navigate('EvenOut'),
          },
        ]}
        renderItem={({ item: { userId, cells } }) => (
          <GridRow
            userId={userId}
            name={nameOf(userId)}
            cells={cells}
            onOpen={(at) => setOpened({ userId, at })}
          />
        )}
      />
      {openCell && (
        <CellSheet
          name={nameOf(opened.userId)}
          cell={openCell}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
