export const CENTS_PER_UNIT = 100;
export const GRAMS_PER_KG = 1000;
export const ML_PER_LITRE = 1000;

export const MM_PER_LENGTH_UNIT = { m: 1000, cm: 10, ft: 304.8, in: 25.4 };

export type LengthUnit = keyof typeof MM_PER_LENGTH_UNIT;
export type UnitSystem = 'metric' | 'imperial';

/** `long` measures tunnels; `short` measures spacing and plant height. */
export interface LengthUnits {
  long: LengthUnit;
  short: LengthUnit;
}

export const LENGTH_UNITS: Record<UnitSystem, LengthUnits> = {
  metric: { long: 'm', short: 'cm' },
  imperial: { long: 'ft', short: 'in' },
};
