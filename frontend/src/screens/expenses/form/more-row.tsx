import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  Card,
  Chevron,
  Column,
  Row,
  Sheet,
  Text,
  Touchable,
  type IconName,
} from '../../../components';

export interface MoreOption {
  label: string;
  hint?: string;
  icon: IconName;
  onChoose: () => void;
}

const NAMED_IN_ROW = 3;

/** All that the everyday expense does without. */
export function MoreRow({ options }: { options: MoreOption[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Row>
          <Text variant="title" tone="accentText">
            {t('More')}
          </Text>
          <Column grow>
            <Text tone="muted">
              {options
                .slice(0, NAMED_IN_ROW)
                .map(({ label }) => label)
                .join(' · ')}
            </Text>
          </Column>
          <Chevron />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={t('More')} onClose={() => setOpen(false)}>
          <Column>
            {options.map(({ label, hint, icon, onChoose }) => (
              <Card
                key={label}
                icon={icon}
                title={label}
                subtitle={hint}
                onPress={() => {
                  setOpen(false);
                  onChoose();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
