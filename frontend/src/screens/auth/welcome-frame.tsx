import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, OfflineBanner, Screen, Text } from '../../components';
import { makeStyles, SPACE } from '../../theme';

interface WelcomeFrameProps {
  title: string;
  subtitle: string;
  isOffline?: boolean;
  children: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1 },
  heading: { alignItems: 'center', paddingTop: SPACE.gap },
  mark: {
    padding: 14,
    marginBottom: 6,
    borderRadius: 18,
    backgroundColor: colors.fill,
  },
}));

/** The screens before there is a flat, and so before there is an app bar. */
export function WelcomeFrame({
  title,
  subtitle,
  isOffline,
  children,
}: WelcomeFrameProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      {isOffline && (
        <OfflineBanner text="Offline – this step needs a connection" />
      )}
      <Screen roomy>
        <Column gap={SPACE.tight} style={styles.heading}>
          <View style={styles.mark}>
            <Icon name="home" size={36} tone="onFill" />
          </View>
          <Text variant="display" role="heading" centered>
            {title}
          </Text>
          <Text tone="muted" centered>
            {subtitle}
          </Text>
        </Column>
        {children}
      </Screen>
    </View>
  );
}
