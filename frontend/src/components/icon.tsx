import type { ReactNode } from 'react';
import { Glyph, type IconName } from '../drawing/glyph';
import { useColors, type Colors } from '../theme';

export type { IconName };

interface IconProps {
  /** Write it whole, in quotes: that is how the web build finds the icons in use. */
  name: IconName;
  size?: number;
  tone?: keyof Colors;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactNode {
  return <Glyph name={name} size={size} color={useColors()[tone]} />;
}
