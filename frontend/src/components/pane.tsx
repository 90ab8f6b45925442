import type { ReactNode } from 'react';

export function Pane({
  isShown,
  children,
}: {
  isShown: boolean;
  turn: number;
  children: ReactNode;
}): ReactNode {
  return isShown && children;
}
