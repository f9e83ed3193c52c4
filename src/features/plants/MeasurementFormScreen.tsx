import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import {
  FormDateField,
  FormNumberField,
  FormScreen,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteMeasurement, saveMeasurement } from '@/db/commands/measurements';
import { listMeasurements } from '@/db/queries/plantDetail';
import type { Measurement } from '@/db/schema';
import {
  listGrowthTrends,
  MAX_HEIGHT_MM,
  MAX_LEAF_OR_FRUIT_COUNT,
  type GrowthMetric,
} from '@/domain/measurements';
import { toInputText } from '@/domain/numbers';
import { MM_PER_LENGTH_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { FormPlantPicker } from './FormPlantPicker';
import { useGrowthFormatters } from './useGrowthFormatters';

interface MeasurementFormProps {
  plantId: string | undefined;
  measurement: Measurement | null;
}

/** Returns the latest value of each metric of the plant, as a hint for its field. */
function useLatestValueHints(plantId: string | null): Partial<Record<GrowthMetric, string>> {
  const { formatRelativeDate } = useFormatters();
  const { formatValue } = useGrowthFormatters();
  const { data: measurements = [] } = useDatabaseQuery(listMeasurements, plantId);
  return Object.fromEntries(
    listGrowthTrends(measurements).map(({ metric, latest }) => [
      metric,
      `${formatRelativeDate(latest.date)}: ${formatValue(metric, latest.value)}`,
    ]),
  );
}

function MeasurementForm({ plantId, measurement }: MeasurementFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const heightUnit = useFormatters().lengthUnits.short;
  const scale = MM_PER_LENGTH_UNIT[heightUnit];
  const form = useValidatedForm(
    {
      plantId: measurement?.plantId ?? plantId ?? null,
      heightMm: toInputText(measurement?.heightMm, scale),
      leafCount: toInputText(measurement?.leafCount),
      fruitCount: toInputText(measurement?.fruitCount),
      date: measurement?.date ?? today,
    },
    (rules) => ({
      plantId: rules.requiredChoice<string>(),
      heightMm: rules.optionalNumber({ scale, max: Math.floor(MAX_HEIGHT_MM / scale) }),
      leafCount: rules.optionalNumber({ max: MAX_LEAF_OR_FRUIT_COUNT }),
      fruitCount: rules.optionalNumber({ max: MAX_LEAF_OR_FRUIT_COUNT }),
      date: rules.logDate(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) => saveMeasurement(transaction, fields, measurement?.id)),
  });
  const { control } = form;
  const selectedPlantId = useWatch({ control, name: 'plantId' });
  const hints = useLatestValueHints(measurement ? null : selectedPlantId);

  return (
    <FormScreen
      title={t(measurement ? 'plants.measurement.edit' : 'plants.measurement.add')}
      submission={submission}
      deletion={
        measurement && {
          name: t('plants.measurement.name'),
          command: (transaction) => deleteMeasurement(transaction, measurement.id),
        }
      }
    >
      <FormPlantPicker control={control} name="plantId" />
      <FormNumberField
        control={control}
        name="heightMm"
        label={t('plants.metrics.heightMm')}
        suffix={heightUnit}
        hint={hints.heightMm}
      />
      <FieldRow>
        {(['leafCount', 'fruitCount'] as const).map((name) => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            inputMode="numeric"
            label={t(`plants.metrics.${name}`)}
            hint={hints[name]}
          />
        ))}
      </FieldRow>
      <FormDateField control={control} name="date" label={t('common.date')} />
    </FormScreen>
  );
}

export function MeasurementFormScreen({ route }: ScreenProps<'MeasurementForm'>): ReactNode {
  return (
    <RecordLoader type="measurement" id={route.params?.measurementId}>
      {(measurement) => (
        <MeasurementForm plantId={route.params?.plantId} measurement={measurement} />
      )}
    </RecordLoader>
  );
}
