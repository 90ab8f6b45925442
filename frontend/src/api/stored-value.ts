import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { flatPrefix } from '../offline/flat-storage';
import { useOpenFlat } from './flat';

/** A small thing that this phone remembers of the flat, and can afford to lose. Undefined until read. */
export function useStoredValue<Value>(
  name: string,
  initial: Value,
): [Value | undefined, (value: Value) => void] {
  const key = flatPrefix(useOpenFlat().scope) + name;
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async (): Promise<Value> =>
      JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') ?? initial,
    staleTime: Infinity,
  });
  const store = useCallback(
    (value: Value) => {
      queryClient.setQueryData([key], value);
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined);
    },
    [key, queryClient],
  );
  return [data, store];
}
