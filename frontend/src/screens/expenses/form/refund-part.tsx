import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Text } from '../../../components';
import { FormPart } from './form-part';

/** Marks a form whose money comes in: a refund, or a bill's income. */
export function RefundPart(part: {
  title: string;
  onRemove: () => void;
}): ReactNode {
  return (
    <FormPart {...part}>
      <Text tone="muted">
        {t('Whoever received it owes the others their shares of it.')}
      </Text>
    </FormPart>
  );
}
