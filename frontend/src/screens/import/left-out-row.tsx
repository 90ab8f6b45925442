import { t, type ImportProblem } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { Card, PanelHeading, PanelSlice, Text } from '../../components';

interface LeftOutRowProps {
  problem: ImportProblem;
  isFirst: boolean;
  isLast: boolean;
  /** Left-out rows beyond those that the preview names. */
  unlisted: number;
}

export const LeftOutRow = memo(function LeftOutRow({
  problem,
  isFirst,
  isLast,
  unlisted,
}: LeftOutRowProps): ReactNode {
  return (
    <PanelSlice first={isFirst} last={isLast}>
      {isFirst && (
        <PanelHeading
          title={t('Left out')}
          subtitle={t('Add these by hand, or fix them and import again.')}
        />
      )}
      <Card
        title={t('Row {row}: {description}', {
          row: problem.row,
          description: problem.description,
        })}
        subtitle={problem.message}
      />
      {isLast && unlisted > 0 && (
        <Text tone="muted">{t('And {count} more.', { count: unlisted })}</Text>
      )}
    </PanelSlice>
  );
});
