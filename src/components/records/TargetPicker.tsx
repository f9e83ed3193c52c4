import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { matchesSearch } from '@/domain/search';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecord';
import { formatTunnelName } from '@/i18n/formatters';
import type { BatchStatus, Target, TargetType } from '@/types/records';

import { ButtonField, PickerSheet, type FieldProps, type PickerOption } from '../common';
import { useBoundField, type Binding, type BoundField } from '../forms';
import { useBatchOptions } from './BatchPicker';
import { usePlantOptions } from './PlantPickerSheet';
import { useTunnelOptions } from './TunnelPicker';

interface TargetPickerProps extends FieldProps {
  batchStatuses?: BatchStatus[];
  onPicked?: (target: Target) => void;
}

export function useTargetName(target: Target | null | undefined): string | undefined {
  const record = useRecord(target?.targetType ?? 'tunnel', target?.targetId);
  if (!record) return undefined;
  if (!('name' in record)) return record.code;
  return 'code' in record ? formatTunnelName(record) : record.name;
}

/** Picks a tunnel, a batch or a plant from one searchable list. The value is `Target | null`. */
export function FormTargetPicker<Values extends FieldValues, Output>({
  control,
  name,
  batchStatuses,
  onPicked,
  ...props
}: Binding<Values, Output> & TargetPickerProps): ReactNode {
  const field: BoundField<Target | null> = useBoundField({ control, name });
  const sheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const isMatch = (option: PickerOption): boolean => matchesSearch(option.label, searchText);
  const groups: { targetType: TargetType; options: PickerOption[] }[] = [
    { targetType: 'tunnel', options: useTunnelOptions().filter(isMatch) },
    { targetType: 'batch', options: useBatchOptions(batchStatuses).filter(isMatch) },
    { targetType: 'plant', options: usePlantOptions(searchText) },
  ];

  function selectTarget(targetId: string): void {
    const group = groups.find(({ options }) => options.some((option) => option.value === targetId));
    if (!group) return;
    const target = { targetType: group.targetType, targetId };
    field.onChange(target);
    onPicked?.(target);
  }

  return (
    <View>
      <ButtonField
        {...props}
        error={field.error}
        valueText={useTargetName(field.value)}
        onPress={sheet.onOpen}
      />
      <PickerSheet
        {...sheet}
        title={props.label}
        options={groups.flatMap((group) => group.options)}
        value={field.value?.targetId}
        onChange={selectTarget}
        onSearch={setSearchText}
      />
    </View>
  );
}
