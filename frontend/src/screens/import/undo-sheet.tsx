import { countOf, type Import } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useUndoImport, useUndoPreview } from '../../api/imports';
import {
  Button,
  ErrorState,
  LoadingState,
  Note,
  Sheet,
  showToast,
  Text,
} from '../../components';
import { FigureRow } from '../expenses/figures';
import { netCaption, toneOf, useWording } from '../expenses/wording';

interface UndoSheetProps {
  past: Import;
  onClose: () => void;
}

export function UndoSheet({ past, onClose }: UndoSheetProps): ReactNode {
  const { data: preview, error, refetch } = useUndoPreview(past.id);
  const undoing = useUndoImport(past.id);
  const { nameOf, net } = useWording();

  async function undo(): Promise<void> {
    if (!preview || !(await undoing.attempt(preview))) return;
    onClose();
    showToast('Import undone');
  }

  return (
    <Sheet title="Undo this import?" onClose={onClose}>
      <Text>
        This takes {countOf(past.rowCount, 'row')} out of the history, with any
        edits made to them. Everything else stays.
      </Text>
      {!preview &&
        (error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingState label="Adding up the balances" />
        ))}
      {preview?.warnings.map((text) => (
        <Note key={text} isError text={text} />
      ))}
      {preview && (
        <Text tone="muted">
          {preview.balances.length > 0
            ? 'The balances would then be:'
            : 'No balance would change.'}
        </Text>
      )}
      {preview?.balances.map(({ userId, netMinor, afterMinor }) => (
        <FigureRow
          key={userId}
          label={nameOf(userId)}
          detail={`Now ${net(netMinor)}`}
          amount={net(afterMinor)}
          tone={toneOf(afterMinor)}
          caption={netCaption(afterMinor)}
        />
      ))}
      <Button
        destructive
        label="Undo import"
        disabled={!preview}
        loading={undoing.isPending}
        onPress={() => void undo()}
      />
    </Sheet>
  );
}
