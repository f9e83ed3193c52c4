import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible, FieldRow } from '@/components/common';
import { FormNumberField, type Submission } from '@/components/forms';
import { useRecord } from '@/hooks/useRecord';

import { EC_UNIT } from './fieldOptions';
import type { IrrigationFormState } from './useIrrigationForm';

const FIELD_NAMES = ['minutes', 'measuredEc', 'measuredPh'] as const;

interface ReadingFieldsProps {
  control: IrrigationFormState['control'];
  submission: Submission;
}

export function ReadingFields({ control, submission }: ReadingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [recipeId, ...readings] = useWatch({ control, name: ['recipeId', ...FIELD_NAMES] });
  const recipe = useRecord('fertigationRecipe', recipeId);
  const describeTarget = (target: number | null = null): string | undefined =>
    target === null ? undefined : t('water.target', { target });
  return (
    <Collapsible
      icon="gauge"
      title={t('common.moreDetails')}
      subtitle={t('water.moreDetails')}
      shouldOpen={readings.some(Boolean) || submission.hasErrorIn(...FIELD_NAMES)}
    >
      <FormNumberField
        control={control}
        name="minutes"
        inputMode="numeric"
        label={t('water.duration')}
        suffix={t('water.minutesUnit')}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="measuredEc"
          label={t('water.measuredEc')}
          suffix={EC_UNIT}
          hint={describeTarget(recipe?.ecTarget)}
        />
        <FormNumberField
          control={control}
          name="measuredPh"
          label={t('water.measuredPh')}
          hint={describeTarget(recipe?.phTarget)}
        />
      </FieldRow>
    </Collapsible>
  );
}
