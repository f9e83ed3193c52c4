import {
  createFieldRule,
  FieldError,
  parseNumberField,
  type FieldRule,
  type FieldRuleMap,
  type FieldRules,
  type NumberOptions,
} from '@/components/forms';
import type { Product } from '@/db/schema';
import { MAX_PHI_DAYS, MAX_REI_HOURS, requiresIntervals } from '@/domain/safety';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { ML_PER_LITRE } from '@/domain/units';
import type { Translate } from '@/i18n';

import type { LineOutput, LineValues, TankOutput } from './tankValues';

const MAX_TEMP_C = 70;
const MAX_HUMIDITY_PCT = 100;
const MAX_WIND_MS = 100;

export const WATER_OPTIONS: NumberOptions = { scale: ML_PER_LITRE, max: 1_000_000 };

function buildLineRules(
  t: Translate,
  rules: FieldRules,
  products: Product[],
): FieldRuleMap<LineOutput> {
  const parseDose = (input: string, { unit }: LineValues): number | null =>
    parseNumberField(t, input, { scale: BASE_UNITS_PER_UNIT[unit] });

  function parseActualDose(input: string, line: LineValues): number {
    const dose = parseDose(input, line);
    if (dose === null) throw new FieldError(t('validation.required'));
    return dose;
  }

  function createIntervalRule(max: number): FieldRule<number> {
    return createFieldRule((input: string, { productId, needsTypedIntervals }: LineValues) => {
      const interval = parseNumberField(t, input, { max });
      const product = products.find(({ id }) => id === productId);
      const isOptional = productId === null || (product && !requiresIntervals(product.type));
      if (interval === null && (needsTypedIntervals || !isOptional)) {
        throw new FieldError(t('applications.errors.intervalRequired'));
      }
      return interval ?? 0;
    });
  }

  return {
    applicationId: rules.anyValue(),
    productId: rules.requiredChoice(),
    lotId: rules.anyValue(),
    unit: rules.anyValue(),
    plannedDoseBaseUnits: createFieldRule(parseDose),
    actualDoseBaseUnits: createFieldRule(parseActualDose),
    reiHours: createIntervalRule(MAX_REI_HOURS),
    phiDays: createIntervalRule(MAX_PHI_DAYS),
    prefilledIntervals: rules.anyValue(),
    needsTypedIntervals: rules.anyValue(),
  };
}

export function buildTankRules(
  t: Translate,
  rules: FieldRules,
  products: Product[],
): FieldRuleMap<TankOutput> {
  return {
    target: rules.requiredChoice(),
    method: rules.anyValue(),
    date: rules.logDate(),
    time: rules.anyValue(),
    lines: rules.listOf(buildLineRules(t, rules, products)),
    operator: rules.optionalText(),
    reason: rules.optionalNote(),
    waterMl: rules.optionalNumber(WATER_OPTIONS),
    tempC: rules.optionalNumber({ isDecimal: true, max: MAX_TEMP_C }),
    humidityPct: rules.optionalNumber({ isDecimal: true, max: MAX_HUMIDITY_PCT }),
    windMs: rules.optionalNumber({ isDecimal: true, max: MAX_WIND_MS }),
    photos: rules.anyValue(),
  };
}
