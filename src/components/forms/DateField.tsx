import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { combineDateAndTime, toCalendarDate, toTimeOfDay } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

import { ButtonField, type FieldProps } from '../common';

export interface DateFieldProps extends FieldProps {
  /** The value is a `CalendarDate` in `date` mode, and a `TimeOfDay` in `time` mode. */
  mode?: 'date' | 'time';
  value: string | null;
  onChange: (value: string | null) => void;
  /** Plans and tasks may be in the future; logs may not. */
  allowsFuture?: boolean;
  isOptional?: boolean;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  allowsFuture,
  isOptional,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatRelativeDate, formatTime } = useFormatters();
  const today = useToday();
  const picker = useDisclosure();

  const isDate = mode === 'date';
  const formatValue = isDate ? formatRelativeDate : formatTime;
  const toValue = isDate ? toCalendarDate : toTimeOfDay;
  const initialInstant = isDate
    ? combineDateAndTime(value ?? today, '12:00')
    : combineDateAndTime(today, value ?? '07:00');

  return (
    <View>
      <ButtonField
        {...field}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={value === null ? undefined : formatValue(value)}
        placeholder={isOptional ? t('common.notSet') : undefined}
        onPress={picker.onOpen}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          value={new Date(initialInstant)}
          maximumDate={
            isDate && !allowsFuture ? new Date(combineDateAndTime(today, '23:59')) : undefined
          }
          confirmLabel={t('common.ok')}
          cancelLabel={t('common.cancel')}
          onCancel={picker.onClose}
          onConfirm={(picked) => {
            picker.onClose();
            onChange(toValue(picked.getTime()));
          }}
        />
      )}
    </View>
  );
}
