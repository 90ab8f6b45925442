import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useStore } from '../../offline/use-store';
import { tapped } from '../../push/tapped';
import { useOpenNotice } from './use-open-notice';

/** Mounted beside the screens. It opens what a tapped notification is about. */
export function TappedNotices(): ReactNode {
  const tap = useStore(tapped);
  const open = useOpenNotice();
  const container = use(NavigationContainerRefContext);
  useEffect(() => {
    if (tap === null) return undefined;
    const follow = (): void => {
      tapped.set(null);
      open(tap);
    };
    // A tap that launched the app comes before its screens.
    if (!container?.isReady()) return container?.addListener('ready', follow);
    follow();
    return undefined;
  }, [tap, open, container]);
  return null;
}
