import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, ScreenContent, Section } from '@/components/common';
import { Slot } from '@/components/extensions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const TILE_SLOTS = ['growTiles', 'moneyTiles', 'recordTiles'] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      isTab
      title={t('more.title')}
      actions={[
        {
          icon: 'cog-outline',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <ScreenContent>
        {TILE_SLOTS.map((name) => (
          <Section key={name} title={t(`more.${name}`)}>
            <View className="-m-[5px] flex-row flex-wrap">
              <Slot name={name} />
            </View>
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  );
}
