import { countOf, dayAt, formatDay, type Import } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useIsAdmin, useNameOf, useToday } from '../../api/flat';
import { useImports, useUndoImport } from '../../api/imports';
import {
  Button,
  Card,
  confirm,
  ErrorState,
  Panel,
  showToast,
} from '../../components';
import { ImportProgress } from './import-progress';

function UndoButton({ id, fileName, rowCount }: Import): ReactNode {
  const undoing = useUndoImport();

  async function undo(): Promise<void> {
    const isSure = await confirm({
      title: 'Undo this import?',
      message: `This takes ${countOf(rowCount, 'row')} out of the history and the balances, with any edits made to them. Everything else stays.`,
      confirmLabel: 'Undo import',
      destructive: true,
    });
    if (isSure && (await undoing.attempt(id))) showToast('Import undone');
  }

  return (
    <Button
      kind="text"
      destructive
      label="Undo"
      accessibilityLabel={`Undo ${fileName}`}
      loading={undoing.isPending}
      onPress={undo}
    />
  );
}

function PastImport(past: Import): ReactNode {
  const { timeZone } = useFlat();
  const isAdmin = useIsAdmin();
  const day = formatDay(dayAt(new Date(past.createdAt), timeZone), useToday());
  const importer = useNameOf()(past.createdBy);
  return past.status === 'staging' ? (
    <Card title={past.fileName}>
      <ImportProgress running={past} />
    </Card>
  ) : (
    <Card
      title={past.fileName}
      subtitle={`${countOf(past.rowCount, 'row')} · ${day} · ${importer}`}
      action={isAdmin && <UndoButton {...past} />}
    />
  );
}

export function PastImportsPanel(): ReactNode {
  const { data: imports = [], error, refetch } = useImports();
  if (imports.length === 0 && !error) return null;
  return (
    <Panel title="Past imports">
      {imports.length === 0 && (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
      {imports.map((past) => (
        <PastImport key={past.id} {...past} />
      ))}
    </Panel>
  );
}
