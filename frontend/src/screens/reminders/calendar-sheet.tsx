import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useCalendarUrl, useChangeCalendar } from '../../api/notice-channels';
import {
  Button,
  confirm,
  ErrorState,
  LoadingState,
  Note,
  Row,
  Sheet,
  showError,
  showToast,
  Text,
} from '../../components';

const HALF = { flexGrow: 1 };
const ENDINGS = {
  replace: { title: 'Make a new address?', confirmLabel: 'New address' },
  end: { title: 'Turn the calendar off?', confirmLabel: 'Turn off' },
};

function CalendarAddress({ url }: { url: string }): ReactNode {
  const change = useChangeCalendar();

  async function copy(): Promise<void> {
    await setStringAsync(url);
    showToast('Calendar address copied');
  }

  const subscribe = (): Promise<unknown> =>
    openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      showError('No calendar app took it. Copy the address instead.'),
    );

  async function endBy(ending: keyof typeof ENDINGS): Promise<void> {
    const message = 'Calendars that use this address will stop updating.';
    if (await confirm({ ...ENDINGS[ending], message })) {
      await change.attempt(ending);
    }
  }

  return (
    <>
      <Text selectable testID="calendar-address">
        {url}
      </Text>
      <Row wrap>
        <Button label="Subscribe" onPress={subscribe} style={HALF} />
        <Button kind="tonal" label="Copy address" onPress={copy} style={HALF} />
      </Row>
      <Note text="Anyone with this address can read the calendar. Calendar apps can take a day to show a change." />
      <Row wrap spread>
        <Button
          kind="text"
          label="Make a new address"
          onPress={() => endBy('replace')}
        />
        <Button
          kind="text"
          destructive
          label="Turn off"
          onPress={() => endBy('end')}
        />
      </Row>
    </>
  );
}

export function CalendarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { data: url, error, refetch } = useCalendarUrl();
  const change = useChangeCalendar();
  return (
    <Sheet title="Add to your calendar" onClose={onClose}>
      <Text tone="muted">
        Your turns, and the flat’s reminders and bills, with alarms.
      </Text>
      {url && <CalendarAddress url={url} />}
      {url === null && (
        <Button
          label="Make my calendar address"
          loading={change.isPending}
          onPress={() => change.attempt('replace')}
        />
      )}
      {url === undefined &&
        (error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        ))}
    </Sheet>
  );
}
