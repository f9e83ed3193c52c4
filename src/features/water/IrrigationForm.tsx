import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import {
  FormDateField,
  FormNumberField,
  FormScreen,
  readTypedNumber,
  useFormDatabase,
  useSubmission,
} from '@/components/forms';
import { FormTunnelPicker } from '@/components/records';
import {
  createIrrigationLog,
  deleteIrrigationLog,
  updateIrrigationLog,
} from '@/db/commands/irrigation';
import type { TunnelWatering } from '@/db/queries/irrigation';
import { listLogIngredients } from '@/db/queries/recipes';
import type { IrrigationLog } from '@/db/schema';
import { calculateIngredientDoses } from '@/domain/water';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { DoseList } from './DoseList';
import { VOLUME_OPTIONS } from './fieldOptions';
import { ReadingFields } from './ReadingFields';
import { FormRecipePicker } from './RecipePicker';
import { ShortageSheet, useShortageState } from './ShortageSheet';
import { TunnelBadges } from './TunnelBadges';
import {
  prefillLastValues,
  useIrrigationForm,
  type IrrigationFormState,
} from './useIrrigationForm';

interface DosePreviewProps {
  control: IrrigationFormState['control'];
  log: IrrigationLog | null;
}

function DosePreview({ control, log }: DosePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [volumeText, recipeId, date] = useWatch({
    control,
    name: ['volumeMl', 'recipeId', 'date'],
  });
  const { data: items = [] } = useDatabaseQuery(listLogIngredients, recipeId, log);
  const volumeMl = readTypedNumber(t, volumeText, VOLUME_OPTIONS);
  if (!recipeId || !volumeMl) return null;
  const doses = calculateIngredientDoses(items, volumeMl);
  return <DoseList title={t('water.stockUsed')} doses={doses} date={date} />;
}

interface IrrigationFormProps {
  log: IrrigationLog | null;
  tunnels: TunnelWatering[];
  initialTunnelId: string | undefined;
}

export function IrrigationForm({ log, tunnels, initialTunnelId }: IrrigationFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const shortageState = useShortageState();
  const findTunnel = (tunnelId?: string | null): TunnelWatering | undefined =>
    tunnels.find(({ id }) => id === tunnelId);
  const form = useIrrigationForm(
    log,
    tunnels.length === 1 ? tunnels[0] : findTunnel(initialTunnelId),
  );
  const { control } = form;
  const tunnel = findTunnel(useWatch({ control, name: 'tunnelId' }));
  const submission = useSubmission(form, {
    save: (input) =>
      database.write(async (transaction) => {
        if (log)
          await updateIrrigationLog(transaction, log.id, input, t('water.reasons.corrected'));
        else await createIrrigationLog(transaction, input);
      }),
    errorFields: {
      'water.errors.ingredientMissing': 'recipeId',
      'water.errors.ingredientNeedsIntervals': 'recipeId',
    },
    onError: shortageState.handleError,
  });

  function saveWaterOnly(): void {
    form.setValue('recipeId', null, { shouldDirty: true });
    void submission.submit();
  }

  return (
    <FormScreen
      title={t(log ? 'water.edit' : 'water.log')}
      submission={submission}
      deletion={
        log && {
          name: t('water.thisLog'),
          consequence: log.recipeId ? t('water.deleteConsequence') : undefined,
          command: (transaction) =>
            deleteIrrigationLog(transaction, log.id, t('water.reasons.deleted')),
        }
      }
    >
      <FormTunnelPicker
        control={control}
        name="tunnelId"
        onPicked={(tunnelId) => !log && prefillLastValues(form, findTunnel(tunnelId))}
      />
      {!log && tunnel && <TunnelBadges tunnel={tunnel} />}
      <FieldRow>
        <FormNumberField control={control} name="volumeMl" label={t('water.volume')} suffix="L" />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <FormRecipePicker control={control} name="recipeId" />
      <DosePreview control={control} log={log} />
      <ReadingFields control={control} submission={submission} />
      <ShortageSheet state={shortageState} onSaveWaterOnly={saveWaterOnly} />
    </FormScreen>
  );
}
