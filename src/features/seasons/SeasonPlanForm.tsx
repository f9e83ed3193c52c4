import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FieldRow } from '@/components/common';
import {
  FormDateField,
  FormNumberField,
  FormScreen,
  FormTextField,
  readTypedNumber,
  useFormDatabase,
  useSubmission,
} from '@/components/forms';
import { FormCropPicker } from '@/components/records';
import { deleteSeasonPlan, saveSeasonPlan } from '@/db/commands/seasonPlans';
import { getBagCapacity } from '@/db/queries/seasonPlans';
import type { SeasonPlan } from '@/db/schema';
import type { Season } from '@/domain/seasons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { OverCapacityBanner } from './CapacitySummary';
import { formatSeasonName } from './formatSeasonName';
import { CUSTOM_SEASON, useSeasonPlanForm } from './useSeasonPlanForm';

interface SeasonPlanFormProps {
  title: string;
  plan: SeasonPlan | null;
  seasons: Season[];
  defaultSeason: Season;
}

export function SeasonPlanForm({
  title,
  plan,
  seasons,
  defaultSeason,
}: SeasonPlanFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const form = useSeasonPlanForm(plan, defaultSeason);
  const submission = useSubmission(form, {
    async save({ customName, ...fields }) {
      const season = fields.season === CUSTOM_SEASON ? customName : fields.season;
      await database.write((transaction) =>
        saveSeasonPlan(transaction, { ...fields, season }, plan?.id),
      );
      return season;
    },
    errorFields: {
      'seasons.errors.endBeforeStart': 'endDate',
      'seasons.errors.tooLong': 'endDate',
    },
    onSaved: (season) => (plan ? navigation.goBack() : navigation.popTo('Seasons', { season })),
  });
  const { control, setValue } = form;
  const [seasonName, startDate, endDate, targetBags] = useWatch({
    control,
    name: ['season', 'startDate', 'endDate', 'targetBags'],
  });
  const { data: capacity } = useDatabaseQuery(getBagCapacity, { startDate, endDate }, plan?.id);
  const seasonOptions = seasons.map(({ name }) => ({
    value: name,
    label: formatSeasonName(t, name),
  }));

  function selectSeason(name: string): void {
    setValue('season', name, { shouldDirty: true });
    const season = seasons.find((candidate) => candidate.name === name);
    if (!season) return;
    setValue('startDate', season.startDate);
    setValue('endDate', season.endDate);
  }

  return (
    <FormScreen
      title={title}
      submission={submission}
      deletion={
        plan && {
          name: t('seasons.thisPlan'),
          consequence: t('seasons.deleteConsequence'),
          command: (transaction) => deleteSeasonPlan(transaction, plan.id),
          // Closes the plan's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <Field label={t('seasons.season')}>
        <ChipGroup
          label={t('seasons.season')}
          options={[...seasonOptions, { value: CUSTOM_SEASON, label: t('seasons.other') }]}
          value={seasonName}
          onChange={selectSeason}
        />
      </Field>
      {seasonName === CUSTOM_SEASON && (
        <FormTextField control={control} name="customName" label={t('seasons.customName')} />
      )}
      <FormCropPicker control={control} name="cropId" />
      <FieldRow>
        <FormDateField control={control} name="startDate" allowsFuture label={t('seasons.start')} />
        <FormDateField control={control} name="endDate" allowsFuture label={t('seasons.end')} />
      </FieldRow>
      <FormNumberField
        control={control}
        name="targetBags"
        inputMode="numeric"
        label={t('seasons.targetBags')}
        hint={capacity && t('seasons.targetBagsHint', { ...capacity })}
      />
      {capacity && (
        <OverCapacityBanner
          farmBagCount={capacity.farmBagCount}
          peakBags={capacity.peakBags + (readTypedNumber(t, targetBags) ?? 0)}
        />
      )}
    </FormScreen>
  );
}
