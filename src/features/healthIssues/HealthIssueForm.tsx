import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Collapsible } from '@/components/common';
import {
  createFieldRule,
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormTextField,
  useSubmission,
  useValidatedForm,
  type FormScreenProps,
} from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import type { IssueReportInput } from '@/db/commands/healthIssues';
import type { HealthIssue } from '@/db/schema';
import {
  HEALTH_ISSUE_TYPES,
  SEVERITY_NAMES,
  toSeverityLevel,
  toSeverityName,
} from '@/domain/healthIssues';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { HEALTH_STATES, needsCare } from '@/domain/plants';
import { useToday } from '@/hooks/useClock';
import type { Health, HealthIssueType } from '@/types/records';

interface HealthIssueFormProps extends Pick<FormScreenProps, 'title' | 'summary' | 'deletion'> {
  /** Undefined for a new report. */
  issue?: HealthIssue;
  onSave: (input: IssueReportInput, health?: Health) => Promise<unknown>;
}

export function HealthIssueForm({
  issue,
  onSave,
  ...screenProps
}: HealthIssueFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useValidatedForm(
    {
      type: issue?.type ?? 'pest',
      severity: issue ? toSeverityName(issue.severity) : 'moderate',
      name: issue?.name ?? '',
      health: 'unchanged',
      photos: NO_PHOTO_CHANGES,
      date: issue?.date ?? today,
      note: issue?.note ?? '',
    },
    (rules) => ({
      type: rules.anyValue<HealthIssueType>(),
      severity: createFieldRule(toSeverityLevel),
      name: rules.optionalText(),
      health: rules.anyValue<Health | 'unchanged'>(),
      photos: rules.anyValue<PhotoChanges>(),
      date: rules.logDate(),
      note: rules.optionalNote(),
    }),
  );
  const submission = useSubmission(form, {
    save: ({ health, ...input }) => onSave(input, health === 'unchanged' ? undefined : health),
  });
  const { control } = form;
  const [type, name] = useWatch({ control, name: ['type', 'name'] });
  const commonNames = t(`healthIssues.commonNames.${type}`).split(',');

  return (
    <FormScreen {...screenProps} submission={submission}>
      <FormChoiceField
        control={control}
        name="type"
        label={t('common.type')}
        options={HEALTH_ISSUE_TYPES.map((value) => ({
          value,
          label: t(`healthIssues.types.${value}`),
        }))}
      />
      <FormChoiceField
        control={control}
        name="severity"
        label={t('healthIssues.form.severity')}
        options={SEVERITY_NAMES.map((value) => ({
          value,
          label: t(`healthIssues.severities.${value}`),
        }))}
      />
      <FormTextField control={control} name="name" label={t('healthIssues.form.name')} />
      <ChipGroup
        isScrollable
        label={t('healthIssues.form.commonNames')}
        options={commonNames.map((value) => ({ value, label: value }))}
        value={name}
        onChange={(value) => form.setValue('name', value, { shouldDirty: true })}
      />
      {!issue && (
        <FormChoiceField
          control={control}
          name="health"
          variant="chips"
          label={t('healthIssues.form.health')}
          options={[
            { value: 'unchanged', label: t('healthIssues.form.unchanged') },
            ...HEALTH_STATES.filter(needsCare).map((value) => ({
              value,
              label: t(`common.health.${value}`),
            })),
          ]}
        />
      )}
      <FormPhotoField control={control} name="photos" ownerId={issue?.reportId} />
      <Collapsible
        title={t('healthIssues.form.noteAndDate')}
        icon="note-text-outline"
        shouldOpen={issue !== undefined || submission.hasErrorIn('note', 'date')}
      >
        <FormTextField control={control} name="note" label={t('common.note')} multiline />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </Collapsible>
    </FormScreen>
  );
}
