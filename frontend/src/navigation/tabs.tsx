import { t } from '@flatmate/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { signOut } from '../api/account';
import { useFlat } from '../api/flat';
import { OverflowMenu } from '../components';
import { HomeScreen } from '../screens/home/home-screen';
import { AppBar } from './app-bar';
import { useAppNavigation } from './hooks';
import { later } from './later';
import { TAB_NAMES, TAB_TITLES } from './routes';
import { tabLayout } from './screen-layout';
import { TabBar } from './tab-bar';
import type { TabParams } from './types';

const TABS = TAB_NAMES.map((name) => ({
  name,
  options: () => ({ title: t(TAB_TITLES[name]) }),
  component: name === 'Home' ? HomeScreen : later(`${name}Screen`),
}));
const InviteSheet = later('InviteSheet');
const Tab = createBottomTabNavigator<TabParams>();

function FlatAppBar(): ReactNode {
  const navigation = useAppNavigation();
  const [isInviting, setInviting] = useState(false);
  const menu = (
    <OverflowMenu
      label={t('Flat menu')}
      items={[
        {
          label: t('Invite a flatmate'),
          icon: 'account-plus-outline',
          onPress: () => setInviting(true),
        },
        {
          label: t('Settings'),
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings'),
        },
        { label: t('Sign out'), icon: 'logout', onPress: signOut },
      ]}
    />
  );
  return (
    <>
      <AppBar title={useFlat().name} action={menu} />
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </>
  );
}

export function Tabs(): ReactNode {
  return (
    <>
      <FlatAppBar />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={tabLayout}
      >
        {TABS.map((tab) => (
          <Tab.Screen key={tab.name} {...tab} />
        ))}
      </Tab.Navigator>
    </>
  );
}
