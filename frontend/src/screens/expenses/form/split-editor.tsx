import {
  countedDays,
  dayCountOf,
  formatDay,
  isAwayOn,
  listInWords,
  livesHereOn,
  msg,
  participantsOf,
  staysHereOn,
  t,
  type Cost,
  type CostPeriod,
  type Day,
  type Member,
} from '@flatmate/core';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import {
  Chip,
  Column,
  FieldGroup,
  Row,
  SegmentedSwitch,
  SwitchRow,
  Text,
} from '../../../components';
import { writtenShares } from '../shares-list';
import { useWording } from '../wording';
import {
  idsOf,
  isForEveryone,
  isMethod,
  tickedIn,
  withChoice,
  type Roster,
  type SplitChoice,
  type SplitDraft,
} from './split-draft';
import { SplitLine } from './split-line';

const CHOICE_LABELS: Record<SplitChoice, string> = {
  byExpense: msg('As shared|a refund is split as its expense was'),
  equal: msg('Equally'),
  exact: msg('Exact|split by exact amounts'),
  shares: msg('Shares'),
  byRoom: msg('By room'),
  byItems: msg('By items'),
};
const BOXES: Partial<Record<SplitChoice, 'amounts' | 'weights'>> = {
  exact: 'amounts',
  shares: 'weights',
};

/** Why someone might not share a cost of that day. Under a period, the timeline tells of days away and moves in. */
function markOf(
  member: Member,
  date: Day | undefined,
  today: Day,
): string | undefined {
  if (member.status === 'left') return t('has left the flat');
  if (date === undefined) return undefined;
  if (livesHereOn(member, date)) {
    return isAwayOn(member, date) ? t('away on this date') : undefined;
  }
  if (staysHereOn(member, date)) return t('room is let on this date');
  const moveIn = member.stays.find(({ from }) => from && from > date)?.from;
  if (!moveIn) return t('moved out by this date');
  const day = formatDay(moveIn, today);
  return moveIn > today
    ? t('moves in on {day}', { day })
    : t('moved in on {day}', { day });
}

function roomsOf(
  { rooms, participants }: Cost,
  userId: string,
): string | undefined {
  const days = participants?.find((sharer) => sharer.userId === userId)?.days;
  const own = rooms?.filter(({ id }) =>
    days?.some(({ roomId }) => roomId === id),
  );
  return (
    own &&
    (listInWords(own.map(({ name }) => name)) || t('no room on these days'))
  );
}

interface SplitEditorProps {
  draft: SplitDraft;
  choices: SplitChoice[];
  roster: Roster;
  /** Who can be ticked. Anyone else has a line only while they are. */
  people: Member[];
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
  choices,
  roster,
  people,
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
  const { choice, everyone } = draft;
  const box = BOXES[choice];
  const isFixed = isForEveryone(draft) || !isMethod(choice);
  const { shares, footnote } = writtenShares(cost, wording);
  const askedIds = tickedIn(draft, roster);
  const includedIds =
    cost && (isFixed || !draft.tickedIds)
      ? idsOf(participantsOf(cost))
      : askedIds;
  const otherIds = isFixed
    ? box
      ? (roster.weighableIds ?? [])
      : []
    : idsOf(people);
  const shown = members.filter(
    ({ userId }) =>
      userId in shares ||
      askedIds.includes(userId) ||
      otherIds.includes(userId),
  );

  // As one text, so that typing an amount does not give every line a new `toggle`.
  const ticks = includedIds.join();
  const toggle = useCallback(
    (toggledId: string) =>
      onChange({
        ...draft,
        copiedIds: null,
        tickedIds: idsOf(members).filter(
          (userId) => ticks.includes(userId) !== (userId === toggledId),
        ),
      }),
    [draft, members, ticks, onChange],
  );
  const type = useCallback(
    (userId: string, text: string) =>
      box && onChange({ ...draft, [box]: { ...draft[box], [userId]: text } }),
    [draft, box, onChange],
  );
  const daysToday = useMemo(
    () =>
      period &&
      new Map(
        members.map((member) => [member.userId, countedDays(member, period)]),
      ),
    [members, period],
  );
  // An edit that leaves the split alone keeps the days that were counted then.
  const timelines = shown.map(({ userId }) => {
    const days =
      cost?.participants?.find((sharer) => sharer.userId === userId)?.days ??
      daysToday?.get(userId);
    return period && days && { period, days };
  });
  const daysDiffer = timelines.some(
    (line) => line && dayCountOf(line.days) < dayCountOf([line.period]),
  );
  const areResidentsIn = roster.residentIds.every((userId) =>
    includedIds.includes(userId),
  );

  function lineOf(member: Member, place: number): ReactNode {
    const { userId } = member;
    const isIncluded = includedIds.includes(userId);
    return (
      <SplitLine
        key={userId}
        {...{ userId, isIncluded, isFixed, wording }}
        box={isIncluded || isFixed ? box : undefined}
        text={(box && draft[box][userId]) ?? ''}
        mark={
          (cost && roomsOf(cost, userId)) ??
          markOf(member, period ? undefined : date, today)
        }
        share={shares[userId]}
        timeline={daysDiffer ? timelines[place] : undefined}
        problem={problems[userId]}
        onToggle={toggle}
        onType={type}
      />
    );
  }

  const label = t('Split|how a cost is divided');
  return (
    <Column>
      <FieldGroup
        label={label}
        hint={
          period && choice === 'exact'
            ? t('Exact amounts take no account of the days.')
            : undefined
        }
      >
        <SegmentedSwitch
          label={label}
          options={[...new Set([...choices, choice])].map((value) => ({
            value,
            label: t(CHOICE_LABELS[value]),
          }))}
          value={choice}
          onChange={(chosen) =>
            onChange(withChoice(draft, chosen, idsOf(shown)))
          }
        />
      </FieldGroup>
      {everyone !== undefined &&
        isForEveryone({ ...draft, everyone: true }) && (
          <SwitchRow
            label={t('Everyone who lives here')}
            value={everyone}
            onChange={(isOn) =>
              onChange({ ...draft, everyone: isOn, copiedIds: null })
            }
          />
        )}
      <Row wrap gap={8}>
        {shortcuts}
        {shown.length > 3 && !isFixed && (
          <Chip
            label={areResidentsIn ? t('Untick all') : t('Tick all')}
            onPress={() =>
              onChange({
                ...draft,
                copiedIds: null,
                tickedIds: areResidentsIn ? [] : null,
              })
            }
          />
        )}
      </Row>
      <Column gap={4} role="group" aria-label={t('Who shares it')}>
        {shown.map(lineOf)}
      </Column>
      {footnote !== undefined && <Text tone="muted">{footnote}</Text>}
    </Column>
  );
}
