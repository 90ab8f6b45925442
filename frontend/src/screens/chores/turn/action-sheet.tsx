import type { ReactNode } from 'react';
import { Card, Sheet, Text, type IconName } from '../../../components';

export interface SheetAction {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  message?: string | false;
  /** False entries are left out. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A question with a few answers, any of which closes it. */
export function ActionSheet({
  title,
  message,
  actions,
  onClose,
}: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <Text>{message}</Text> : null}
      {actions.map(
        (action, at) =>
          action && (
            <Card
              key={at}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
