import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

// It belongs to the browser, not to whoever is signed in.
const KEY = 'install-offer-answered';

export function useInstallOffer(): { isDue: boolean; settle: () => void } {
  const queryClient = useQueryClient();
  const { data: isDue = false } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await AsyncStorage.getItem(KEY)) === null,
    staleTime: Infinity,
  });
  return {
    isDue,
    settle() {
      queryClient.setQueryData([KEY], false);
      // If this cannot be stored, the offer simply comes again.
      AsyncStorage.setItem(KEY, 'true').catch(() => undefined);
    },
  };
}
