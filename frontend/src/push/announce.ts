import { t } from '@flatmate/core';
import { showToast } from '../feedback/toast';
import { tapped } from './tapped';
import type { ScheduledMessage } from './types';

/** A notification inside the app, for where the system shows none. Several at once open Home, where they wait. */
export function announce(...messages: ScheduledMessage[]): void {
  const titles = messages.map(({ title }) => title).join(' · ');
  const only = messages.length === 1 ? messages[0] : undefined;
  showToast(`🔔 ${titles}`, {
    label: t('Open|a button'),
    onPress: () => tapped.set(only ?? {}),
  });
}
