import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import type { StackParams, TabName } from './types';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useOpenTab(): (tab: TabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (screen) => navigation.navigate('Tabs', { screen }, { pop: true }),
    [navigation],
  );
}

/** Puts a button or an `OverflowMenu` at the right of a stack screen's app bar. */
export function useAppBarAction(action: ReactNode): void {
  const navigation = useAppNavigation();
  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => action }),
    [navigation, action],
  );
}
