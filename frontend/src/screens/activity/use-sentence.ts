import {
  describeActivity,
  formatDay,
  type ActivityEntry,
  type ActivitySentence,
} from '@flatmate/core';
import { useFormerNames } from '../../api/claims';
import { useNameOf, useSnapshotDigest, useToday } from '../../api/flat';
import { useMoney } from '../../api/money';

/** Also knows the names that were claimed or merged, and whoever claimed one wrongly. */
export function useAnyName(
  wantedIds: (string | null | undefined)[],
): (userId: string) => string {
  const nameOf = useNameOf();
  const memberIds = useSnapshotDigest(({ members }) =>
    members.map(({ userId }) => userId),
  );
  const formerNames = useFormerNames(
    memberIds,
    wantedIds.some((id) => id && !memberIds.includes(id)),
  );
  return (id) =>
    formerNames?.find(({ userId }) => userId === id && !memberIds.includes(id))
      ?.displayName ?? nameOf(id);
}

export function useSentence(
  entry?: ActivityEntry | null,
): Partial<ActivitySentence> {
  const { actorId, nameId, claimerId } = {
    actorId: null,
    nameId: null,
    claimerId: null,
    ...entry,
  };
  const name = useAnyName([actorId, nameId, claimerId]);
  const { money } = useMoney();
  const today = useToday();
  if (!entry) return {};
  return describeActivity(entry, {
    name,
    money,
    day: (day) => formatDay(day, today),
  });
}
