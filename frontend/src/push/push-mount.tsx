import type { ReactNode } from 'react';

/** Mounted while a member has their flat open; it unmounts on signing out or leaving. */
export function PushMount(): ReactNode {
  return null;
}
