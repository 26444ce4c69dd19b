import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { navigationTheme } from '@/components';

import { CreateRanchScreen } from './CreateRanchScreen';
import { JoinRanchScreen } from './JoinRanchScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import type { AccountRoutes } from './routes';
import { SignUpScreen } from './SignUpScreen';

const Stack = createNativeStackNavigator<AccountRoutes>();

/** The screens outside a ranch, starting from `children`. */
export function AccountStack({ children }: { children: ReactNode }): ReactNode {
  const { dark } = useTheme();
  return (
    <NavigationContainer theme={navigationTheme(dark ? 'dark' : 'light')} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start">{() => children}</Stack.Screen>
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="CreateRanch" component={CreateRanchScreen} />
        <Stack.Screen name="JoinRanch" component={JoinRanchScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
