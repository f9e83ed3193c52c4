import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Icon, Text } from '@/components/common';
import { updateFarm } from '@/db/commands/farm';
import { useCommand } from '@/hooks/useCommand';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '@/i18n';

import { StepLayout, type StepProps } from './StepLayout';

export function LanguageStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const [language, setLanguage] = useLanguage();
  const saveLanguage = (): Promise<void> =>
    runCommand((transaction) => updateFarm(transaction, { language }), { onSuccess: props.onNext });

  return (
    <StepLayout
      {...props}
      topic="language"
      scene="seedling"
      footer={<Button label={t('common.continue')} onPress={saveLanguage} />}
    >
      <View role="radiogroup" aria-label={t('onboarding.language.title')} className="gap-2.5">
        {LANGUAGE_OPTIONS.map(({ value, label }) => {
          const isSelected = value === language;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setLanguage(value)}
              className={`min-h-16 flex-row items-center gap-3 rounded-2xl border px-4 py-3 active:opacity-70 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-border bg-card'}`}
            >
              <Text variant="heading" className="flex-1">
                {label}
              </Text>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'muted'}
              />
            </Pressable>
          );
        })}
      </View>
    </StepLayout>
  );
}
