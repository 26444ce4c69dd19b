import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type AccountRoutes = {
  Start: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  CreateRanch: undefined;
  JoinRanch: undefined;
};

export type AccountScreenProps<Name extends keyof AccountRoutes> = NativeStackScreenProps<
  AccountRoutes,
  Name
>;

export function useAccountNavigator(): NativeStackNavigationProp<AccountRoutes> {
  return useNavigation<NativeStackNavigationProp<AccountRoutes>>();
}
