import {
  canGiveBack,
  canUndoTurn,
  isOverdue,
  isSwapped,
  type Chore,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useActor,
  useHousehold,
  useTurnWrite,
  type TurnCall,
} from '../../../api/chores';
import { useNameOf } from '../../../api/flat';
import { Button, Row, showToast, type ButtonProps } from '../../../components';
import { useUndoTurn } from '../use-chore-actions';
import { useTicking } from '../use-ticking';
import { DoneBySheet, otherDoersOf } from './done-by-sheet';
import { RemindSheet, swapPartnersOf, SwapSheet } from './turn-sheets';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

type Verb = TurnCall['verb'];

export function TurnButtons({ chore }: { chore: Chore }): ReactNode {
  const { id, turn, title, dueDay, assigneeId } = chore;
  const household = useHousehold();
  const nameOf = useNameOf();
  const me = useActor();
  const undo = useUndoTurn();
  const { tickAs } = useTicking(id);
  const write = useTurnWrite();
  const [busy, setBusy] = useState<Verb>();
  const [sheet, setSheet] = useState<'swap' | 'remind' | 'doneBy'>();

  async function send(
    verb: Verb,
    toast: string,
    {
      userId,
      onUndo,
    }: { userId?: string; onUndo?: (after: Chore) => unknown } = {},
  ): Promise<void> {
    setBusy(verb);
    const saved = await write.attempt({ verb, id, turn, userId });
    setBusy(undefined);
    if (saved === null) return;
    showToast(
      toast,
      onUndo && { label: 'Undo', onPress: () => void onUndo(saved.answer) },
    );
  }

  const giveBack = (): Promise<void> =>
    send('give-back', `“${title}” is as it was`);
  const swapWith = (userId: string): Promise<void> =>
    send('swap', `Swapped: it’s ${nameOf(userId)}’s turn`, {
      userId,
      onUndo: [assigneeId, userId].includes(me.userId) ? giveBack : undefined,
    });

  const isOpen = chore.status === 'pending';
  const canSwap =
    isOpen && !isSwapped(chore) && swapPartnersOf(chore, household).length > 0;
  const canRemind =
    isOverdue(chore, household.today) &&
    assigneeId !== null &&
    assigneeId !== me.userId;
  const buttons: ((ButtonProps & { verb: Verb | 'complete' }) | false)[] = [
    isOpen &&
      dueDay === null && {
        verb: 'needed',
        icon: 'bell-ring-outline',
        label: 'It needs doing',
        onPress: () => void send('needed', `“${title}” is due today`),
      },
    canRemind && {
      verb: 'remind',
      icon: 'bell-outline',
      label: 'Remind',
      onPress: () => setSheet('remind'),
    },
    isOpen &&
      assigneeId === null && {
        verb: 'take',
        icon: 'hand-back-right-outline',
        label: 'Take it',
        onPress: () =>
          void send('take', `“${title}” is yours`, { onUndo: giveBack }),
      },
    isOpen &&
      dueDay !== null && {
        verb: 'skip',
        icon: 'debug-step-over',
        label: 'Skip',
        onPress: () =>
          void send('skip', `“${title}” skipped`, { onUndo: undo }),
      },
    canSwap && {
      verb: 'swap',
      icon: 'swap-horizontal',
      label: 'Swap',
      onPress: () => setSheet('swap'),
    },
    isOpen &&
      otherDoersOf(chore, household).length > 0 && {
        verb: 'complete',
        icon: 'account-check-outline',
        label: 'Someone else did it',
        onPress: () => setSheet('doneBy'),
      },
    canGiveBack(chore, me) && {
      verb: 'give-back',
      icon: 'arrow-u-left-top',
      label: chore.isTaken ? 'Give it back' : 'Take the swap back',
      onPress: () => void giveBack(),
    },
    canUndoTurn(chore, me) && {
      verb: 'undo',
      icon: 'undo',
      label:
        chore.lastCompletion?.turn === turn - 1
          ? 'Undo last tick'
          : 'Undo skip',
      onPress: () => void undo(chore),
    },
  ];
  const close = (): void => setSheet(undefined);

  return (
    <Row wrap>
      {buttons.map(
        (button) =>
          button && (
            <Button
              key={button.verb}
              {...button}
              kind="tonal"
              loading={busy === button.verb}
              style={styles.button}
            />
          ),
      )}
      {sheet === 'swap' && canSwap && (
        <SwapSheet
          chore={chore}
          onSwap={(userId) => void swapWith(userId)}
          onClose={close}
        />
      )}
      {sheet === 'doneBy' && isOpen && (
        <DoneBySheet
          chore={chore}
          onAnswer={(credit) => tickAs(chore, credit)}
          onClose={close}
        />
      )}
      {sheet === 'remind' && canRemind && (
        <RemindSheet
          chore={chore}
          onNotify={() =>
            void send('remind', `${nameOf(assigneeId)} has been reminded`)
          }
          onClose={close}
        />
      )}
    </Row>
  );
}
