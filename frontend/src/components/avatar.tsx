import type { Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { useSnapshot } from '../api/flat';
import { useColors, useMemberColors } from '../theme';

/** By join order, so that it never changes. Past the last colour, one that no other resident has. */
export function colorPlaceOf(
  members: Member[],
  userId: string | null | undefined,
  count: number,
): number | undefined {
  const taken = new Set<number>();
  for (const [joined, member] of members.entries()) {
    let place = joined % count;
    while (taken.has(place) && taken.size < count) place = (place + 1) % count;
    if (member.userId === userId) return place;
    if (member.status === 'active') taken.add(place);
  }
  return undefined;
}

/** Grey for nobody in particular. */
export function useMemberColor(userId: string | null | undefined): string {
  const palette = useMemberColors();
  const { muted } = useColors();
  const place = useSnapshot(({ members }) =>
    colorPlaceOf(members, userId, palette.length),
  );
  return palette[place ?? -1] ?? muted;
}

interface AvatarProps {
  userId?: string | null;
  name: string;
  size?: number;
}

/** A member's initial on their colour; their name is always written beside it. */
export function Avatar({ userId, name, size = 36 }: AvatarProps): ReactNode {
  return (
    <PaperAvatar.Text
      aria-hidden
      size={size}
      label={[...name][0]?.toUpperCase() ?? ''}
      color={useColors().page}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontSize: size * 0.46, fontWeight: '600' }}
      style={{ backgroundColor: useMemberColor(userId) }}
    />
  );
}
