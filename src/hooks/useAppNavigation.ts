import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { RouteName, RouteParams } from '@/types/routes';

export type AppNavigation = StackNavigationProp<RouteParams>;

/** The props of the screen that is registered for the route `Name`. */
export type ScreenProps<Name extends RouteName> = StackScreenProps<RouteParams, Name>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
