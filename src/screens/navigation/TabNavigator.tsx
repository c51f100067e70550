import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CivilScreen } from '../civil/CivilScreen';
import { CriminalScreen } from '../criminal/CriminalScreen';
import { SavedScreen } from '../saved/SavedScreen';
import { SchedulesScreen } from '../schedules/SchedulesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SimpleScreen } from '../simple/SimpleScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Simple" component={SimpleScreen} />
      <Tab.Screen name="Civil" getComponent={() => CivilScreen} />
      <Tab.Screen name="Criminal" getComponent={() => CriminalScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tab.Screen name="Schedules" getComponent={() => SchedulesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
