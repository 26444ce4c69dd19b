import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { EquipmentScreen } from '../equipment/EquipmentScreen';
import { FieldsScreen } from '../fields/FieldsScreen';
import { HerdScreen } from '../herd/HerdScreen';
import { HomeScreen } from '../home/HomeScreen';
import { MoreScreen } from '../more/MoreScreen';
import { WeatherScreen } from '../weather/WeatherScreen';
import { Preloaded } from './Preloaded';
import type { TabRoutes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <ScreenGuard name={route.name}>{children}</ScreenGuard>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Herd"
        component={HerdScreen}
        options={{ lazy: false }}
        layout={({ children }) => (
          <ScreenGuard name="Herd">
            <Preloaded>{children}</Preloaded>
          </ScreenGuard>
        )}
      />
      <Tab.Screen name="Fields" component={FieldsScreen} />
      <Tab.Screen name="Equipment" component={EquipmentScreen} />
      <Tab.Screen name="Weather" component={WeatherScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
