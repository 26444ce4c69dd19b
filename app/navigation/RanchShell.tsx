import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';

import { CalendarProvider, navigationTheme } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { RanchStoreContext } from '@/src/hooks/useRanch';
import type { RanchStore } from '@/src/store/types';

import { PhotoUploads } from '../herd/photos/PhotoUploads';
import type { Routes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { OWNER_SCREENS, SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

/** The whole app for someone who is in a ranch. */
export function RanchShell({ store }: { store: RanchStore }): ReactNode {
  const role = useStore(store.ranch, (ranch) => ranch.role);
  const today = useStore(store.ranch, (ranch) => ranch.today);
  const { pickDay } = useDevices();
  const { dark } = useTheme();
  const screens = role === 'owner' ? { ...SCREENS, ...OWNER_SCREENS } : SCREENS;
  return (
    <RanchStoreContext value={store}>
      <PhotoUploads />
      <CalendarProvider today={today} pickDay={pickDay}>
        <NavigationContainer
          theme={navigationTheme(dark ? 'dark' : 'light')}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator
            screenOptions={({ route }) => ({
              headerShown: false,
              // By default, iOS 26 goes back on a swipe anywhere, even one across the keypad or a map.
              fullScreenGestureEnabled: false,
              animation: route.name === 'Record' ? 'slide_from_bottom' : 'default',
            })}
            screenLayout={({ route, children }) => <ScreenGuard name={route.name}>{children}</ScreenGuard>}
          >
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name as keyof Routes} component={component as ComponentType} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </CalendarProvider>
    </RanchStoreContext>
  );
}
