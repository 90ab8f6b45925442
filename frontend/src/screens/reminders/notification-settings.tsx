import { NOTICE_KINDS, type NoticeKind } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { Button, Card, Chevron, Panel, SwitchRow } from '../../components';
import { useStore } from '../../offline/use-store';
import { askPermission, isAllowed } from '../../push/permission';
import { changePreferences, preferences } from '../../push/preferences';
import { pushChannel } from '../../push/push-channel';
import { allowExactTimes } from '../../push/start';
import { CalendarSheet } from './calendar-sheet';
import { MailSwitch } from './mail-switch';

const SWITCHES: Record<NoticeKind, { label: string; hint: string }> = {
  reminder: {
    label: 'Flat reminders',
    hint: 'Rent day, bin night and the like',
  },
  chore: { label: 'My chores', hint: 'At 09:00 on the day one is due' },
  nudge: { label: 'Nudges', hint: 'When a flatmate reminds me' },
  bill: { label: 'Bills', hint: 'When one needs its amount from me' },
  money: { label: 'Expenses', hint: 'Comments, and changes to how I settle' },
};

function DeviceSettings(): ReactNode {
  const wanted = useStore(preferences);
  const allowed = useStore(isAllowed);
  return (
    <Panel title="Notifications" subtitle="On this device">
      {allowed === false && (
        <Card
          icon="bell-off-outline"
          title="Notifications are off"
          subtitle="Until you allow them, reminders and badges show only inside the app."
        >
          <Button
            kind="tonal"
            label="Enable notifications"
            onPress={() =>
              void (wanted.hasAsked
                ? pushChannel.openSettings()
                : askPermission())
            }
          />
        </Card>
      )}
      <Card>
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...SWITCHES[kind]}
            value={wanted[kind]}
            onChange={(isOn) => void changePreferences({ [kind]: isOn })}
          />
        ))}
      </Card>
      {allowed && pushChannel.openExactTimeSettings && (
        <Card
          icon="alarm"
          title="Arrive on time"
          subtitle="Android can hold a reminder back for an hour unless you allow “Alarms & reminders”."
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
      <Panel title="When the app is closed">
        <Card>
          <MailSwitch />
        </Card>
        <Card
          icon="calendar-plus"
          title="Add to your calendar"
          subtitle="Your turns, reminders and bills"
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
