import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { joinParts } from '../wording';
import type { HistoryEntry } from './use-history';
import type { NameOf } from './wording';

/** "Ben, for Ana", "Skipped by Ben", "Missed by Ana". */
export function describeDoer(
  { kind, userId, assigneeId, ownerId, isCover }: HistoryEntry,
  nameOf: NameOf,
): string {
  const forId = isCover || assigneeId === userId ? ownerId : assigneeId;
  const name = nameOf(userId);
  if (!forId || forId === userId) {
    if (kind === 'done') return name;
    return kind === 'skipped'
      ? t('Skipped by {name}', { name })
      : t('Missed by {name}', { name });
  }
  const names = { name, other: nameOf(forId) };
  if (kind === 'skipped') return t('Skipped by {name}, for {other}', names);
  if (kind === 'missed') return t('Missed by {name}, for {other}', names);
  return isCover
    ? t('{name}, covering for {other}', names)
    : t('{name}, for {other}|did a turn in their place', names);
}

/** Adds lateness, who recorded it, and any debt that `describeDoer` does not explain. */
export function withParticulars(
  text: string,
  entry: HistoryEntry,
  nameOf: NameOf,
): string {
  const { kind, daysLate, userId, assigneeId, ownerId, isCover } = entry;
  const { recordedBy, missedById } = entry;
  if (kind !== 'done') return text;
  const isFavour = !isCover && assigneeId !== userId;
  return joinParts(
    text,
    !!daysLate &&
      t('{count, plural, one {# day late} other {# days late}}', {
        count: daysLate,
      }),
    isFavour &&
      assigneeId &&
      ownerId &&
      ownerId !== assigneeId &&
      t('{name} had it for {other}|a turn', {
        name: nameOf(assigneeId),
        other: nameOf(ownerId),
      }),
    missedById &&
      ownerId &&
      t('{debtor} owed {name} one for the turn before', {
        debtor: nameOf(missedById),
        name: nameOf(ownerId),
      }),
    recordedBy && t('recorded by {name}', { name: nameOf(recordedBy) }),
  );
}

export function Award({ entry }: { entry: HistoryEntry }): ReactNode {
  return entry.xpAwarded ? (
    <Text tone="accentText" bold tabular>
      {t('+{xp} XP', { xp: entry.xpAwarded })}
    </Text>
  ) : null;
}
