import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone the system moves the screen reader's focus itself. */
export function useOverlayFocus(_overlay: RefObject<View | null>): void {}
