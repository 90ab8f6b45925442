import { t, type Chore } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useNameOf } from '../../api/flat';
import {
  Avatar,
  Column,
  Panel,
  Row,
  Text,
  Touchable,
  type Tone,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { holderName } from '../chores/wording';
import type { Line, Share, Week } from './weeks';

const MOST_LINES = 5;
const MOST_NAMED_DAYS = 3;
const GAP = 3;

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: 8,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  mine: { backgroundColor: colors.accentWash },
  // A long name, or large text, puts the jobs on a line of their own.
  person: { minWidth: '33%', maxWidth: '100%' },
  jobs: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  shrinks: { flexShrink: 1 },
  fills: { flex: 1 },
  next: { maxWidth: '50%' },
}));

function describeDays({ days, state }: Line): string {
  if (days.length <= MOST_NAMED_DAYS) return days.join(', ');
  return state === 'overdue' ? t('overdue') : `${days.length}×`;
}

interface ShareRowProps {
  share: Share;
  onPress: () => void;
}

/** A title wraps and is never cut, since two may differ only in their last word. */
function ShareRow({ share, onPress }: ShareRowProps): ReactNode {
  const { userId, name, lines, presence } = share;
  const styles = useStyles();
  const isMine = useMyId() === userId;
  const shown =
    lines.length > MOST_LINES ? lines.slice(0, MOST_LINES - 1) : lines;
  const rest = lines.length - shown.length;
  const note =
    rest > 0
      ? t('+{count} more', { count: rest })
      : !presence && lines.length === 0 && t('No turns');
  return (
    <Touchable onPress={onPress} style={[styles.row, isMine && styles.mine]}>
      <Row gap={6} style={styles.person}>
        <Avatar userId={userId} name={userId ? name : '?'} size={24} />
        <Text bold numberOfLines={2} style={styles.shrinks}>
          {name}
        </Text>
      </Row>
      <Column gap={0} style={styles.jobs}>
        {presence !== '' && <Text tone="muted">{presence}</Text>}
        {shown.map((line) => {
          const { choreId, title, state } = line;
          const tone: Tone = state === 'overdue' ? 'negative' : 'muted';
          const isOver = state === 'done' || state === 'missed';
          return (
            <Text key={choreId + state} tone={isOver ? 'muted' : 'text'}>
              {title} <Text tone={tone}>· {describeDays(line)}</Text>
            </Text>
          );
        })}
        {note && <Text tone="muted">{note}</Text>}
      </Column>
    </Touchable>
  );
}

interface WeekPanelProps {
  week: Week;
  /** 0 for this week. */
  at: number;
  onOpen: (share: Share) => void;
}

export function WeekPanel({ week, at, onOpen }: WeekPanelProps): ReactNode {
  const { dates, shares } = week;
  const name = [t('This week'), t('Next week')][at];
  return (
    <Panel>
      <Row spread wrap gap={2}>
        <Text variant="heading" role="heading" aria-level={2}>
          {name ?? dates}
        </Text>
        {name !== undefined && <Text tone="muted">{dates}</Text>}
      </Row>
      <Column gap={GAP} role="group" aria-label={dates}>
        {shares.map((share) => (
          <ShareRow
            key={share.userId ?? share.name}
            share={share}
            onPress={() => onOpen(share)}
          />
        ))}
      </Column>
    </Panel>
  );
}

export function WhenNeededPanel({ chores }: { chores: Chore[] }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  if (chores.length === 0) return null;
  return (
    <Panel title={t('When needed')}>
      <Column gap={GAP}>
        {chores.map((chore) => {
          const name = holderName(chore, nameOf);
          return (
            <Touchable
              key={chore.id}
              style={styles.row}
              onPress={() =>
                navigation.navigate('Chore', { choreId: chore.id })
              }
            >
              <Text style={styles.fills}>{chore.title}</Text>
              <Text bold style={styles.next}>
                {chore.assigneeId ? t('{name} is next', { name }) : name}
              </Text>
            </Touchable>
          );
        })}
      </Column>
    </Panel>
  );
}
