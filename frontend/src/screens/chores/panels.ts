import {
  byDueDay,
  choresFor,
  describeTiming,
  DUE_GROUPS,
  dueGroupOf,
  msg,
  t,
  type Chore,
  type Day,
  type DueGroup,
} from '@flatmate/core';
import { describeDue, holderName, type NameOf } from './wording';

const GROUP_TITLES: Record<DueGroup, string> = {
  overdue: msg('Overdue'),
  today: msg('Today'),
  soon: msg('Next 7 days'),
  needed: msg('When needed'),
  later: msg('Later'),
  paused: msg('Paused|a chore'),
};

interface Heading {
  title: string;
  /** Who has chores that go round together. */
  highlight?: string;
  subtitle?: string;
  tone: 'negative' | 'muted';
}

/** Plain data, so that a list of them stays the same while it is equal. */
export interface Placed {
  id: string;
  title: string;
  /** On the first chore of a panel. */
  heading: Heading | null;
  isLast: boolean;
  isTogether: boolean;
  isInMyList: boolean;
}

function placed(
  chores: Chore[],
  isInMyList: boolean,
  heading: Heading,
): Placed[] {
  return chores.map(({ id, title }, at) => ({
    id,
    title,
    heading: at === 0 ? heading : null,
    isLast: at === chores.length - 1,
    isTogether: heading.highlight !== undefined,
    isInMyList,
  }));
}

/** Chores that go round together, and are with one person for one day, have a panel of their own. */
function setsIn(chores: Chore[]): [Chore, ...Chore[]][] {
  const sets = new Map<string, [Chore, ...Chore[]]>();
  for (const chore of chores) {
    if (chore.sharedRotationId === null || chore.pause) continue;
    const key = `${chore.sharedRotationId} ${chore.dueDay} ${chore.assigneeId} ${describeTiming(chore)}`;
    sets.set(key, [...(sets.get(key) ?? []), chore] as [Chore, ...Chore[]]);
  }
  return [...sets.values()].filter((set) => set.length > 1);
}

/** Open chores in panels by when they are due: one member's and nobody's, or everybody's. */
export function placeInPanels(
  chores: Chore[],
  {
    onlyFor,
    today,
    nameOf,
  }: { onlyFor: string | null; today: Day; nameOf: NameOf },
): Placed[] {
  const open = onlyFor
    ? choresFor(chores, onlyFor)
    : chores.filter(({ status }) => status === 'pending').sort(byDueDay);
  return DUE_GROUPS.flatMap((group) => {
    const due = open.filter((chore) => dueGroupOf(chore, today) === group);
    const tone = group === 'overdue' ? 'negative' : 'muted';
    const sets = setsIn(due);
    const together = new Set(sets.flat());
    return [
      ...placed(
        due.filter((chore) => !together.has(chore)),
        onlyFor !== null,
        { title: t(GROUP_TITLES[group]), tone },
      ),
      ...sets.flatMap((set) =>
        placed(set, onlyFor !== null, {
          title: describeTiming(set[0]),
          highlight: holderName(set[0], nameOf),
          subtitle: describeDue(set[0].dueDay, today),
          tone,
        }),
      ),
    ];
  });
}
