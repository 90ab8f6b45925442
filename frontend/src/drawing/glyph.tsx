import Glyphs from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createStore } from '../offline/store';
import { useStore } from '../offline/use-store';

export type IconName = keyof typeof Glyphs.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

const hasFont = createStore(false);
void Glyphs.loadFont().then(() => hasFont.set(true));

/** Plain text, as the library's own component is slow in lists. Until the font has loaded, it only keeps its room. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  const isDrawn = useStore(hasFont);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        { width: size, height: size, fontSize: size, lineHeight: size, color },
        isDrawn && { fontFamily: Glyphs.getFontFamily() },
      ]}
    >
      {isDrawn && String.fromCodePoint(Number(Glyphs.glyphMap[name]))}
    </Text>
  );
}
