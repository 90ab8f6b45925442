import * as paths from '@mdi/js';
import type { ReactNode } from 'react';
import type { GlyphProps } from './glyph';

const KEEPS_SIZE = { flexShrink: 0 };

/** `cart-outline` is exported as `mdiCartOutline`. */
function pathOf(icon: string): string {
  const name = `mdi-${icon}`.replace(/-(.)/g, (_, letter) =>
    letter.toUpperCase(),
  );
  return paths[name as keyof typeof paths];
}

/** The same icons as the phones' font, which weighs more than the whole app. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill={color}
      style={KEEPS_SIZE}
    >
      <path d={pathOf(name)} />
    </svg>
  );
}

export default Glyph;
