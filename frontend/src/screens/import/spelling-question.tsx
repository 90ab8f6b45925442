import { msg, t, type ImportOptions } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Card, Chevron, Panel } from '../../components';

interface Question {
  title: string;
  answers: { label: string; example: string; options: ImportOptions }[];
}

/** By the `field` of the refusal that each one settles. */
export const SPELLING_QUESTIONS: Record<string, Question> = {
  dateOrder: {
    title: msg('How are dates written?'),
    answers: [
      {
        label: msg('Day first'),
        example: '31/12/26',
        options: { dateOrder: 'dmy' },
      },
      {
        label: msg('Month first'),
        example: '12/31/26',
        options: { dateOrder: 'mdy' },
      },
      {
        label: msg('Year first'),
        example: '26/12/31',
        options: { dateOrder: 'ymd' },
      },
    ],
  },
  decimalMark: {
    title: msg('How are amounts written?'),
    answers: [
      {
        label: msg('Decimal point'),
        example: '1,234.50',
        options: { decimalMark: 'point' },
      },
      {
        label: msg('Decimal comma'),
        example: '1.234,50',
        options: { decimalMark: 'comma' },
      },
    ],
  },
};

interface SpellingQuestionProps extends Question {
  cause: string;
  onAnswer: (options: ImportOptions) => void;
}

export function SpellingQuestion({
  title,
  answers,
  cause,
  onAnswer,
}: SpellingQuestionProps): ReactNode {
  return (
    <Panel title={t(title)} subtitle={cause}>
      {answers.map(({ label, example, options }) => (
        <Card
          key={label}
          title={t(label)}
          subtitle={t('Like {example}', { example })}
          right={<Chevron />}
          onPress={() => onAnswer(options)}
        />
      ))}
    </Panel>
  );
}
