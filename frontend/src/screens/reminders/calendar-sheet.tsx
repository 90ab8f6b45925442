import { msg, t } from '@flatmate/core';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useCalendarUrl, useChangeCalendar } from '../../api/notice-channels';
import {
  Button,
  confirm,
  ErrorState,
  LoadingState,
  Note,
  Row,
  SegmentedSwitch,
  Sheet,
  showError,
  showToast,
  Text,
} from '../../components';

const HALF = { flexGrow: 1 };
const ENDINGS = {
  replace: {
    title: msg('Make a new address?'),
    confirmLabel: msg('New address'),
  },
  end: { title: msg('Turn the calendar off?'), confirmLabel: msg('Turn off') },
};

/** Nothing else is sure to take a `webcal:` link, and a browser does not say when nothing did. */
const IS_APPLE =
  Platform.OS === 'web'
    ? /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    : Platform.OS === 'ios';
const STEPS = {
  Apple: msg(
    'In Calendar, choose Calendars, Add Calendar, Add Subscription Calendar, and paste the address. Switch off “Remove Alerts”.',
  ),
  Google: msg(
    'Google’s app cannot add it. On a computer, open calendar.google.com, choose + beside “Other calendars”, then “From URL”, and paste the address. In the app’s settings, switch on Sync for it.',
  ),
  Outlook: msg(
    'In Outlook on the web, open the calendar, choose “Add calendar”, then “Subscribe from web”, and paste the address.',
  ),
};
type CalendarApp = keyof typeof STEPS;
const APPS = (Object.keys(STEPS) as CalendarApp[]).map((value) => ({
  value,
  label: value,
}));

function CalendarAddress({ url }: { url: string }): ReactNode {
  const [app, setApp] = useState<CalendarApp>(IS_APPLE ? 'Apple' : 'Google');
  const canSubscribe = IS_APPLE && app === 'Apple';
  const change = useChangeCalendar();

  async function copy(): Promise<void> {
    await setStringAsync(url);
    showToast(t('Calendar address copied'));
  }

  const subscribe = (): Promise<unknown> =>
    openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      showError(t('No calendar app took it. Copy the address instead.')),
    );

  async function endBy(ending: keyof typeof ENDINGS): Promise<void> {
    const message = t('Calendars that use this address will stop updating.');
    const { title, confirmLabel } = ENDINGS[ending];
    if (
      await confirm({ title: t(title), confirmLabel: t(confirmLabel), message })
    ) {
      await change.attempt(ending);
    }
  }

  return (
    <>
      <SegmentedSwitch
        label={t('Your calendar app')}
        options={APPS}
        value={app}
        onChange={setApp}
      />
      <Text>
        {canSubscribe
          ? t('Tap Subscribe, and switch off “Remove Alerts”.')
          : t(STEPS[app])}
      </Text>
      <Text selectable tone="muted" testID="calendar-address">
        {url}
      </Text>
      <Row wrap>
        {canSubscribe && (
          <Button label={t('Subscribe')} onPress={subscribe} style={HALF} />
        )}
        <Button
          kind={canSubscribe ? 'tonal' : undefined}
          label={t('Copy address')}
          onPress={copy}
          style={HALF}
        />
      </Row>
      <Note
        text={t(
          'Anyone with this address can read the calendar. Calendar apps can take a day to show a change.',
        )}
      />
      <Row wrap spread>
        <Button
          kind="text"
          label={t('Make a new address')}
          onPress={() => endBy('replace')}
        />
        <Button
          kind="text"
          destructive
          label={t('Turn off')}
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
    <Sheet title={t('Add to your calendar')} onClose={onClose}>
      <Text tone="muted">
        {t('Your turns, and the flat’s reminders and bills, with alarms.')}
      </Text>
      {url && <CalendarAddress url={url} />}
      {url === null && (
        <Button
          label={t('Make my calendar address')}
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
