import {
  canGiveBack,
  canUndoTurn,
  isOverdue,
  isSwapped,
  t,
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
import { RemindSheet, swapPartnersOf, SwapSheet } from './turn-sheets';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

type Verb = TurnCall['verb'];

export function TurnButtons({ chore }: { chore: Chore }): ReactNode {
  const { id, turn, title, dueDay, assigneeId } = chore;
  const household = useHousehold();
  const nameOf = useNameOf();
  const me = useActor();
  const undo = useUndoTurn();
  const write = useTurnWrite();
  const [busy, setBusy] = useState<Verb>();
  const [sheet, setSheet] = useState<'swap' | 'remind'>();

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
      onUndo && { label: t('Undo'), onPress: () => void onUndo(saved.answer) },
    );
  }

  const giveBack = (): Promise<void> =>
    send('give-back', t('“{title}” is as it was', { title }));
  const swapWith = (userId: string): Promise<void> =>
    send('swap', t('Swapped: it’s {name}’s turn', { name: nameOf(userId) }), {
      userId,
      onUndo: [assigneeId, userId].includes(me.userId) ? giveBack : undefined,
    });

  const isOpen = chore.status === 'pending' && chore.pause === null;
  const canSwap =
    isOpen &&
    assigneeId !== null &&
    !isSwapped(chore) &&
    swapPartnersOf(chore, household).length > 0;
  const canRemind =
    isOverdue(chore, household.today) &&
    assigneeId !== null &&
    assigneeId !== me.userId;
  const buttons: ((ButtonProps & { verb: Verb }) | false)[] = [
    isOpen &&
      dueDay === null && {
        verb: 'needed',
        icon: 'bell-ring-outline',
        label: t('It needs doing'),
        onPress: () =>
          void send('needed', t('“{title}” is due today', { title })),
      },
    canRemind && {
      verb: 'remind',
      icon: 'bell-outline',
      label: t('Remind'),
      onPress: () => setSheet('remind'),
    },
    isOpen &&
      assigneeId === null && {
        verb: 'take',
        icon: 'hand-back-right-outline',
        label: t('Take it'),
        onPress: () =>
          void send('take', t('“{title}” is yours', { title }), {
            onUndo: giveBack,
          }),
      },
    isOpen &&
      dueDay !== null && {
        verb: 'skip',
        icon: 'debug-step-over',
        label: t('Skip|a turn'),
        onPress: () =>
          void send('skip', t('“{title}” skipped', { title }), {
            onUndo: undo,
          }),
      },
    canSwap && {
      verb: 'swap',
      icon: 'swap-horizontal',
      label: t('Swap'),
      onPress: () => setSheet('swap'),
    },
    chore.status === 'pending' &&
      chore.pause !== null && {
        verb: 'resume',
        icon: 'play-outline',
        label: t('Resume'),
        onPress: () => void send('resume', t('“{title}” resumed', { title })),
      },
    canGiveBack(chore, me) && {
      verb: 'give-back',
      icon: 'arrow-u-left-top',
      label: chore.isTaken ? t('Give it back') : t('Take the swap back'),
      onPress: () => void giveBack(),
    },
    canUndoTurn(chore, me) && {
      verb: 'undo',
      icon: 'undo',
      label:
        chore.lastCompletion?.turn === turn - 1
          ? t('Undo last tick')
          : t('Undo skip'),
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
      {sheet === 'remind' && canRemind && (
        <RemindSheet
          chore={chore}
          onNotify={() =>
            void send(
              'remind',
              t('{name} has been reminded', { name: nameOf(assigneeId) }),
            )
          }
          onClose={close}
        />
      )}
    </Row>
  );
}
