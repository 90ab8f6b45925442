import { dayAt, formatDay, t, type Import } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFlat, useIsAdmin, useNameOf, useToday } from '../../api/flat';
import { useImports } from '../../api/imports';
import { Button, Card, ErrorState, Panel } from '../../components';
import { joinParts } from '../wording';
import { ImportProgress } from './import-progress';
import { UndoSheet } from './undo-sheet';

function UndoButton(past: Import): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="text"
        destructive
        label={t('Undo')}
        accessibilityLabel={t('Undo {fileName}', { fileName: past.fileName })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <UndoSheet past={past} onClose={() => setOpen(false)} />}
    </>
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
      subtitle={joinParts(
        t('{count, plural, one {# row} other {# rows}}', {
          count: past.rowCount,
        }),
        day,
        importer,
      )}
      action={isAdmin && <UndoButton {...past} />}
    />
  );
}

export function PastImportsPanel(): ReactNode {
  const { data: imports = [], error, refetch } = useImports();
  if (imports.length === 0 && !error) return null;
  return (
    <Panel title={t('Past imports')}>
      {imports.length === 0 && (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
      {imports.map((past) => (
        <PastImport key={past.id} {...past} />
      ))}
    </Panel>
  );
}
