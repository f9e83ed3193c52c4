import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, QueryScreen } from '@/components/common';
import {
  FormNumberField,
  FormScreen,
  readTypedNumber,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { createBags } from '@/db/commands/bags';
import { getRowDetail, type RowDetail } from '@/db/queries/rows';
import { toInputText } from '@/domain/numbers';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabase } from '@/hooks/useFarm';

import { CapacityNotice } from './CapacityNotice';
import { VOLUME_INPUT } from './numberInputs';
import { RowHeading } from './RowHeading';

function AddBagsForm({ row }: { row: RowDetail }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const form = useValidatedForm(
    { bagCount: '', volumeMl: toInputText(row.volumeMl, VOLUME_INPUT.scale) },
    (rules) => ({
      bagCount: rules.requiredNumber({ isPositive: true }),
      volumeMl: rules.optionalNumber(VOLUME_INPUT),
    }),
  );
  const submission = useSubmission(form, {
    save: (input) =>
      database.write((transaction) => createBags(transaction, { ...input, rowId: row.id })),
    message: (bagIds) => t('farm.bags.added', { count: bagIds.length }),
  });
  const { control } = form;
  const addedCount = readTypedNumber(t, useWatch({ control, name: 'bagCount' })) ?? 0;
  const totalCount = row.bagCount + addedCount;

  return (
    <FormScreen
      title={t('farm.bags.add')}
      submission={submission}
      summary={addedCount > 0 ? t('farm.bags.summary', { count: totalCount }) : undefined}
    >
      <RowHeading row={row} />
      <FieldRow>
        <FormNumberField
          control={control}
          name="bagCount"
          inputMode="numeric"
          label={t('farm.bags.count')}
        />
        <FormNumberField
          control={control}
          name="volumeMl"
          label={t('farm.bags.volume')}
          suffix={VOLUME_INPUT.unit}
        />
      </FieldRow>
      <CapacityNotice
        lengthMm={row.tunnel.lengthMm}
        spacingMm={row.bagSpacingMm}
        bagCount={totalCount}
      />
    </FormScreen>
  );
}

export function AddBagsScreen({ route }: ScreenProps<'AddBags'>): ReactNode {
  const { t } = useTranslation();
  const rowQuery = useDatabaseQuery(getRowDetail, route.params.rowId);
  return (
    <QueryScreen title={t('farm.bags.add')} query={rowQuery}>
      {(row) => <AddBagsForm row={row} />}
    </QueryScreen>
  );
}
