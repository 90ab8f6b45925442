import type { Category, Entry } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components';
import { Box } from '../../drawing/elements';
import { makeStyles, RADIUS } from '../../theme';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  groceries: 'basket-outline',
  eatingOut: 'silverware-fork-knife',
  household: 'spray-bottle',
  rent: 'key-variant',
  utilities: 'lightning-bolt-outline',
  internet: 'wifi',
  furniture: 'sofa-outline',
  repairs: 'wrench-outline',
  transport: 'bus',
  leisure: 'ticket-outline',
  fees: 'bank-outline',
  other: 'receipt-text-outline',
};

export function iconOf(entry: Entry): IconName {
  if (entry.kind === 'settlement') return 'swap-horizontal';
  if (entry.evensCents) return 'scale-balance';
  return entry.kind === 'refund'
    ? 'cash-refund'
    : CATEGORY_ICONS[entry.category ?? 'other'];
}

const useStyles = makeStyles((colors) => ({
  badge: {
    padding: 7,
    borderRadius: RADIUS.switch,
    backgroundColor: colors.accentWash,
  },
}));

export function CategoryBadge({
  icon,
  size = 20,
}: {
  icon: IconName;
  size?: number;
}): ReactNode {
  return (
    <Box style={useStyles().badge}>
      <Icon name={icon} size={size} tone="accentText" />
    </Box>
  );
}
