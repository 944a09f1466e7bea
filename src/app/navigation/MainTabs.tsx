import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {CasesScreen} from '../../features/cases';
import {MapScreen} from '../../features/map';
import {useReminders} from '../../features/reminders';
import {SettingsScreen} from '../../features/settings';
import {SyncScreen} from '../../features/sync';
import {LimitedTextScale} from '../../shared/components/ui';
import {useLayoutSize} from '../../shared/hooks';
import {TabBar} from './TabBar';
import type {TabRoutes} from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <LimitedTextScale>
      <TabBar {...props} />
    </LimitedTextScale>
  );
}

export function MainTabs() {
  const tabBarPosition = useLayoutSize() === 'wide' ? 'top' : 'bottom';
  useReminders();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false, tabBarPosition}}>
      <Tabs.Screen name="Cases" component={CasesScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Sync" component={SyncScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
