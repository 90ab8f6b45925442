import { t, type Chore } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useHousehold } from '../../api/chores';
import { IconButton, OverflowMenu, Row } from '../../components';
import { useAppBarAction, useAppNavigation } from '../../navigation/hooks';
import { DoneBySheet } from './turn/done-by-sheet';
import { DoneOnSheet, MoveSheet, PauseSheet } from './turn/timing-sheets';
import { useDeleteChore } from './use-chore-actions';
import { useTicking } from './use-ticking';

type SheetName = 'move' | 'pause' | 'doneOn' | 'doneBy';

/** Puts the chore's menu in the app bar, and draws the sheets that it opens. */
export function ChoreMenu({ chore }: { chore: Chore }): ReactNode {
  const { id: choreId, wheelId, dueDay, pause, status } = chore;
  const navigation = useAppNavigation();
  const hasFlatmates = useHousehold().members.size > 1;
  const deleteChore = useDeleteChore();
  const { tick, tickAs, question } = useTicking(choreId);
  const [opened, setOpened] = useState<{ name: SheetName; chore: Chore }>();
  const opener = (name: SheetName) => () => setOpened({ name, chore });

  async function remove(): Promise<void> {
    if (await deleteChore(chore)) navigation.goBack();
  }

  useAppBarAction(
    status === 'pending' && (
      <Row gap={0}>
        <IconButton
          icon="pencil-outline"
          label={t('Edit chore')}
          onPress={() => navigation.navigate('ChoreEditor', { choreId })}
        />
        <OverflowMenu
          label={t('More for this chore')}
          items={[
            dueDay !== null && {
              icon: 'calendar-arrow-right',
              label: t('Move this turn'),
              onPress: opener('move'),
            },
            !pause && {
              icon: 'calendar-check-outline',
              label: t('Done on…'),
              onPress: opener('doneOn'),
            },
            !pause &&
              hasFlatmates && {
                icon: 'account-check-outline',
                label: t('Someone else did it'),
                onPress: opener('doneBy'),
              },
            !pause && {
              icon: 'pause',
              label: t('Pause|a verb'),
              onPress: opener('pause'),
            },
            wheelId !== null && {
              icon: 'ship-wheel',
              label: t('Edit wheel'),
              onPress: () => navigation.navigate('WheelEditor', { wheelId }),
            },
            {
              icon: 'trash-can-outline',
              label: t('Delete chore'),
              destructive: true,
              onPress: () => void remove(),
            },
          ]}
        />
      </Row>
    ),
  );

  if (!opened) return question;
  const sheet = { chore: opened.chore, onClose: () => setOpened(undefined) };
  switch (opened.name) {
    case 'move':
      return <MoveSheet {...sheet} />;
    case 'pause':
      return <PauseSheet {...sheet} />;
    case 'doneOn':
      return <DoneOnSheet {...sheet} onTick={(at) => tick(sheet.chore, at)} />;
    case 'doneBy':
      return (
        <DoneBySheet
          {...sheet}
          onAnswer={(credit) => tickAs(sheet.chore, credit)}
        />
      );
  }
}
