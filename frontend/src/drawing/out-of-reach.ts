import type { ViewProps } from 'react-native';

/** Props that hide a view from touches, the keyboard and screen readers. */
export function outOfReach(isHidden: boolean): ViewProps {
  return {
    'aria-hidden': isHidden,
    pointerEvents: isHidden ? 'none' : 'box-none',
    // A flattened view would be rebuilt, and lose focus, when these change.
    collapsable: false,
  };
}
