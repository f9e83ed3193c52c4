import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Collapsible, FieldRow } from '@/components/common';
import { FormDateField, FormNumberField, FormTextField, type Submission } from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import { useFormatters } from '@/hooks/useFormatters';
import type { Instant } from '@/types/records';

import type { TankForm } from './tankValues';

interface TankDetailFieldsProps {
  form: TankForm;
  submission: Submission;
  appliedAt: Instant;
  /** Undefined for a new tank. */
  tankId: string | undefined;
}

export function TankDetailFields({
  form: { control },
  submission,
  appliedAt,
  tankId,
}: TankDetailFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <>
      <Collapsible
        icon="clock-outline"
        title={t('applications.timeSection')}
        subtitle={formatInstant(appliedAt)}
        shouldOpen={submission.hasErrorIn('date', 'time', 'operator', 'reason', 'waterMl')}
      >
        <FieldRow>
          <FormDateField control={control} name="date" label={t('common.date')} />
          <FormDateField control={control} name="time" mode="time" label={t('common.time')} />
        </FieldRow>
        <FormTextField
          control={control}
          name="operator"
          autoCapitalize="words"
          label={t('applications.operator')}
        />
        <FormTextField control={control} name="reason" label={t('applications.reason')} />
        <FormNumberField
          control={control}
          name="waterMl"
          label={t('applications.water')}
          suffix="L"
        />
      </Collapsible>
      <Collapsible
        icon="camera-plus"
        title={t('applications.conditionsSection')}
        subtitle={t('applications.conditionsSubtitle')}
        shouldOpen={submission.hasErrorIn('tempC', 'humidityPct', 'windMs')}
      >
        <FormPhotoField control={control} name="photos" ownerId={tankId} />
        <FieldRow>
          <FormNumberField
            control={control}
            name="tempC"
            label={t('applications.temperature')}
            suffix="°C"
          />
          <FormNumberField
            control={control}
            name="humidityPct"
            label={t('applications.humidity')}
            suffix="%"
          />
        </FieldRow>
        <FormNumberField
          control={control}
          name="windMs"
          label={t('applications.wind')}
          suffix="m/s"
        />
      </Collapsible>
    </>
  );
}
