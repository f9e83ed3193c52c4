import type { NumberOptions } from '@/components/forms';
import { ML_PER_LITRE, MM_PER_LENGTH_UNIT, type LengthUnits } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';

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
