import Glyphs from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useStore } from '../offline/use-store';
import { createStore } from '../offline/store';
import { styleFor, useInk, type Colors } from '../theme';

export type IconName = keyof typeof Glyphs.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colors;
}

const hasFont = createStore(false);

/** Until it has loaded, icons keep their room and draw nothing. */
export async function loadIconFont(): Promise<void> {
  await Glyphs.loadFont();
  hasFont.set(true);
}

const FONT = Glyphs.getFontFamily();
const box = styleFor((size) => ({ width: size, height: size }));
const glyph = styleFor((size) => ({
  fontFamily: FONT,
  fontSize: size,
  lineHeight: size,
  userSelect: 'none',
}));

/** Decoration: the control around it carries the name. Plain text, as the library's own component is slow in lists. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactNode {
  const ink = useInk();
  const isDrawn = useStore(hasFont);
  return (
    <View aria-hidden style={box(size)}>
      {isDrawn && (
        <Text allowFontScaling={false} style={[glyph(size), ink[tone]]}>
          {String.fromCodePoint(Number(Glyphs.glyphMap[name]))}
        </Text>
      )}
    </View>
  );
}
