import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Colors } from '../theme';

export type IconName = keyof typeof Glyph.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colors;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph
        name={name}
        size={size}
        color={colors[tone]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
