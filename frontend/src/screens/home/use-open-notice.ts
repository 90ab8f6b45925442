import { useCallback } from 'react';
import { useMyId } from '../../api/flat';
import { useSeeNotices } from '../../api/notices';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import type { Tap } from '../../push/tapped';

/** Marks a notice as seen, and goes to what it is about. */
export function useOpenNotice(): (notice: Tap) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const see = useSeeNotices();
  const myId = useMyId();
  return useCallback(
    ({ key, subject }) => {
      if (key !== undefined) see([key]);
      switch (subject?.type) {
        case 'reminder':
          return navigation.navigate('Reminders');
        case 'chore':
          return navigation.navigate('Chore', { choreId: subject.id });
        case 'bill':
          return navigation.navigate('BillAmount', { billId: subject.id });
        case 'billTerms':
          return navigation.navigate('BillEditor', { billId: subject.id });
        case 'entry':
          return navigation.navigate('Entry', { entryId: subject.id });
        case 'member':
          return navigation.navigate('Member', { userId: subject.id });
        case 'debt':
          return navigation.navigate('SettleUp', {
            fromId: myId,
            toId: subject.id,
          });
        default:
          return openTab('Home');
      }
    },
    [navigation, openTab, see, myId],
  );
}
