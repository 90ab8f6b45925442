import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Browsers keep a tab that was left in the page, where the keyboard could still reach it. */
export function HiddenUnlessFocused({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isFocused = useNavigationState(
    ({ routes, index }) => routes[index]?.key === routeKey,
  );
  // Unlike `display: none`, this keeps the scroll position; phones ignore it.
  const visibility: object = isFocused ? {} : { visibility: 'hidden' };
  return <View style={[{ flex: 1 }, visibility]}>{children}</View>;
}
