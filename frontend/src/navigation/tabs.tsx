import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactNode } from 'react';
import { signOut } from '../api/account';
import { useFlat } from '../api/flat';
import { lazyPart, OverflowMenu } from '../components';
import { HomeScreen } from '../screens/home/home-screen';
import { AppBar } from './app-bar';
import { useAppNavigation } from './hooks';
import { loadRest } from './load-rest';
import { tabLayout } from './screen-layout';
import { TabBar } from './tab-bar';
import type { TabName, TabParams } from './types';

const later = (name: `${Exclude<TabName, 'Home'>}Screen`): ComponentType =>
  lazyPart(() => loadRest().then((rest) => rest[name]));

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Chores: later('ChoresScreen'),
  Expenses: later('ExpensesScreen'),
  Shopping: later('ShoppingScreen'),
  Polls: later('PollsScreen'),
  Profile: later('ProfileScreen'),
};
export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];

const InviteSheet = lazyPart(() => loadRest().then((rest) => rest.InviteSheet));

const Tab = createBottomTabNavigator<TabParams>();

function FlatAppBar(): ReactNode {
  const navigation = useAppNavigation();
  const [isInviting, setInviting] = useState(false);
  const menu = (
    <OverflowMenu
      label="Flat menu"
      items={[
        {
          label: 'Invite a flatmate',
          icon: 'account-plus-outline',
          onPress: () => setInviting(true),
        },
        {
          label: 'Settings',
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings'),
        },
        { label: 'Sign out', icon: 'logout', onPress: signOut },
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
        {TAB_NAMES.map((name) => (
          <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
        ))}
      </Tab.Navigator>
    </>
  );
}
