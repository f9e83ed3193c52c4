import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, Field } from '@/components/common';
import type { Row } from '@/db/schema';
import { formatRowCode } from '@/domain/codes';
import { createRange, toggleItem } from '@/domain/collections';
import { countPrintParts, MAX_LABELS_PER_PRINT } from '@/domain/labels';

interface RowsFieldProps {
  rows: readonly Row[];
  /** Empty selects every row. */
  rowIds: readonly string[];
  onChange: (rowIds: string[]) => void;
}

export function RowsField({ rows, rowIds, onChange }: RowsFieldProps): ReactNode {
  const { t } = useTranslation();
  if (rows.length < 2) return null;
  const toggleRow = (rowId: string): void => onChange(toggleItem(rowIds, rowId));
  return (
    <Field label={t('labels.rowsToPrint')}>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label={t('common.all')}
          isSelected={rowIds.length === 0}
          onPress={() => onChange([])}
        />
        {rows.map((row) => (
          <Chip
            key={row.id}
            role="checkbox"
            label={formatRowCode(row.index)}
            isSelected={rowIds.includes(row.id)}
            onPress={() => toggleRow(row.id)}
          />
        ))}
      </View>
    </Field>
  );
}

interface PartFieldProps {
  labelCount: number;
  partIndex: number;
  onChange: (partIndex: number) => void;
}

/** Shown only when `labelCount` is more than one print holds. */
export function PartField({ labelCount, partIndex, onChange }: PartFieldProps): ReactNode {
  const { t } = useTranslation();
  const partCount = countPrintParts(labelCount);
  if (partCount < 2) return null;
  return (
    <Field
      label={t('labels.partToPrint')}
      hint={t('labels.limit', { limit: MAX_LABELS_PER_PRINT, labelCount, partCount })}
    >
      <ChipGroup
        label={t('labels.partToPrint')}
        options={createRange(0, partCount).map((index) => ({
          value: String(index),
          label: t('labels.part', { number: index + 1 }),
        }))}
        value={String(partIndex)}
        onChange={(value) => onChange(Number(value))}
      />
    </Field>
  );
}
