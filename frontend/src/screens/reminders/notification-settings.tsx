import type { ReactNode } from 'react';

/** The notifications panel of Settings. */
export function NotificationSettings(): ReactNode {
  return null;
}
