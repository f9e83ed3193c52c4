import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, SegmentedControl, Text } from '@/components/common';
import { TunnelScene } from '@/components/drawings';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { LANGUAGE_OPTIONS } from '@/i18n';

/** Keeps the submit button above the keyboard while the last field has focus. */
const KEYBOARD_OFFSET = 140;

export function AuthLayout({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [language, setLanguage] = useLanguage();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <TunnelScene height={insets.top + Math.min(270, height * 0.31)} />
      <View className="-mt-6 gap-3.5 rounded-t-3xl bg-background p-6">
        <View>
          <Text role="heading" variant="display" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {t('auth.tagline')}
          </Text>
        </View>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        {!isOnline && (
          <Banner
            tone="warning"
            icon="wifi-off"
            title={t('auth.offlineTitle')}
            message={t('auth.offlineMessage')}
          />
        )}
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
