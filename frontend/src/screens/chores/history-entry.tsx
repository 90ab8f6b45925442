import { countOf } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { joinParts } from '../wording';
import type { HistoryEntry } from './use-history';
import type { NameOf } from './wording';

/** "Ben, for Ana", "Skipped by Ben". */
export function describeDoer(
  { kind, userId, assigneeId, isCover }: HistoryEntry,
  nameOf: NameOf,
): string {
  const doer = `${kind === 'skipped' ? 'Skipped by ' : ''}${nameOf(userId)}`;
  return assigneeId && assigneeId !== userId
    ? `${doer}, ${isCover ? 'covering ' : ''}for ${nameOf(assigneeId)}`
    : doer;
}

export function withLateness(
  text: string,
  { kind, daysLate }: HistoryEntry,
): string {
  return joinParts(
    text,
    kind === 'done' && !!daysLate && `${countOf(daysLate, 'day')} late`,
  );
}

export function Award({ entry }: { entry: HistoryEntry }): ReactNode {
  return entry.xpAwarded ? (
    <Text tone="accentText" bold tabular>
      +{entry.xpAwarded} XP
    </Text>
  ) : null;
}
