import {
  addDays,
  dayAt,
  dayToBeHome,
  formatDay,
  instantAt,
  moveLimitOf,
  required,
  t,
  type Chore,
  type Day,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold, usePauseChore, useTurnWrite } from '../../../api/chores';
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

export function DoneOnSheet({
  chore,
  onTick,
  onClose,
}: TimingSheetProps & { onTick: (doneAt?: Date) => void }): ReactNode {
  const { id: choreId, title, turn, dueDay, missed, lastCompletion } = chore;
  const { today, timeZone } = useHousehold();
  const { enqueue } = useQueue();
  const min = lastCompletion
    ? dayAt(new Date(lastCompletion.completedAt), timeZone)
    : undefined;

  async function tickOn(day: Day): Promise<void> {
    onClose();
    if (day === today) return onTick();
    const doneAt = instantAt(day, '23:00', timeZone);
    const isForMissedTurn =
      missed !== null && day < (chore.movedFrom ?? dueDay ?? day);
    if (!isForMissedTurn) return onTick(doneAt);
    const tap = { choreId, turn: turn - 1, completedAt: doneAt.toISOString() };
    if (await enqueue('completeChore', tap)) {
      showToast(t('“{title}” done', { title }));
    }
  }

  return (
    <DaySheet
      title={t('When was it done?')}
      label={t('Done on')}
      start={min === today ? today : addDays(today, -1)}
      min={min}
      max={today}
      confirmLabel={t('Mark done')}
      onConfirm={(day) => void tickOn(day)}
      onClose={onClose}
    />
  );
}
