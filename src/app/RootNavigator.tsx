import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useContext, useEffect, type ComponentType, type ReactNode, type Ref } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FeaturesContext, Slot } from '@/components/extensions';
import {
  ForgotPasswordScreen,
  RegisterScreen,
  ResetPasswordScreen,
  SignInScreen,
} from '@/features/auth';
import { OnboardingScreen } from '@/features/onboarding';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector, useIsWorkerMode } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { updateSyncStatus } from '@/store/syncStatus';
import type { RouteName, RouteParams } from '@/types/routes';

import { FarmProvider } from './FarmProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RouteParams>();

function useScreenOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : undefined,
  };
}

function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactNode {
  const features = useContext(FeaturesContext);
  const needsOnboarding = useAppSelector((state) => state.session.needsOnboarding);
  const isWorkerMode = useIsWorkerMode();
  const screens = features.flatMap(({ sharedScreens, ownerScreens }) =>
    Object.entries({ ...sharedScreens, ...(!isWorkerMode && ownerScreens) }),
  ) as [RouteName, ComponentType][];

  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      {needsOnboarding ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      )}
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator({
  ref,
}: {
  ref?: Ref<NavigationContainerRef<RouteParams>>;
}): ReactNode {
  const { device, network } = useServices();
  const { colors, isDark } = useTheme();
  const dispatch = useAppDispatch();
  const account = useAppSelector((state) => state.session.account);
  useEffect(
    () => network.subscribe((isOnline) => dispatch(updateSyncStatus({ isOnline }))),
    [dispatch, network],
  );

  return (
    <NavigationContainer
      ref={ref}
      onReady={device.hideSplashScreen}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors } }}
    >
      {account ? (
        <FarmProvider key={account.accountId} account={account}>
          <SignedInStack />
          <Slot name="background" />
        </FarmProvider>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
