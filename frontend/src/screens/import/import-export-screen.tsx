import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { messageOf } from '../../offline/failure';
import { useFlat, useIsAdmin, useNameOf } from '../../api/flat';
import { useExport } from '../../api/imports';
import {
  Button,
  Card,
  Note,
  Panel,
  Screen,
  showError,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { chooseFile } from './chosen-file';
import { PastImportsPanel } from './past-imports-panel';

function ImportPanel(): ReactNode {
  const navigation = useAppNavigation();
  const adminName = useNameOf()(useFlat().adminId);
  const isAdmin = useIsAdmin();

  async function choose(): Promise<void> {
    if (await chooseFile()) navigation.navigate('ImportPreview');
  }

  return (
    <Panel title={t('Import from Splitwise')}>
      {isAdmin ? (
        <Card>
          <Text>
            {t(
              'In Splitwise, open your group and choose “Export as spreadsheet”. You check the file here before anything is added.',
            )}
          </Text>
          <Button
            icon="file-upload-outline"
            label={t('Choose file')}
            onPress={choose}
          />
        </Card>
      ) : (
        <Note
          text={t('Only the admin can import. Ask {name}.', {
            name: adminName,
          })}
        />
      )}
    </Panel>
  );
}

function ExportPanel(): ReactNode {
  const { mutate, isPending } = useExport();
  return (
    <Panel title={t('Export')}>
      <Card>
        <Text>{t('Every expense and payment, for any spreadsheet.')}</Text>
        <Button
          kind="tonal"
          icon="file-download-outline"
          label={t('Export CSV')}
          loading={isPending}
          onPress={() =>
            mutate(undefined, {
              onError: (error) => showError(messageOf(error)),
            })
          }
        />
      </Card>
    </Panel>
  );
}

export function ImportExportScreen(): ReactNode {
  return (
    <Screen>
      <ImportPanel />
      <ExportPanel />
      <PastImportsPanel />
    </Screen>
  );
}
