import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LOGO from '../../../assets/logo-small.png';
import { Column, OfflineBanner, Screen, Text } from '../../components';
import { SPACE } from '../../theme';

interface WelcomeFrameProps {
  title: string;
  subtitle: string;
  isOffline?: boolean;
  menu?: ReactNode;
  children: ReactNode;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  heading: { alignItems: 'center', paddingTop: SPACE.gap },
  logo: { width: 64, height: 64, marginBottom: 6 },
  menu: { position: 'absolute', right: SPACE.tight },
});

/** The screens before there is a flat, and so before there is an app bar. */
export function WelcomeFrame({
  title,
  subtitle,
  isOffline,
  menu,
  children,
}: WelcomeFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      {isOffline && (
        <OfflineBanner text={t('Offline – this step needs a connection')} />
      )}
      <Screen roomy>
        <Column gap={SPACE.tight} style={styles.heading}>
          <Image aria-hidden source={LOGO} style={styles.logo} />
          <Text variant="display" role="heading" centered numberOfLines={2}>
            {title}
          </Text>
          <Text tone="muted" centered>
            {subtitle}
          </Text>
        </Column>
        {children}
      </Screen>
      <View style={[styles.menu, { top: top + SPACE.tight }]}>{menu}</View>
    </View>
  );
}
