// Plain elements with React Native's styles. react-native-web's own View, Text and Pressable each set up
// layout, touch and locale hooks that these never use, which was most of the cost of drawing a screen.
import { createContext, createElement, use, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import type { BoxProps, PressProps, WordsProps } from './elements';

const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** A wash, because fading would lay the page out again as the finger lands and as it lifts. */
const PRESSED = 'rgb(128 128 128 / 30%)';

// `:where` has no weight, so that every style wins over these defaults. Unlike on a phone, an element is
// not `position: 'relative'` unless its style says so: that makes it a layer, which every frame pays for.
document.head.appendChild(document.createElement('style')).textContent = `
  :where(.box, .words, .press) { box-sizing: border-box; margin: 0; border: 0 solid; padding: 0; background: none; }
  :where(.box, .press) { display: flex; flex: 0 0 auto; flex-direction: column; align-content: flex-start; align-items: stretch; min-width: 0; min-height: 0; }
  :where(div.words) { font: 14px ${SYSTEM_FONT}; text-align: start; white-space: pre-wrap; overflow-wrap: break-word; }
  :where(.press:enabled) { cursor: pointer; touch-action: manipulation; }
  .press:enabled:active { background-image: linear-gradient(${PRESSED}, ${PRESSED}); }
  .clamped { display: -webkit-box; -webkit-box-orient: vertical; overflow: clip; }
`;

/** react-native-web's `StyleSheet` is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (
  styles: unknown,
) => [className: string, inline?: object];

function draw(
  tag: string,
  base: string,
  {
    style,
    testID,
    accessible: _phonesOnly,
    ...props
  }: BoxProps | WordsProps | PressProps,
  more?: object,
): ReactNode {
  const [className, inline] = resolve([style]);
  return createElement(tag, {
    ...props,
    ...more,
    className: `${base} ${className}`,
    style: inline,
    'data-testid': testID,
  });
}

export function Box(props: BoxProps): ReactNode {
  return draw('div', 'box', props);
}

const IsWithinWords = createContext(false);

export function Words({
  numberOfLines,
  selectable: _always,
  allowFontScaling: _allowed,
  maxFontSizeMultiplier: _multiplier,
  ...props
}: WordsProps): ReactNode {
  if (use(IsWithinWords)) return draw('span', 'words', props);
  const words = draw(
    'div',
    numberOfLines ? 'words clamped' : 'words',
    numberOfLines
      ? {
          ...props,
          style: [
            props.style,
            { WebkitLineClamp: String(numberOfLines) } as object,
          ],
        }
      : props,
    {
      dir: 'auto',
      'aria-level':
        props.role === 'heading' ? (props['aria-level'] ?? 1) : undefined,
    },
  );
  return typeof props.children === 'object' ? (
    <IsWithinWords value>{words}</IsWithinWords>
  ) : (
    words
  );
}

export function Press({
  onPress,
  leavesFocus,
  accessibilityHint: _hint,
  accessibilityShowsLargeContentViewer: _showsViewer,
  accessibilityLargeContentTitle: _viewerTitle,
  ...props
}: PressProps): ReactNode {
  return draw('button', 'press', props, {
    type: 'button',
    onMouseDown: leavesFocus
      ? (event: Event) => event.preventDefault()
      : undefined,
    onClick(event: GestureResponderEvent) {
      // As on a phone, only the innermost control is pressed.
      event.stopPropagation();
      onPress?.(event);
    },
  });
}
