import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, IconButton, ProgressBar, Text, TextButton } from '@/components/common';
import type { SceneName } from '@/components/drawings';
import { FormLayout } from '@/components/forms';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export interface StepProps {
  stepNumber: number;
  stepCount: number;
  onNext: () => void;
}

interface StepLayoutProps extends StepProps, PropsWithChildren {
  topic: 'language' | 'farm' | 'tunnel' | 'crop';
  scene: SceneName;
  footer: ReactNode;
}

export function StepLayout({
  stepNumber,
  stepCount,
  onNext,
  topic,
  scene,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-4 px-4 py-2">
        {stepNumber > 1 && (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View className="flex-1 gap-1">
          <Text variant="caption" color="muted">
            {t('onboarding.progress', { stepNumber, stepCount })}
          </Text>
          <ProgressBar ratio={stepNumber / stepCount} />
        </View>
        <TextButton label={t('common.skip')} onPress={onNext} className="justify-end" />
      </View>
      <FormLayout footer={footer}>
        <EmptyState
          isCompact
          scene={scene}
          title={t(`onboarding.${topic}.title`)}
          message={t(`onboarding.${topic}.message`)}
        />
        {children}
      </FormLayout>
    </View>
  );
}
