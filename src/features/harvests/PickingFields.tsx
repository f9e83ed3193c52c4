import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import { FormDateField, useBoundField, type BoundField } from '@/components/forms';
import { FormBatchPicker, RecordPicker, useTunnelOptions } from '@/components/records';
import { getHarvestDefaults, listBatchTunnelIds } from '@/db/queries/harvestDefaults';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabase } from '@/hooks/useFarm';
import { useRecord } from '@/hooks/useRecord';
import { useIsWorkerMode } from '@/hooks/useStore';
import { formatTunnelName } from '@/i18n/formatters';

import { FormBuyerPicker } from './BuyerPicker';
import { toNewValues, type HarvestForm } from './harvestFormValues';

/** The fields that all grade lines share. The tunnel is a choice only when the batch has another. */
export function PickingFields({ form, isNew }: { form: HarvestForm; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const isWorkerMode = useIsWorkerMode();
  const { control } = form;
  const batchId = useWatch({ control, name: 'batchId' });
  const tunnelField: BoundField<string | null> = useBoundField({ control, name: 'tunnelId' });
  const tunnel = useRecord('tunnel', tunnelField.value);
  const tunnelName = tunnel && formatTunnelName(tunnel);
  const { data: tunnelIds = [] } = useDatabaseQuery(listBatchTunnelIds, batchId ?? '');
  const tunnelOptions = useTunnelOptions().filter(({ value }) => tunnelIds.includes(value));
  const hasTunnelChoice = tunnelIds.some((id) => id !== tunnelField.value);

  /** Keeps a buyer or price that is stored, or that the user has changed. */
  async function prefillFromBatch(pickedId: string | null): Promise<void> {
    if (pickedId === null || pickedId === batchId) return;
    const defaults = await database.read((db) =>
      getHarvestDefaults(db, { batchId: pickedId, tunnelId: tunnelField.value ?? undefined }),
    );
    const { tunnelId, buyerId, lines } = toNewValues(
      defaults,
      form.getValues('date'),
      isWorkerMode,
    );
    form.setValue('tunnelId', tunnelId);
    if (!isNew) return;
    if (!form.getFieldState('buyerId').isDirty)
      form.resetField('buyerId', { defaultValue: buyerId });
    lines.forEach(({ price }, index) => {
      const name = `lines.${index}.price` as const;
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: price });
    });
  }

  return (
    <>
      <FieldRow>
        <FormBatchPicker
          control={control}
          name="batchId"
          hint={hasTunnelChoice ? undefined : tunnelName}
          onPicked={prefillFromBatch}
        />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      {hasTunnelChoice && (
        <RecordPicker
          {...tunnelField}
          label={t('common.tunnel')}
          options={tunnelOptions}
          fallbackLabel={tunnelName}
        />
      )}
      <FormBuyerPicker control={control} name="buyerId" isOptional />
    </>
  );
}
