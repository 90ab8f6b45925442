import { t, type Import } from '@flatmate/core';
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
  const keptRows = preview?.keptRows ?? 0;

  async function undo(): Promise<void> {
    if (!preview || !(await undoing.attempt(preview))) return;
    onClose();
    showToast(t('Import undone'));
  }

  return (
    <Sheet title={t('Undo this import?')} onClose={onClose}>
      {preview && (
        <Text>
          {t(
            'This takes {count, plural, one {# row} other {# rows}} out of the history, with any edits, comments and photos. Everything else stays.',
            { count: past.rowCount - keptRows },
          )}
        </Text>
      )}
      {keptRows > 0 && (
        <Text>
          {t(
            '{count, plural, one {# row stays, because another import has it too.} other {# rows stay, because another import has them too.}}',
            { count: keptRows },
          )}
        </Text>
      )}
      {!preview &&
        (error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingState label={t('Adding up the balances')} />
        ))}
      {preview?.warnings.map(({ code, message }) => (
        <Note key={code} isError text={message} />
      ))}
      {preview && (
        <Text tone="muted">
          {preview.balances.length > 0
            ? t('The balances would then be:')
            : t('No balance would change.')}
        </Text>
      )}
      {preview?.balances.map(({ userId, netMinor, afterMinor }) => (
        <FigureRow
          key={userId}
          label={nameOf(userId)}
          detail={t('Now {net}', { net: net(netMinor) })}
          amount={net(afterMinor)}
          tone={toneOf(afterMinor)}
          caption={netCaption(afterMinor)}
        />
      ))}
      <Button
        destructive
        label={t('Undo import')}
        disabled={!preview}
        loading={undoing.isPending}
        onPress={() => void undo()}
      />
    </Sheet>
  );
}
