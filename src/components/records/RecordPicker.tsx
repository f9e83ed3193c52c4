import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';

import {
  ButtonField,
  PickerSheet,
  type Action,
  type FieldProps,
  type PickerOption,
} from '../common';
import { useCreatedOption } from './useCreatedOption';

export interface RecordPickerProps extends FieldProps {
  options: readonly PickerOption[];
  value: string | null;
  onChange: (id: string | null) => void;
  /** Names a selected record that is not among `options`, such as a deleted one. */
  fallbackLabel?: string;
  isOptional?: boolean;
  /** Opens the record's form. The record that it creates is selected on return. */
  createAction?: Action | false;
}

/** The props of a picker for one record type. */
export type TypedPickerProps = Partial<FieldProps> &
  Pick<RecordPickerProps, 'isOptional'> & {
    /** Called after the form's value has changed, to prefill other fields. */
    onPicked?: (id: string | null) => void;
  };

export function RecordPicker({
  options,
  value,
  onChange,
  onPicked,
  fallbackLabel,
  isOptional,
  createAction,
  ...field
}: RecordPickerProps & TypedPickerProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectRecord(id: string | null): void {
    onChange(id);
    onPicked?.(id);
  }

  const watchForCreatedOption = useCreatedOption(options, selectRecord);
  function startCreation(): void {
    watchForCreatedOption();
    if (createAction) createAction.onPress();
  }

  const selectedLabel = options.find((option) => option.value === value)?.label ?? fallbackLabel;
  return (
    <View>
      <ButtonField
        {...field}
        valueText={value === null ? undefined : selectedLabel}
        placeholder={isOptional ? t('common.none') : undefined}
        onPress={sheet.onOpen}
        onClear={isOptional ? () => selectRecord(null) : undefined}
      />
      <PickerSheet
        {...sheet}
        title={field.label}
        options={options}
        value={value}
        onChange={selectRecord}
        createAction={
          createAction ? { label: createAction.label, onPress: startCreation } : undefined
        }
      />
    </View>
  );
}
