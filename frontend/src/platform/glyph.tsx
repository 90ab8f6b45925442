import Glyphs from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Glyphs.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export function Glyph({ size, ...glyph }: GlyphProps): ReactNode {
  return (
    <Glyphs
      {...glyph}
      aria-hidden
      size={size}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
