import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Bar, Column, Screen, Text } from '../../../components';
import { SPACE } from '../../../theme';

const STEP_COUNT = 4;
const INSET = { padding: SPACE.page };

export interface StepProps {
  /** From 1. */
  number: number;
  onNext: () => void;
}

interface FrameProps {
  number: number;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function Step({
  number,
  title,
  subtitle,
  footer,
  children,
}: FrameProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Column gap={SPACE.gap} style={INSET}>
        <Column gap={6}>
          <Bar fraction={number / STEP_COUNT} height={4} />
          <Text variant="caption" tone="muted">
            {t('Step {number} of {count}', { number, count: STEP_COUNT })}
          </Text>
          <Text variant="heading" role="heading" aria-live="polite">
            {title}
          </Text>
          <Text tone="muted">{subtitle}</Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
