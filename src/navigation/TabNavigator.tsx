import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { TabParamList } from '@/navigation/types';
import { ContactsScreen } from '@/screens/tabs/ContactsScreen';
import { HomeScreen } from '@/screens/tabs/HomeScreen';
import { MyReportsScreen } from '@/screens/tabs/MyReportsScreen';
import { SettingsScreen } from '@/screens/tabs/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const user = useCurrentUser();

  return (
    <Tab.Navigator
      initialRouteName={user ? 'Home' : 'Contacts'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="MyReports" component={MyReportsScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
