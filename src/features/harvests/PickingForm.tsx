import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible } from '@/components/common';
import { FormDateField, FormScreen, useValidatedForm } from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import { GRADES, sumHarvestLines } from '@/domain/harvests';
import { PhiWarningSheet, SafetyBanners } from '@/features/safety';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';
import { joinParts } from '@/i18n/formatters';

import { GradeLineFields } from './GradeLineFields';
import { buildHarvestRules, parseDraftLine, type HarvestValues } from './harvestFormValues';
import { PickingFields } from './PickingFields';
import { TodayPickings } from './TodayPickings';
import { useHarvestSubmission } from './useHarvestSubmission';

interface PickingFormProps {
  /** Undefined for a new picking. */
  pickingId?: string;
  defaultValues: HarvestValues;
}

export function PickingForm({ pickingId, defaultValues }: PickingFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatMoney } = useFormatters();
  const isWorkerMode = useIsWorkerMode();
  const form = useValidatedForm(defaultValues, buildHarvestRules);
  const { submission, phiWarning } = useHarvestSubmission(form, pickingId);
  const { control } = form;
  const [batchId, date, lines] = useWatch({ control, name: ['batchId', 'date', 'lines'] });
  const isNew = pickingId === undefined;

  const { marketableGrams, revenueCents } = sumHarvestLines(
    lines.map((line) => parseDraftLine(t, line)),
  );
  const summary = joinParts(
    marketableGrams > 0 && formatKilograms(marketableGrams),
    revenueCents > 0 &&
      !isWorkerMode &&
      t('harvests.form.revenue', { amount: formatMoney(revenueCents) }),
  );

  return (
    <>
      <FormScreen
        title={t(isNew ? 'harvests.log' : 'harvests.edit')}
        submission={submission}
        saveLabel={t('harvests.save')}
        summary={summary}
      >
        {isNew && batchId !== null && (
          <SafetyBanners target={{ targetType: 'batch', targetId: batchId }} />
        )}
        <PickingFields form={form} isNew={isNew} />
        {GRADES.map((grade, index) => (
          <GradeLineFields key={grade} control={control} index={index} />
        ))}
        <Collapsible
          icon="camera-plus"
          title={t('harvests.form.more')}
          shouldOpen={!isNew || submission.hasErrorIn('time')}
        >
          <FormPhotoField control={control} name="photos" ownerId={pickingId} />
          <FormDateField
            control={control}
            name="time"
            mode="time"
            isOptional
            label={t('harvests.form.time')}
            hint={t('harvests.form.timeHint')}
          />
        </Collapsible>
        {isNew && isWorkerMode && <TodayPickings />}
      </FormScreen>
      <PhiWarningSheet {...phiWarning} date={date} />
    </>
  );
}
