import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/useFormatters';

import {
  ChipGroup,
  Field,
  SegmentedControl,
  SelectField,
  TextField,
  type ChipGroupProps,
  type FieldProps,
  type TextFieldProps,
} from '../common';
import { DateField, type DateFieldProps } from './DateField';

/** Binds a control to the field `name` of a form. */
export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export function useBoundField<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): BoundField<Value> {
  const { field, fieldState } = useController({ control: binding.control, name: binding.name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  function changeText(text: string): void {
    onChange(text);
    props.onChangeText?.(text);
  }
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Holds the typed text; its rule parses it. Pass `inputMode="numeric"` for a whole number. */
export function FormNumberField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & TextFieldProps,
): ReactNode {
  return <FormTextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormMoneyField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & TextFieldProps,
): ReactNode {
  return <FormNumberField suffix={useFormatters().currencySymbol} {...props} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
  const field: BoundField<string | null> = useBoundField({ control, name });
  return <DateField {...props} {...field} />;
}

export interface ChoiceFieldProps extends FieldProps, Pick<ChipGroupProps<string>, 'options'> {
  /** Segments suit 2 to 4 options, chips a few more, and the select a longer fixed list. */
  variant?: 'segments' | 'chips' | 'select';
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  variant = 'segments',
  options,
  ...props
}: Binding<Values, Output> & ChoiceFieldProps): ReactNode {
  const field: BoundField<string> = useBoundField({ control, name });
  if (variant === 'select') return <SelectField {...props} {...field} options={options} />;
  const Group = variant === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <Field {...props} error={field.error}>
      <Group label={props.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
