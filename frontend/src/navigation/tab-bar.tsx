import { t } from '@flatmate/core';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../components';
import { Box } from '../drawing/elements';
import { makeStyles, SIZE } from '../theme';
import { useBadges, type Badge } from './badges';
import { TAB_TITLES } from './routes';
import type { TabName } from './types';

const ICONS: Record<TabName, [resting: IconName, active: IconName]> = {
  Home: ['home-outline', 'home'],
  Chores: ['clipboard-check-outline', 'clipboard-check'],
  Expenses: ['wallet-outline', 'wallet'],
  Shopping: ['cart-outline', 'cart'],
  Polls: ['vote-outline', 'vote'],
  Profile: ['account-outline', 'account'],
};

const NARROW_BELOW = 360;

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: {
    position: 'relative',
    // A long label takes the room that the short ones leave.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.target,
    paddingHorizontal: 1,
    minHeight: SIZE.tabBar,
    alignItems: 'center',
    gap: 4,
  },
  pill: {
    width: 50,
    marginHorizontal: -4,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  activePill: { backgroundColor: colors.accent },
  label: { fontSize: 11 },
  narrowLabel: { fontSize: 10 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '50%',
    marginLeft: 6,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 9,
    backgroundColor: colors.dangerFill,
  },
}));

function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

interface TabProps extends Partial<Badge> {
  name: TabName;
  isActive: boolean;
  isNarrow: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({
  name,
  isActive,
  isNarrow,
  count = 0,
  meaning,
  navigation,
}: TabProps): ReactNode {
  const styles = useStyles();
  const title = t(TAB_TITLES[name]);
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        meaning && count > 0 ? t(meaning, { tab: title, count }) : title
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Box style={[styles.pill, isActive && styles.activePill]}>
        <Icon
          name={ICONS[name][isActive ? 1 : 0]}
          size={22}
          tone={isActive ? 'onFill' : 'text'}
        />
      </Box>
      {/* Six labels leave no room to grow; a long press enlarges one on iOS. */}
      <Text
        variant="caption"
        numberOfLines={1}
        allowFontScaling={false}
        style={isNarrow ? styles.narrowLabel : styles.label}
      >
        {title}
      </Text>
      {/* After the label, in the order of the tab's spoken name. */}
      {count > 0 && (
        <Box style={styles.badge}>
          <Text variant="caption" tone="onFill" bold allowFontScaling={false}>
            {' '}
            {count > 99 ? '99+' : count}
          </Text>
        </Box>
      )}
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const badges = useBadges();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  if (useIsKeyboardOpen()) return null;
  return (
    <Box role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as TabName}
          isActive={index === state.index}
          isNarrow={isNarrow}
          navigation={navigation}
          {...badges[name as TabName]}
        />
      ))}
    </Box>
  );
}
