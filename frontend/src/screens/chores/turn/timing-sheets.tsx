import {
  addDays,
  dayToBeHome,
  formatDay,
  instantAt,
  moveLimitOf,
  required,
  scheduledDayOf,
  startOfDay,
  t,
  type Chore,
  type Day,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import {
  useChoreHistory,
  useHousehold,
  usePauseChore,
  useTurnWrite,
} from '../../../api/chores';
import { useQueue } from '../../../api/queue';
import { Button, showToast } from '../../../components';
import { DaySheet } from './day-sheet';

interface TimingSheetProps {
  /** As it was when the sheet opened, so that an answer never reaches a later turn. */
  chore: Chore;
  onClose: () => void;
}

export function MoveSheet({ chore, onClose }: TimingSheetProps): ReactNode {
  const { id, turn, title } = chore;
  const household = useHousehold();
  const { today } = household;
  const write = useTurnWrite();
  const limit = moveLimitOf(chore, today);
  const max = limit === null ? undefined : addDays(limit, -1);
  const dayAfter = dayToBeHome(addDays(required(chore.dueDay), 1), household);

  async function move(dueDay: Day): Promise<void> {
    if (!(await write.attempt({ verb: 'move', id, turn, dueDay }))) return;
    onClose();
    showToast(
      t('“{title}” moved to {day}', { title, day: formatDay(dueDay, today) }),
    );
  }

  return (
    <DaySheet
      title={t('Move this turn')}
      label={t('Due date')}
      hint={
        limit === null
          ? undefined
          : t('The next turn stays on {day}.', { day: formatDay(limit, today) })
      }
      start={max && dayAfter > max ? max : dayAfter}
      min={today}
      max={max}
      confirmLabel={t('Move|a turn to another day')}
      isBusy={write.isPending}
      onConfirm={(day) => void move(day)}
      onClose={onClose}
    />
  );
}

const USUAL_PAUSE_DAYS = 14;

export function PauseSheet({ chore, onClose }: TimingSheetProps): ReactNode {
  const { id, title } = chore;
  const { today } = useHousehold();
  const write = usePauseChore();

  async function pause(until: Day | null): Promise<void> {
    if (!(await write.attempt({ id, until }))) return;
    onClose();
    showToast(t('“{title}” is paused', { title }));
  }

  return (
    <DaySheet
      title={t('Pause this chore')}
      label={t('Resume on')}
      start={addDays(today, USUAL_PAUSE_DAYS)}
      min={addDays(today, 1)}
      confirmLabel={t('Pause until then')}
      isBusy={write.isPending}
      onConfirm={(day) => void pause(day)}
      onClose={onClose}
    >
      <Button
        kind="text"
        label={t('Pause with no end')}
        disabled={write.isPending}
        onPress={() => void pause(null)}
      />
    </DaySheet>
  );
}

/** What the chore itself knows of turns that are over, for when its history cannot be loaded. */
function latestEndingsOf(
  chore: Chore,
  timeZone: string,
): { turn: number; completedAt: string }[] {
  const day = scheduledDayOf(chore);
  const miss = chore.missed &&
    day !== null && {
      turn: chore.turn - 1,
      completedAt: startOfDay(day, timeZone).toISOString(),
    };
  return [chore.lastCompletion, miss].flatMap((ending) => ending || []);
}

export function DoneOnSheet({
  chore,
  onTick,
  onClose,
}: TimingSheetProps & { onTick: (doneAt?: Date) => void }): ReactNode {
  const { id: choreId, title } = chore;
  const { today, timeZone } = useHousehold();
  const { enqueue } = useQueue();
  const history = useChoreHistory(choreId).data?.pages[0]?.entries ?? [];

  async function tickOn(day: Day): Promise<void> {
    onClose();
    if (day === today) return onTick();
    const doneAt = instantAt(day, '23:00', timeZone);
    // A day from before a turn ended is a day of that turn, which may have been marked missed.
    const ended = [...latestEndingsOf(chore, timeZone), ...history]
      .filter(({ completedAt }) => doneAt < new Date(completedAt))
      .map(({ turn }) => turn);
    if (ended.length === 0) return onTick(doneAt);
    const turn = Math.min(...ended);
    const tap = { choreId, turn, completedAt: doneAt.toISOString() };
    if (await enqueue('completeChore', tap)) {
      showToast(t('“{title}” done', { title }));
    }
  }

  return (
    <DaySheet
      title={t('When was it done?')}
      label={t('Done on')}
      start={addDays(today, -1)}
      max={today}
      confirmLabel={t('Mark done')}
      onConfirm={(day) => void tickOn(day)}
      onClose={onClose}
    />
  );
}
