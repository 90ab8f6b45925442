import {
  dayPlanSchema,
  msg,
  t,
  type DayPreview,
  type PlannedDays,
} from '@flatmate/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMoney } from '../../../api/money';
import { previewDays, useDayPreview } from '../../../api/offers';
import { Card, confirm, Note } from '../../../components';
import { isRefusal } from '../../../offline/transport';
import { Differences, useListedName } from './differences';
import { moreOrLess } from './offer-words';

const OUTCOMES: [keyof DayPreview, string][] = [
  ['atOnce', msg('Shares that are posted change at once')],
  ['offered', msg('Shares that are posted are offered for re-splitting')],
];

interface DayChangesProps {
  changes: PlannedDays[];
  /** The name of someone who is yet to be added. */
  newcomer?: string;
}

/** Nothing is asked while a day is half typed. */
function usePreview(changes: PlannedDays[]): UseQueryResult<DayPreview> {
  return useDayPreview(changes, dayPlanSchema.safeParse({ changes }).success);
}

/** Whether saving these days would change what is posted for this person, at once or by an offer. */
export function useMovesShareOf(
  userId: string,
  changes: PlannedDays[],
): boolean {
  const { data } = usePreview(changes);
  return OUTCOMES.some(([outcome]) =>
    data?.[outcome].some((each) => each.userId === userId),
  );
}

/** Each person's difference, for a form that changes days. */
export function DayChanges({ changes, newcomer }: DayChangesProps): ReactNode {
  const { data, error } = usePreview(changes);
  // A refusal is the save's to explain, at the field that it is about.
  if (error && !isRefusal(error)) {
    return (
      <Note
        text={t('What this does to everyone’s share could not be worked out.')}
      />
    );
  }
  return OUTCOMES.map(([outcome, title]) =>
    data?.[outcome].length ? (
      <Card key={outcome} icon="calendar-sync-outline" title={t(title)}>
        <Differences differences={data[outcome]} newcomer={newcomer} />
      </Card>
    ) : null,
  );
}

/** The same as paragraphs, for a question. There are none when no share would move. */
export function useDayChangesInWords(): (
  changes: PlannedDays[],
) => Promise<string[]> {
  const nameOf = useListedName();
  const { money } = useMoney();
  return async (changes) => {
    // Whatever failed here fails the change too, which then says why.
    const preview = await previewDays(changes).catch(() => null);
    return OUTCOMES.flatMap(([outcome, title]) => {
      const lines = (preview?.[outcome] ?? []).map(({ userId, changeMinor }) =>
        t('{label}: {value}', {
          label: nameOf(userId),
          value: moreOrLess(changeMinor, money),
        }),
      );
      return lines.length > 0 ? [t(title), ...lines].join('\n') : [];
    });
  };
}

/** For a change that is one tap: it asks only when a share would move. */
export async function confirmDays(
  title: string,
  effects: string[],
): Promise<boolean> {
  return (
    effects.length === 0 ||
    confirm({ title, message: effects.join('\n\n'), confirmLabel: t('Save') })
  );
}
