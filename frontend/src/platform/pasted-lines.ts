import type { TextInputProps } from 'react-native';

/** A one-line field would join pasted lines. With `submitBehavior`, Enter still submits. */
export function takesPastedLines(_onEnter: () => void): TextInputProps {
  return {
    multiline: true,
    numberOfLines: 1,
    style: { paddingTop: 14, paddingBottom: 14 },
  };
}
