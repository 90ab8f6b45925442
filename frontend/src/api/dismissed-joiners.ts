import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { flatPrefix } from '../offline/flat-storage';
import { useOpenFlat } from './flat';

/** The members whom this user chose, on this phone, not to add to rotations. Undefined until read. */
export function useDismissedJoiners(): {
  dismissedIds: string[] | undefined;
  dismiss: (userId: string) => void;
} {
  const key = `${flatPrefix(useOpenFlat().scope)}dismissed-joiners`;
  const queryClient = useQueryClient();
  const { data: dismissedIds } = useQuery({
    queryKey: [key],
    queryFn: async (): Promise<string[]> =>
      JSON.parse((await AsyncStorage.getItem(key)) ?? '[]'),
    staleTime: Infinity,
  });
  return {
    dismissedIds,
    dismiss(userId) {
      const ids = [...(dismissedIds ?? []), userId];
      queryClient.setQueryData([key], ids);
      // If this cannot be stored, the offer simply comes again.
      AsyncStorage.setItem(key, JSON.stringify(ids)).catch(() => undefined);
    },
  };
}
