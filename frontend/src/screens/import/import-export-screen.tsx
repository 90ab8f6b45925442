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
    <Panel
      title="Import from Splitwise"
      subtitle="Expenses, payments and balances, to the cent"
    >
      {isAdmin ? (
        <Card>
          <Text>
            In Splitwise, open your group and choose “Export as spreadsheet”.
            Pick that file here and check it before anything is added.
          </Text>
          <Button
            icon="file-upload-outline"
            label="Choose file"
            onPress={choose}
          />
        </Card>
      ) : (
        <Note text={`Only the admin can import. Ask ${adminName}.`} />
      )}
    </Panel>
  );
}

function ExportPanel(): ReactNode {
  const { mutate, isPending } = useExport();
  return (
    <Panel title="Export" subtitle="Your records are yours to take">
      <Card>
        <Text>
          Every expense and payment in one CSV file, laid out like Splitwise’s.
          It opens in any spreadsheet.
        </Text>
        <Button
          kind="tonal"
          icon="file-download-outline"
          label="Export CSV"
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
