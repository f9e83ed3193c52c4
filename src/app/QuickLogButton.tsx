import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ActionSheet, Icon } from '@/components/common';
import { collectEntries, FeaturesContext } from '@/components/extensions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsWorkerMode } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';

export function QuickLogButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const sheet = useDisclosure();
  const actions = collectEntries(useContext(FeaturesContext), (feature) => feature.quickLogs)
    .filter(({ isOwnerOnly }) => !(isOwnerOnly && isWorkerMode))
    .map(({ labelKey, icon, tone, open }) => ({
      label: t(labelKey),
      icon,
      tone,
      onPress: () => open(navigation),
    }));

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.quickLog')}
        onPress={sheet.onOpen}
        className="absolute top-0 rounded-full bg-tabBar p-1 active:opacity-80"
      >
        <LinearGradient
          colors={[colors.actionStart, colors.actionEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{
            width: 52,
            height: 52,
            borderRadius: 26,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon name="plus" size={28} color="onDark" />
        </LinearGradient>
      </Pressable>
      <ActionSheet {...sheet} title={t('common.quickLog')} actions={actions} />
    </>
  );
}
