import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { ButtonField, Field, InputPill, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Text } from './Text';

const INVISIBLE_OVERLAY: TextStyle = { ...StyleSheet.absoluteFill, width: '100%', opacity: 0 };

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker for a short, fixed list: a dialog on Android, a wheel on iOS. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const wheelSheet = useDisclosure();
  const isWheel = Platform.OS === 'ios';
  const valueText = options.find((option) => option.value === value)?.label;
  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(selected) => onChange(selected)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && INVISIBLE_OVERLAY}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <View>
        <ButtonField {...field} valueText={valueText} onPress={wheelSheet.onOpen} />
        <Sheet {...wheelSheet} title={field.label}>
          {picker}
          <Button label={t('common.done')} onPress={wheelSheet.onClose} />
        </Sheet>
      </View>
    );
  }
  return (
    <Field {...field}>
      <InputPill hasError={Boolean(field.error)}>
        <View
          aria-hidden
          className="shrink grow flex-row items-center justify-between gap-2 px-4 py-1"
        >
          <Text className="shrink">{valueText}</Text>
          <Icon name="chevron-down" size={20} color="muted" />
        </View>
        {picker}
      </InputPill>
    </Field>
  );
}
