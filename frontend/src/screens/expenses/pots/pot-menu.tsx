import { potNameField, t, type Pot } from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useExport } from '../../../api/imports';
import { useClosePot, useRenamePot } from '../../../api/pots';
import {
  confirm,
  OverflowMenu,
  showError,
  showToast,
} from '../../../components';
import { useAppBarAction, useAppNavigation } from '../../../navigation/hooks';
import { messageOf } from '../../../offline/failure';
import { TextSheet } from '../../settings/text-sheet';

/** Puts a pot's rarer actions in the app bar. */
export function PotMenu({ id, name }: Pick<Pot, 'id' | 'name'>): ReactNode {
  const navigation = useAppNavigation();
  const [isRenaming, setRenaming] = useState(false);
  const renaming = useRenamePot(id);
  const { attempt: close } = useClosePot(id);
  const { mutate: exportCsv } = useExport(id);

  useAppBarAction(
    useMemo(() => {
      async function askAndClose(): Promise<void> {
        const isMeant = await confirm({
          title: t('Close “{name}”?', { name }),
          message: t('Its entries stay in the history.'),
          confirmLabel: t('Close pot'),
          destructive: true,
        });
        if (!isMeant || !(await close())) return;
        navigation.goBack();
        showToast(t('“{name}” closed', { name }));
      }
      return (
        <OverflowMenu
          label={t('More for {name}', { name })}
          items={[
            {
              label: t('Search'),
              icon: 'magnify',
              onPress: () =>
                navigation.navigate('SearchHistory', { potId: id }),
            },
            {
              label: t('Standing order'),
              icon: 'calendar-sync-outline',
              onPress: () => navigation.navigate('StandingOrder', { toId: id }),
            },
            {
              label: t('Rename'),
              icon: 'pencil-outline',
              onPress: () => setRenaming(true),
            },
            {
              label: t('Export CSV'),
              icon: 'export-variant',
              onPress: () =>
                exportCsv(undefined, {
                  onError: (error) => showError(messageOf(error)),
                }),
            },
            {
              label: t('Close pot'),
              icon: 'archive-outline',
              destructive: true,
              onPress: () => void askAndClose(),
            },
          ]}
        />
      );
    }, [navigation, id, name, close, exportCsv]),
  );

  return (
    isRenaming && (
      <TextSheet
        title={t('Rename')}
        label={t('Name')}
        value={name}
        rule={potNameField}
        onSave={(typed) => renaming.run({ name: typed })}
        onClose={() => setRenaming(false)}
      />
    )
  );
}
