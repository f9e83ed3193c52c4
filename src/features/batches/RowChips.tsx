import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Field } from '@/components/common';
import { listRowVacancies } from '@/db/queries/bagSelection';
import { formatRowCode } from '@/domain/codes';
import { toggleItem } from '@/domain/collections';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import type { BagSelectionValues } from './bagSelectionForm';

export function RowChips({ tunnelId }: { tunnelId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: rows = [] } = useDatabaseQuery(listRowVacancies, tunnelId);
  const {
    field: { value: rowIds, onChange },
    fieldState,
  } = useController<BagSelectionValues, 'rowIds'>({ name: 'rowIds' });

  function toggleRow(rowId: string): void {
    onChange(toggleItem(rowIds, rowId));
  }

  return (
    <Field
      label={t('batches.selection.scopes.rows')}
      hint={t('batches.selection.rowsHint')}
      error={fieldState.error?.message}
    >
      <View className="flex-row flex-wrap gap-2">
        {rows.map((row) => (
          <Chip
            key={row.id}
            role="checkbox"
            label={`${formatRowCode(row.index)} (${row.emptyCount})`}
            isSelected={rowIds.includes(row.id)}
            onPress={() => toggleRow(row.id)}
          />
        ))}
      </View>
    </Field>
  );
}
