import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** For the hint or the error under the field. */
const ROOM_BELOW = 32;

/** React Native's types lack the method that both platforms have. */
export type ScrollRef = RefObject<
  (ScrollView & { getInnerViewRef?: () => View | null }) | null
>;

/** iOS scrolls a field of one line above the keyboard by itself, but not a multiline one. */
export function useFieldInView(scroll: ScrollRef): ScrollViewProps {
  const { current: shown } = useRef({ top: 0, height: Infinity });
  if (Platform.OS !== 'ios') return {};

  function reveal(): void {
    const content = scroll.current?.getInnerViewRef?.();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_left, top, _width, height) => {
        const y = top + height + ROOM_BELOW - shown.height;
        if (y > shown.top) scroll.current?.scrollTo({ y });
      },
      // The field is in another scroll view.
      () => undefined,
    );
  }

  return {
    onFocus: reveal,
    onContentSizeChange: reveal,
    onLayout({ nativeEvent }) {
      shown.height = nativeEvent.layout.height;
      reveal();
    },
    onScroll({ nativeEvent }) {
      shown.top = nativeEvent.contentOffset.y;
    },
  };
}
