import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Award from 'lucide-react-native/icons/award';
import Earth from 'lucide-react-native/icons/earth';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { FloatingTabBar } from '../components/FloatingTabBar';
import type { IconGlyph } from '../components/Icon';
import { AwardsScreen } from '../screens/awards/AwardsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TripsScreen } from '../screens/trips/list/TripsScreen';
import { WorldScreen } from '../screens/world/WorldScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconGlyph> = {
  Trips: Route,
  World: Earth,
  Awards: Award,
  Profile: User,
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} iconsByRouteName={TAB_ICONS} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="World" component={WorldScreen} />
      <Tab.Screen name="Awards" component={AwardsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
