import type { NumberOptions } from '@/components/forms';
import { ML_PER_LITRE } from '@/domain/units';

export const VOLUME_OPTIONS: NumberOptions = { scale: ML_PER_LITRE, max: 1_000_000 };
export const MINUTES_OPTIONS: NumberOptions = { max: 24 * 60 };
export const EC_OPTIONS: NumberOptions = { isDecimal: true, max: 20 };
export const PH_OPTIONS: NumberOptions = { isDecimal: true, max: 14 };

export const EC_UNIT = 'mS/cm';
