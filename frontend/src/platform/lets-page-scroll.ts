import type { ViewStyle } from 'react-native';

/** For the parts of a draggable list that should scroll the screen instead. Phones need nothing. */
export const LETS_PAGE_SCROLL: ViewStyle = {};
