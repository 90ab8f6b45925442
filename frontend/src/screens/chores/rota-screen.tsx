import {
  formatDay,
  rotaOf,
  WEEKDAY_NAMES,
  weekdayOf,
  type MemberAbsence,
  type Day,
  type Household,
  type RotaShare,
  type RotaWeek,
  type UpcomingTurn,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useHousehold } from '../../api/chores';
import { useNameOf, useSection, useToday } from '../../api/flat';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListScreen,
  PanelHeading,
  PanelSlice,
  Row,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { joinParts } from '../wording';
import { describeSpan } from './wording';

const LINES_AT_FIRST = 6;
const WEEK_NAMES = ['This week', 'Next week'];

interface RotaRow {
  week: RotaWeek;
  weekIndex: number;
  share: RotaShare;
  absence: MemberAbsence | null;
  first: boolean;
  last: boolean;
}

/** A row for each person who has a turn, or is away, in each week. */
function rowsOf(rota: RotaWeek[], household: Household): RotaRow[] {
  return rota.flatMap((week, weekIndex) =>
    week.shares
      .map((share) => {
        const away = household.members
          .get(share.userId ?? '')
          ?.absences.find(({ from, to }) => from <= week.to && to >= week.from);
        return { week, weekIndex, share, absence: away ?? null };
      })
      .filter(({ share, absence }) => share.turns.length > 0 || absence)
      .map((row, at, { length }) => ({
        ...row,
        first: at === 0,
        last: at === length - 1,
      })),
  );
}

function byChore(turns: UpcomingTurn[]): UpcomingTurn[][] {
  const lines = new Map<string, UpcomingTurn[]>();
  for (const turn of turns) {
    lines.set(turn.chore.id, [...(lines.get(turn.chore.id) ?? []), turn]);
  }
  return [...lines.values()];
}

function describeTurn(
  { dueDay, isOverdue, isAway }: UpcomingTurn,
  today: Day,
): string {
  const day = isOverdue
    ? `Overdue since ${formatDay(dueDay, today)}`
    : WEEKDAY_NAMES[weekdayOf(dueDay) - 1];
  return `${day}${isAway ? ' (away)' : ''}`;
}

function ShareCard({
  share,
  absence,
  name,
  today,
}: Pick<RotaRow, 'share' | 'absence'> & {
  name: string;
  today: Day;
}): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const lines = byChore(share.turns);
  const shown = showsAll ? lines : lines.slice(0, LINES_AT_FIRST);
  return (
    <Card
      left={<Avatar name={share.userId === null ? '?' : name} />}
      title={name}
      subtitle={joinParts(
        share.xp > 0 && `${share.xp} XP`,
        absence && `Away ${describeSpan(absence, today)}`,
      )}
    >
      {shown.map((turns) => (
        <Row key={turns[0]?.chore.id} spread wrap gap={2}>
          <Text>{turns[0]?.chore.title}</Text>
          <Text tone={turns[0]?.isOverdue ? 'negative' : 'muted'}>
            {turns.map((turn) => describeTurn(turn, today)).join(', ')}
          </Text>
        </Row>
      ))}
      {shown.length < lines.length && (
        <Button
          kind="text"
          label={`Show all ${lines.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

export function RotaScreen({ navigation }: ScreenProps<'Rota'>): ReactNode {
  const chores = useSection('chores');
  const household = useHousehold();
  const today = useToday();
  const nameOf = useNameOf();
  const rows = useMemo(
    () => rowsOf(rotaOf(chores, household), household),
    [chores, household],
  );
  return (
    <ListScreen
      gap={0}
      data={rows}
      initialNumToRender={6}
      keyExtractor={({ week, share }) => `${week.from} ${share.userId}`}
      footer={
        rows.length > 0 && (
          <Button
            kind="tonal"
            icon="scale-balance"
            label="Even out"
            onPress={() => navigation.navigate('EvenOut')}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-month-outline"
          hint="Nothing is due in the next four weeks."
          action={{
            label: 'Add a chore',
            onPress: () => navigation.navigate('ChoreEditor'),
          }}
        />
      }
      renderItem={({ item: { week, weekIndex, first, last, ...card } }) => (
        <PanelSlice first={first} last={last}>
          {first && (
            <PanelHeading
              title={WEEK_NAMES[weekIndex] ?? `In ${weekIndex} weeks`}
              subtitle={describeSpan(week, today)}
            />
          )}
          <ShareCard
            {...card}
            today={today}
            name={
              card.share.userId === null ? 'Anyone' : nameOf(card.share.userId)
            }
          />
        </PanelSlice>
      )}
    />
  );
}
