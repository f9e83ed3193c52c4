import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Sets fields side by side, and stacks them when the screen is too narrow. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[45%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}

export function InputPill({
  hasError,
  isFocused,
  children,
}: PropsWithChildren<{ hasError?: boolean; isFocused?: boolean }>): ReactNode {
  const restingBorder = isFocused ? 'border-primary' : 'border-input';
  return (
    <View
      className={`min-h-[50px] flex-row items-center rounded-[25px] border bg-input ${hasError ? 'border-error' : restingBorder}`}
    >
      {children}
    </View>
  );
}

export interface ButtonFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
}

/** A field that opens a picker. */
export function ButtonField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...field
}: ButtonFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('common.choose');
  const isClearable = onClear !== undefined && valueText !== undefined;
  return (
    <Field {...field}>
      <InputPill hasError={Boolean(field.error)}>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${text}`}
          onPress={() => onPress()}
          className="min-h-12 shrink grow flex-row items-center justify-between gap-2 px-4 py-1 active:opacity-60"
        >
          <Text color={valueText === undefined ? 'muted' : 'text'} className="shrink">
            {text}
          </Text>
          {!isClearable && <Icon name={icon} size={20} color="muted" />}
        </Pressable>
        {isClearable && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clearField', { label: field.label })}
            onPress={onClear}
          />
        )}
      </InputPill>
    </Field>
  );
}
