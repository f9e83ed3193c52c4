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
import { createRows } from '@/db/commands/rows';
import { getNewRowContext, type NewRowContext } from '@/db/queries/rows';
import { toInputText } from '@/domain/numbers';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabase } from '@/hooks/useFarm';

import { CapacityNotice } from './CapacityNotice';
import { useLengthInput, VOLUME_INPUT } from './numberInputs';

function AddRowsForm({ tunnel, lastRow }: NewRowContext): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const spacing = useLengthInput('short');
  const form = useValidatedForm(
    {
      rowCount: '1',
      bagsPerRow: toInputText(lastRow?.bagCount),
      bagSpacingMm: toInputText(lastRow?.bagSpacingMm, spacing.scale),
      volumeMl: toInputText(lastRow?.volumeMl, VOLUME_INPUT.scale),
    },
    (rules) => ({
      rowCount: rules.requiredNumber({ isPositive: true }),
      bagsPerRow: rules.requiredNumber(),
      bagSpacingMm: rules.optionalNumber(spacing),
      volumeMl: rules.optionalNumber(VOLUME_INPUT),
    }),
  );
  const submission = useSubmission(form, {
    save: (input) =>
      database.write((transaction) => createRows(transaction, { ...input, tunnelId: tunnel.id })),
    message: (rowIds) => t('farm.rows.added', { count: rowIds.length }),
  });
  const { control } = form;
  const [rowCountText, bagsPerRowText, spacingText] = useWatch({
    control,
    name: ['rowCount', 'bagsPerRow', 'bagSpacingMm'],
  });
  const bagsPerRow = readTypedNumber(t, bagsPerRowText) ?? 0;
  const bagCount = bagsPerRow * (readTypedNumber(t, rowCountText) ?? 0);

  return (
    <FormScreen
      title={t('farm.rows.add')}
      submission={submission}
      summary={
        bagCount > 0 ? t('farm.rows.summary', { count: bagCount, code: tunnel.code }) : undefined
      }
    >
      <FormNumberField
        control={control}
        name="rowCount"
        inputMode="numeric"
        label={t('farm.rows.count')}
      />
      <FormNumberField
        control={control}
        name="bagsPerRow"
        inputMode="numeric"
        label={t('farm.rows.bagsPerRow')}
        hint={t('farm.rows.bagsPerRowHint')}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="bagSpacingMm"
          label={t('farm.rows.spacing')}
          suffix={spacing.unit}
        />
        <FormNumberField
          control={control}
          name="volumeMl"
          label={t('farm.bags.volume')}
          suffix={VOLUME_INPUT.unit}
        />
      </FieldRow>
      <CapacityNotice
        lengthMm={tunnel.lengthMm}
        spacingMm={readTypedNumber(t, spacingText, spacing)}
        bagCount={bagsPerRow}
      />
    </FormScreen>
  );
}

export function AddRowsScreen({ route }: ScreenProps<'AddRows'>): ReactNode {
  const { t } = useTranslation();
  const contextQuery = useDatabaseQuery(getNewRowContext, route.params.tunnelId);
  return (
    <QueryScreen title={t('farm.rows.add')} query={contextQuery}>
      {(context) => <AddRowsForm {...context} />}
    </QueryScreen>
  );
}
