import { hideToast, showToast } from '../components/toast';

/** A notification inside the app, for where the system shows none. */
export function announce(title: string): void {
  showToast(`🔔 ${title}`, { label: 'OK', onPress: hideToast });
}
