import { t, type Import } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Bar, Column, Text } from '../../components';

/** Without an import, the file is still on its way. */
export function ImportProgress({ running }: { running?: Import }): ReactNode {
  const fraction = running ? running.stagedRows / running.rowCount : 0;
  return (
    <Column
      role="progressbar"
      aria-label={t('Importing')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      accessible
    >
      <Text tabular>
        {running
          ? t('Adding row {row} of {count}', {
              row: running.stagedRows,
              count: running.rowCount,
            })
          : t('Sending the file')}
      </Text>
      <Bar fraction={fraction} />
    </Column>
  );
}
