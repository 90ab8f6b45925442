import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Card, Chevron } from '../../components';
import { currentServerUrl } from '../../session/session';

export function ManualRow(): ReactNode {
  return (
    <Card
      icon="help-circle-outline"
      title={t('Manual|the guide to the app, which is only in English')}
      right={<Chevron />}
      // Unlike expo-linking, this opens a new tab in a browser, so the app stays open.
      onPress={() => void Linking.openURL(`${currentServerUrl()}/manual/`)}
    />
  );
}
