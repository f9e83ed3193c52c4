import { FieldError, parseNumberField, type NumberOptions } from '@/components/forms';
import { ML_PER_LITRE, MM_PER_LENGTH_UNIT, type LengthUnits } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import type { Translate } from '@/i18n';

/** The rule options of a measurement, with the unit in which it is typed. */
export interface MeasurementInput extends NumberOptions {
  unit: string;
  scale: number;
}

const MAX_TYPED_LENGTH = 10_000;

export const VOLUME_INPUT: MeasurementInput = {
  unit: 'L',
  scale: ML_PER_LITRE,
  isPositive: true,
  max: 1000,
};

/** Follows the phone's units setting. */
export function useLengthInput(size: keyof LengthUnits): MeasurementInput {
  const unit = useFormatters().lengthUnits[size];
  return { unit, scale: MM_PER_LENGTH_UNIT[unit], isPositive: true, max: MAX_TYPED_LENGTH };
}

/** Returns the stored value of a field that is being typed, or null while it is not valid. */
export function readTypedNumber(
  t: Translate,
  input: string,
  options?: NumberOptions,
): number | null {
  try {
    return parseNumberField(t, input, options);
  } catch (error) {
    if (error instanceof FieldError) return null;
    throw error;
  }
}
