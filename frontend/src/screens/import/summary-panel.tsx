import { formatSpan, msg, t, type ImportPreview } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useToday } from '../../api/flat';
import {
  Card,
  Icon,
  Note,
  Panel,
  Row,
  SwitchRow,
  Text,
} from '../../components';
import { FigureRow } from '../expenses/figures';

const TOTALS_VERDICTS = {
  agree: {
    icon: 'check-circle-outline',
    text: msg('The file’s own totals agree with its rows'),
  },
  absent: {
    icon: 'minus-circle-outline',
    text: msg('The file has no totals to check against'),
  },
} as const;

function TotalsCheck({ totals, problems }: ImportPreview): ReactNode {
  if (totals === 'differ') {
    const fault = problems.find(({ kind }) => kind === 'totals');
    return (
      <Note
        isError
        text={t(
          '{problem}. Rows may be missing from it or left out. Only the rows are imported.',
          { problem: fault?.message ?? '' },
        )}
      />
    );
  }
  const { icon, text } = TOTALS_VERDICTS[totals];
  return (
    <Row>
      <Icon
        name={icon}
        size={20}
        tone={totals === 'agree' ? 'accentText' : 'muted'}
      />
      <Text tone="muted">{t(text)}</Text>
    </Row>
  );
}

interface SummaryPanelProps {
  fileName: string;
  preview: ImportPreview;
  isRounding: boolean;
  /** Without it the choice cannot be changed. */
  onRounding?: (isRounding: boolean) => void;
}

export function SummaryPanel({
  fileName,
  preview,
  isRounding,
  onRounding,
}: SummaryPanelProps): ReactNode {
  const today = useToday();
  const { currency } = useFlat();
  const { rows, dates, problems, lookalikeRows } = preview;
  const otherRows = [
    { label: t('Already here'), count: rows.known },
    { label: t('Categories to fill in'), count: preview.categorisedRows },
    { label: t('Change no balance'), count: rows.withoutEffect },
    { label: t('Left out'), count: rows.leftOut },
  ].filter(({ count }) => count > 0);
  return (
    <Panel
      title={fileName}
      subtitle={
        dates
          ? formatSpan({ from: dates.first, to: dates.last }, today)
          : undefined
      }
    >
      <Card>
        <FigureRow bold label={t('New rows')} amount={String(rows.new)} />
        {otherRows.map(({ label, count }) => (
          <FigureRow key={label} label={label} amount={String(count)} />
        ))}
      </Card>
      {(isRounding || problems.some(({ kind }) => kind === 'fraction')) && (
        <Card>
          <SwitchRow
            label={t('Round to whole {currency}', { currency })}
            hint={t(
              'Some rows have decimals, and are otherwise left out. Balances may then differ a little from Splitwise’s.',
            )}
            value={isRounding}
            disabled={!onRounding}
            onChange={(value) => onRounding?.(value)}
          />
        </Card>
      )}
      <TotalsCheck {...preview} />
      {!dates && problems.some(({ kind }) => kind === 'currency') && (
        <Note
          text={t(
            'No row is in {currency}. While the flat has no expenses, you can change its currency in Settings.',
            { currency },
          )}
        />
      )}
      {lookalikeRows > 0 && (
        <Note
          isError
          text={t(
            '{count, plural, one {# new row} other {# new rows}} may be here already: an entry differs only in its description, or in who paid and shares. Check who is who below.',
            { count: lookalikeRows },
          )}
        />
      )}
    </Panel>
  );
}
