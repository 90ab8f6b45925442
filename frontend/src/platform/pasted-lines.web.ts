import type { TextInputProps } from 'react-native';

const ON_ONE_LINE: object = {
  paddingVertical: 15,
  whiteSpace: 'pre',
  overflow: 'hidden',
};

/** A one-line field would join pasted lines, and a text area has no submit key of its own. */
export function takesPastedLines(onEnter: () => void): TextInputProps {
  return {
    multiline: true,
    numberOfLines: 1,
    style: ON_ONE_LINE,
    onKeyPress(event) {
      const { key, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || isComposing) return;
      event.preventDefault();
      onEnter();
    },
  };
}
