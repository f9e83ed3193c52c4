import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow, Text } from '@/components/common';
import { FormNumberField } from '@/components/forms';

import type { LineProps } from './tankPreview';

export function IntervalFields({ form: { control }, index, preview }: LineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <FieldRow>
        <FormNumberField
          control={control}
          name={`lines.${index}.reiHours`}
          inputMode="numeric"
          label={t('applications.rei')}
          suffix={t('applications.hours')}
        />
        <FormNumberField
          control={control}
          name={`lines.${index}.phiDays`}
          inputMode="numeric"
          label={t('applications.phi')}
          suffix={t('applications.days')}
        />
      </FieldRow>
      {preview.hasPrefilledIntervals && (
        <Text variant="caption" color="muted" className="px-1">
          {t('applications.prefilledHint')}
        </Text>
      )}
    </View>
  );
}
