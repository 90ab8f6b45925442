import type { ImportProblem } from '@flatmate/core';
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
          title="Left out"
          subtitle="Add these by hand, or fix them and import again."
        />
      )}
      <Card
        title={`Row ${problem.row}: ${problem.description}`}
        subtitle={problem.message}
      />
      {isLast && unlisted > 0 && <Text tone="muted">And {unlisted} more.</Text>}
    </PanelSlice>
  );
});
