import {
  createFieldRule,
  FieldError,
  parseNumberField,
  readTypedNumber,
  type FieldRuleMap,
  type FieldRules,
} from '@/components/forms';
import type { WorkerPaymentInput } from '@/db/commands/workers';
import type { WorkerPaymentContext } from '@/db/queries/workers';
import type { CostLinks } from '@/domain/allocation';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import { calculateEarnedCents, calculateWageRate, HALF_DAYS_PER_DAY } from '@/domain/wages';
import type { Translate } from '@/i18n';
import type { CalendarDate, WorkerPaymentType } from '@/types/records';

const MAX_DAY_COUNT = 366;

export interface PaymentValues extends CostLinks {
  type: WorkerPaymentType;
  date: CalendarDate;
  /** Typed in days. */
  halfDayCount: string;
  dailyRateCents: string;
  amountCents: string;
  note: string;
}

export type PaymentOutput = Required<Omit<WorkerPaymentInput, 'workerId'>>;

/** A saved wage keeps the rate at which it was earned. */
export function getPaymentValues(
  { worker, payment }: WorkerPaymentContext,
  defaults: Pick<PaymentValues, 'type' | 'date'>,
): PaymentValues {
  const { type, date } = payment ?? defaults;
  const savedRateCents = payment && calculateWageRate(payment);
  return {
    type,
    date,
    halfDayCount: payment?.halfDayCount ? String(payment.halfDayCount / HALF_DAYS_PER_DAY) : '',
    dailyRateCents: toInputText(savedRateCents ?? worker?.dailyRateCents, CENTS_PER_UNIT),
    amountCents: toInputText(payment?.amountCents, CENTS_PER_UNIT),
    note: payment?.note ?? '',
    batchId: payment?.batchId ?? null,
    tunnelId: payment?.tunnelId ?? null,
  };
}

function parseHalfDayCount(t: Translate, input: string): number {
  const dayCount = parseNumberField(t, input, { isDecimal: true, max: MAX_DAY_COUNT });
  if (dayCount === null) throw new FieldError(t('validation.required'));
  const halfDayCount = dayCount * HALF_DAYS_PER_DAY;
  if (!Number.isInteger(halfDayCount)) throw new FieldError(t('labor.errors.halfDays'));
  return halfDayCount;
}

export function createPaymentRules(
  t: Translate,
  rules: FieldRules,
  { type }: PaymentValues,
): FieldRuleMap<PaymentOutput> {
  const isWage = type === 'wage';
  const hiddenFieldRule = createFieldRule(() => 0);
  return {
    type: rules.anyValue(),
    date: rules.logDate(),
    halfDayCount: isWage
      ? createFieldRule((input: string) => parseHalfDayCount(t, input))
      : hiddenFieldRule,
    dailyRateCents: isWage ? rules.requiredNumber({ scale: CENTS_PER_UNIT }) : hiddenFieldRule,
    // An advance can cover a whole wage, which is then paid as 0.
    amountCents: rules.requiredNumber({ scale: CENTS_PER_UNIT, isPositive: !isWage }),
    note: rules.optionalNote(),
    batchId: rules.anyValue(),
    tunnelId: rules.anyValue(),
  };
}

/** Returns `null` until the days and the rate can both be read. */
export function parseEarnedCents(
  t: Translate,
  values: Pick<PaymentValues, 'halfDayCount' | 'dailyRateCents'>,
): number | null {
  const halfDayCount = readTypedNumber(t, values.halfDayCount, {
    scale: HALF_DAYS_PER_DAY,
    max: MAX_DAY_COUNT,
  });
  const rateCents = readTypedNumber(t, values.dailyRateCents, { scale: CENTS_PER_UNIT });
  if (halfDayCount === null || rateCents === null) return null;
  return calculateEarnedCents(halfDayCount, rateCents);
}
