import {
  countedDays,
  formatDay,
  isAwayOn,
  livesHereOn,
  type Cost,
  type CostPeriod,
  type Day,
  type Member,
  type SplitMethod,
} from '@flatmate/core';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import {
  Chip,
  Column,
  FieldGroup,
  Row,
  SegmentedSwitch,
  Text,
  type Option,
} from '../../../components';
import { writtenShares } from '../shares-list';
import { useWording } from '../wording';
import type { SplitDraft, SplitRow } from './split-draft';
import { SplitLine } from './split-line';

const METHODS: Option<SplitMethod>[] = [
  { value: 'equal', label: 'Equally' },
  { value: 'exact', label: 'Exact' },
  { value: 'shares', label: 'Shares' },
];

/** Why someone might not share a cost of that day. Under a period, the timeline tells of days away and moves in. */
function markOf(
  member: Member,
  date: Day | undefined,
  today: Day,
): string | undefined {
  if (member.status === 'left') return 'has left the flat';
  if (date === undefined) return undefined;
  if (livesHereOn(member, date)) {
    return isAwayOn(member, date) ? 'away on this date' : undefined;
  }
  const moveIn = member.stays.find(({ from }) => from && from > date)?.from;
  if (!moveIn) return 'moved out by this date';
  return `${moveIn > today ? 'moves' : 'moved'} in on ${formatDay(moveIn, today)}`;
}

interface SplitEditorProps {
  draft: SplitDraft;
  /** Who can be ticked. Anyone else has a line only while they are. */
  people: Member[];
  /** Nobody is ticked: the days decide who shares it. */
  isForEveryone: boolean;
  cost: Cost | undefined;
  problems: Record<string, string>;
  date: Day | undefined;
  period: CostPeriod | undefined;
  onChange: (draft: SplitDraft) => void;
  /** Chips above the lines. */
  shortcuts: ReactNode;
}

export function SplitEditor({
  draft,
  people,
  isForEveryone,
  cost,
  problems,
  date,
  period,
  onChange,
  shortcuts,
}: SplitEditorProps): ReactNode {
  const wording = useWording();
  const today = useToday();
  const members = useSection('members');
  const { splitMethod } = draft;
  const rows = draft.rows.filter(
    ({ userId, isIncluded }) =>
      isIncluded || people.some((person) => person.userId === userId),
  );
  const isEveryoneIn = rows.every(({ isIncluded }) => isIncluded);
  const replaceRows = useCallback(
    (...changed: SplitRow[]) =>
      onChange({
        ...draft,
        rows: draft.rows.map(
          (row) => changed.find(({ userId }) => userId === row.userId) ?? row,
        ),
      }),
    [draft, onChange],
  );
  const daysToday = useMemo(
    () =>
      period &&
      new Map(
        members.map((member) => [member.userId, countedDays(member, period)]),
      ),
    [members, period],
  );
  const { shares, footnote } = writtenShares(cost, wording);
  const unlistedIds = Object.keys(shares).filter(
    (userId) => isForEveryone && rows.every((row) => row.userId !== userId),
  );

  function lineOf(row: SplitRow): ReactNode {
    const { userId } = row;
    const member = members.find((known) => known.userId === userId);
    // An edit that leaves the split alone keeps the days that were counted then.
    const days =
      cost?.participants?.find((sharer) => sharer.userId === userId)?.days ??
      daysToday?.get(userId);
    return (
      <SplitLine
        key={userId}
        {...{ row, splitMethod, wording }}
        isFixed={isForEveryone}
        mark={member && markOf(member, period ? undefined : date, today)}
        share={shares[userId]}
        timeline={period && days && { period, days }}
        problem={problems[userId]}
        onChange={replaceRows}
      />
    );
  }

  return (
    <Column>
      <FieldGroup
        label="Split"
        hint={[
          period &&
            splitMethod === 'exact' &&
            'Exact amounts take no account of the days.',
          isForEveryone &&
            splitMethod === 'shares' &&
            'A newcomer takes over the shares of whoever moved out, or else gets the average.',
        ].find((hint) => typeof hint === 'string')}
      >
        <SegmentedSwitch
          label="Split"
          options={METHODS.filter(
            ({ value }) => !isForEveryone || value !== 'exact',
          )}
          value={splitMethod}
          onChange={(chosen) => onChange({ ...draft, splitMethod: chosen })}
        />
      </FieldGroup>
      <Row wrap gap={8}>
        {shortcuts}
        {rows.length > 3 && !isForEveryone && (
          <Chip
            label={isEveryoneIn ? 'Untick all' : 'Tick all'}
            onPress={() =>
              replaceRows(
                ...rows.map((row) => ({ ...row, isIncluded: !isEveryoneIn })),
              )
            }
          />
        )}
      </Row>
      <Column gap={4} role="group" aria-label="Who shares it">
        {rows.map(lineOf)}
      </Column>
      {unlistedIds.map((userId) => (
        <Text key={userId} tone="muted">
          {wording.nameOf(userId)} also has days in it: {shares[userId]}
        </Text>
      ))}
      {footnote !== undefined && <Text tone="muted">{footnote}</Text>}
    </Column>
  );
}
