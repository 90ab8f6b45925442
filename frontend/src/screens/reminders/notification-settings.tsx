import type { ReactNode } from 'react';
import { useStore } from '../../offline/use-store';
import { Button, Card, Panel, SwitchRow } from '../../components';
import { askPermission, isAllowed } from '../../push/permission';
import { changePreferences, preferences } from '../../push/preferences';
import { pushChannel } from '../../push/push-channel';

export function NotificationSettings(): ReactNode {
  const { reminder, chore, hasAsked } = useStore(preferences);
  const isBlocked = useStore(isAllowed) === false;
  return (
    <Panel title="Notifications" subtitle="On this device">
      {isBlocked && (
        <Card
          icon="bell-off-outline"
          title="Notifications are off"
          subtitle="Until you allow them, reminders and badges show only inside the app."
        >
          <Button
            kind="tonal"
            label="Enable notifications"
            onPress={() =>
              void (hasAsked ? pushChannel.openSettings() : askPermission())
            }
          />
        </Card>
      )}
      <Card>
        <SwitchRow
          label="Flat reminders"
          hint="Rent day, bin night and the like"
          value={reminder}
          onChange={(isOn) => void changePreferences({ reminder: isOn })}
        />
        <SwitchRow
          label="My chores"
          hint="At 09:00 on the day one is due"
          value={chore}
          onChange={(isOn) => void changePreferences({ chore: isOn })}
        />
      </Card>
    </Panel>
  );
}
