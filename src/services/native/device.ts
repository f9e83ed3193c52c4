import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking } from 'react-native';

import type { DeviceService } from '../device';

void SplashScreen.preventAutoHideAsync();

export const device: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  applyTheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  hideSplashScreen: () => SplashScreen.hide(),
  openSystemSettings: () => Linking.openSettings(),
  playConfirmationHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
};
