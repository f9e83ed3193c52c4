import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, ListRow } from '@/components/common';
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
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <ListRow
          key={value}
          title={label}
          onPress={() => setLanguage(value)}
          trailing={
            value === language ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="circle-outline" color="muted" />
            )
          }
        />
      ))}
    </StepLayout>
  );
}
