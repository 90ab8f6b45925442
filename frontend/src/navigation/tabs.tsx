import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { signOut } from '../api/account';
import { useFlat } from '../api/flat';
import { OverflowMenu, Pane } from '../components';
import { ChoresScreen } from '../screens/chores/chores-screen';
import { ExpensesScreen } from '../screens/expenses/expenses-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { PollsScreen } from '../screens/polls/polls-screen';
import { ProfileScreen } from '../screens/profile/profile-screen';
import { InviteSheet } from '../screens/settings/invite-sheet';
import { ShoppingScreen } from '../screens/shopping/shopping-screen';
import { AppBar } from './app-bar';
import { useAppNavigation } from './hooks';
import { TabBar } from './tab-bar';
import type { TabName, TabParams } from './types';

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Chores: ChoresScreen,
  Expenses: ExpensesScreen,
  Shopping: ShoppingScreen,
  Polls: PollsScreen,
  Profile: ProfileScreen,
};
export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];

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

function TabPane({
  name,
  children,
}: {
  name: TabName;
  children: ReactNode;
}): ReactNode {
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index]?.name === name,
  );
  return (
    <Pane isShown={isShown} turn={TAB_NAMES.indexOf(name)}>
      {children}
    </Pane>
  );
}

export function Tabs(): ReactNode {
  return (
    <>
      <FlatAppBar />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={({ children, route }) => (
          <TabPane name={route.name}>{children}</TabPane>
        )}
      >
        {TAB_NAMES.map((name) => (
          <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
        ))}
      </Tab.Navigator>
    </>
  );
}
