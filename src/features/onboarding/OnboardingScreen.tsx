import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { finishOnboarding } from '@/store/session';

import { CropStep } from './CropStep';
import { FarmStep } from './FarmStep';
import { LanguageStep } from './LanguageStep';
import { TunnelStep } from './TunnelStep';

const STEPS = [LanguageStep, FarmStep, TunnelStep, CropStep];

const Stack = createStackNavigator();

/** Each step is a route, so that Android's back button returns to the step before. */
export function OnboardingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation: 'none' }}
    >
      {STEPS.map((Step, index) => (
        <Stack.Screen key={index} name={`Step${index}`}>
          {({ navigation }) => (
            <Step
              stepNumber={index + 1}
              stepCount={STEPS.length}
              onNext={() =>
                index + 1 < STEPS.length
                  ? navigation.navigate(`Step${index + 1}`)
                  : dispatch(finishOnboarding())
              }
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
