import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { settingsTabRoutes } from './accountRoutes';
import { homeTabRoutes, sittersTabRoutes } from './guideRoutes';
import { RouteStack } from './RouteStack';
import { activityTabRoutes, shareTabRoutes } from './sharingRoutes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TABS = [
  { title: 'Home', iconName: 'home', routes: homeTabRoutes },
  { title: 'Share', iconName: 'send', routes: shareTabRoutes },
  { title: 'Activity', iconName: 'timeline', routes: activityTabRoutes },
  { title: 'Sitters', iconName: 'people', routes: sittersTabRoutes },
  { title: 'Settings', iconName: 'settings', routes: settingsTabRoutes },
];

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ title, iconName, routes }) => (
        <Tabs.Screen key={title} name={`${title}Tab`} options={{ title, iconName }}>
          {() => routes.length > 0 && <RouteStack routes={routes} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
