import { msg, NOTICE_KINDS, t, type NoticeKind } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { Button, Card, Chevron, Panel, SwitchRow } from '../../components';
import { useStore } from '../../offline/use-store';
import { askPermission, permission } from '../../push/permission';
import { changePreferences, preferences } from '../../push/preferences';
import { pushChannel } from '../../push/push-channel';
import { allowExactTimes } from '../../push/start';
import type { Permission } from '../../push/types';
import { CalendarSheet } from './calendar-sheet';
import { MailSwitch } from './mail-switch';

const SWITCHES: Record<NoticeKind, { label: string; hint: string }> = {
  reminder: {
    label: msg('Flat reminders'),
    hint: msg('Rent day, bin night and the like'),
  },
  chore: {
    label: msg('My chores'),
    hint: msg('At 09:00 on the day one is due'),
  },
  nudge: { label: msg('Nudges'), hint: msg('When a flatmate reminds me') },
  bill: { label: msg('Bills'), hint: msg('When one needs an answer from me') },
  money: {
    label: msg('Expenses'),
    hint: msg('Comments, and changes to how I settle'),
  },
};

function PermissionCard({ state }: { state: Permission }): ReactNode {
  if (state === 'granted') return null;
  if (state === 'unavailable') {
    return (
      <Card
        icon="bell-off-outline"
        title={t('This browser cannot notify you')}
        subtitle={t(
          'Reminders show only inside the app. Get them by mail or in your calendar, below.',
        )}
      />
    );
  }
  return (
    <Card
      icon="bell-off-outline"
      title={t('Notifications are off')}
      subtitle={t(
        'Until you allow them, reminders and badges show only inside the app.',
      )}
    >
      <Button
        kind="tonal"
        label={t('Enable notifications')}
        onPress={() =>
          void (state === 'askable'
            ? askPermission()
            : pushChannel.openSettings())
        }
      />
    </Card>
  );
}

function DeviceSettings(): ReactNode {
  const wanted = useStore(preferences);
  const state = useStore(permission);
  return (
    <Panel title={t('Notifications')} subtitle={t('On this device')}>
      {state && <PermissionCard state={state} />}
      <Card>
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(SWITCHES[kind].label)}
            hint={t(SWITCHES[kind].hint)}
            value={wanted[kind]}
            onChange={(isOn) => void changePreferences({ [kind]: isOn })}
          />
        ))}
      </Card>
      {state === 'granted' && pushChannel.openExactTimeSettings && (
        <Card
          icon="alarm"
          title={t('Arrive on time')}
          subtitle={t(
            'Android can hold a reminder back for an hour unless you allow “Alarms & reminders”.',
          )}
          right={<Chevron />}
          onPress={() => void allowExactTimes()}
        />
      )}
    </Panel>
  );
}

export function NotificationSettings(): ReactNode {
  const [showsCalendar, setShowsCalendar] = useState(false);
  return (
    <>
      <DeviceSettings />
      <Panel title={t('When the app is closed')}>
        <Card>
          <MailSwitch />
        </Card>
        <Card
          icon="calendar-plus"
          title={t('Add to your calendar')}
          subtitle={t('Your turns, reminders and bills')}
          right={<Chevron />}
          onPress={() => setShowsCalendar(true)}
        />
      </Panel>
      {showsCalendar && (
        <CalendarSheet onClose={() => setShowsCalendar(false)} />
      )}
    </>
  );
}
