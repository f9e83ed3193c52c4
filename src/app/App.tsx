import type { NavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactNode, type Ref } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FeaturesContext } from '@/components/extensions';
import { ServicesContext } from '@/hooks/useServices';
import { createI18n, selectLanguage } from '@/i18n';
import type { Services } from '@/services';
import type { RouteParams } from '@/types/routes';

import { ClockProvider } from './ClockProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { FEATURES } from './features';
import { FeedbackProvider } from './FeedbackProvider';
import { RootNavigator } from './RootNavigator';
import { StoreProvider } from './StoreProvider';
import { ThemeProvider } from './ThemeProvider';

export interface AppProps {
  services: Services;
  navigationRef?: Ref<NavigationContainerRef<RouteParams>>;
}

export function App({ services, navigationRef }: AppProps): ReactNode {
  const [i18n] = useState(() => createI18n(selectLanguage(services.device.getLanguageCodes())));
  return (
    <ServicesContext value={services}>
      <FeaturesContext value={FEATURES}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ErrorBoundary>
                  <StoreProvider>
                    <ThemeProvider>
                      <ClockProvider>
                        <FeedbackProvider>
                          <RootNavigator ref={navigationRef} />
                        </FeedbackProvider>
                      </ClockProvider>
                    </ThemeProvider>
                  </StoreProvider>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </FeaturesContext>
    </ServicesContext>
  );
}
