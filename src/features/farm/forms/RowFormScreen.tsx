import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import {
  FormNumberField,
  FormScreen,
  readTypedNumber,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteRow, setRowSpacing } from '@/db/commands/rows';
import { getRowDetail, type RowDetail } from '@/db/queries/rows';
import { toInputText } from '@/domain/numbers';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { CapacityNotice } from './CapacityNotice';
import { useLengthInput } from './numberInputs';
import { RowHeading } from './RowHeading';

function RowForm({ row }: { row: RowDetail }): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const spacing = useLengthInput('short');
  const form = useValidatedForm(
    { bagSpacingMm: toInputText(row.bagSpacingMm, spacing.scale) },
    (rules) => ({
      bagSpacingMm: rules.optionalNumber(spacing),
    }),
  );
  const submission = useSubmission(form, {
    save: ({ bagSpacingMm }) =>
      database.write((transaction) => setRowSpacing(transaction, row.id, bagSpacingMm)),
  });
  const { control } = form;
  const spacingMm = readTypedNumber(t, useWatch({ control, name: 'bagSpacingMm' }), spacing);

  return (
    <FormScreen
      title={t('farm.rows.edit')}
      submission={submission}
      deletion={{
        name: t('farm.rows.name', { index: row.index }),
        consequence: t('farm.rows.deleteConsequence'),
        command: (transaction) => deleteRow(transaction, row.id),
      }}
    >
      <RowHeading row={row} />
      <FormNumberField
        control={control}
        name="bagSpacingMm"
        label={t('farm.rows.spacing')}
        suffix={spacing.unit}
      />
      <CapacityNotice
        lengthMm={row.tunnel.lengthMm}
        spacingMm={spacingMm}
        bagCount={row.bagCount}
      />
    </FormScreen>
  );
}

export function RowFormScreen({ route }: ScreenProps<'RowForm'>): ReactNode {
  const { t } = useTranslation();
  const rowQuery = useDatabaseQuery(getRowDetail, route.params.rowId);
  return (
    <QueryScreen title={t('farm.rows.edit')} query={rowQuery}>
      {(row) => <RowForm row={row} />}
    </QueryScreen>
  );
}
