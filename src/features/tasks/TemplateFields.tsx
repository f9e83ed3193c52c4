import type { PropsWithChildren, ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible } from '@/components/common';
import { FormChoiceField, FormNumberField, FormTextField } from '@/components/forms';
import { FormTargetPicker } from '@/components/records';
import { TASK_TYPES, TRIGGER_STAGES } from '@/domain/tasks';
import type { Target } from '@/types/records';

import { RepeatFields } from './RepeatFields';
import { TASK_APPEARANCE } from './taskAppearance';
import type { TemplateValues, Timing } from './templateValues';

export function TargetField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ target: Target | null }>();
  return (
    <FormTargetPicker
      control={control}
      name="target"
      label={t('tasks.form.target')}
      batchStatuses={['planning', 'active']}
    />
  );
}

/** Chooses among `timings`, and asks for the stage or the day count of a trigger. */
export function TimingFields({ timings = ['stage', 'days'] }: { timings?: Timing[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<TemplateValues>();
  const timing = useWatch({ control, name: 'timing' });
  return (
    <>
      <FormChoiceField
        control={control}
        name="timing"
        label={t('tasks.form.timing')}
        options={timings.map((value) => ({ value, label: t(`tasks.form.timings.${value}`) }))}
      />
      {timing === 'stage' && (
        <FormChoiceField
          control={control}
          name="triggerStage"
          variant="select"
          label={t('tasks.form.stage')}
          hint={t('tasks.form.stageHint')}
          options={TRIGGER_STAGES.map((value) => ({ value, label: t(`common.stages.${value}`) }))}
        />
      )}
      {timing === 'days' && (
        <FormNumberField
          control={control}
          name="triggerDays"
          inputMode="numeric"
          label={t('tasks.form.triggerDays')}
          hint={t('tasks.form.triggerDaysHint')}
        />
      )}
    </>
  );
}

/** The `TemplateValues` of the enclosing `FormProvider`. `children` ask where and when. */
export function TemplateFields({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<TemplateValues>();
  const { defaultValues, errors } = useFormState({ control });
  return (
    <>
      <FormChoiceField
        control={control}
        name="type"
        variant="chips"
        label={t('common.type')}
        options={TASK_TYPES.map((value) => ({
          value,
          label: t(`tasks.types.${value}`),
          icon: TASK_APPEARANCE[value].icon,
        }))}
      />
      {children}
      <RepeatFields />
      <Collapsible
        icon="text"
        title={t('tasks.form.titleAndNote')}
        shouldOpen={Boolean(
          defaultValues?.title || defaultValues?.note || errors.title || errors.note,
        )}
      >
        <FormTextField control={control} name="title" label={t('tasks.form.title')} />
        <FormTextField control={control} name="note" label={t('common.note')} multiline />
      </Collapsible>
    </>
  );
}
