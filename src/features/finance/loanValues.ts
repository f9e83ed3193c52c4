import Joi from 'joi';

import type { FieldRuleMap, FieldRules } from '@/components/forms';
import type { Loan } from '@/db/schema';
import { BASIS_POINTS_PER_PERCENT, calculateInstalment, type LoanTerms } from '@/domain/loans';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { CalendarDate, InterestMethod } from '@/types/records';

const MAX_RATE_PERCENT = 200;
const MAX_TERM_MONTHS = 480;

export interface LoanValues {
  lender: string;
  principalCents: string;
  rateBasisPoints: string;
  interestMethod: InterestMethod;
  termMonths: string;
  startDate: CalendarDate;
}

export function getLoanValues(loan: Loan | null, today: CalendarDate): LoanValues {
  return {
    lender: loan?.lender ?? '',
    principalCents: toInputText(loan?.principalCents, CENTS_PER_UNIT),
    rateBasisPoints: toInputText(loan?.rateBasisPoints, BASIS_POINTS_PER_PERCENT),
    interestMethod: loan?.interestMethod ?? 'reducing',
    termMonths: toInputText(loan?.termMonths),
    startDate: loan?.startDate ?? today,
  };
}

export function createTermRules(rules: FieldRules): FieldRuleMap<LoanTerms> {
  return {
    principalCents: rules.requiredNumber({ scale: CENTS_PER_UNIT, isPositive: true }),
    rateBasisPoints: rules.requiredNumber({
      scale: BASIS_POINTS_PER_PERCENT,
      max: MAX_RATE_PERCENT,
    }),
    interestMethod: rules.anyValue(),
    termMonths: rules.optionalNumber({ isPositive: true, max: MAX_TERM_MONTHS }),
    startDate: rules.logDate(),
  };
}

/** Returns the monthly instalment of the typed terms, or `null` while they give none. */
export function parseInstalment(rules: FieldRules, values: Partial<LoanValues>): number | null {
  const result = Joi.object<LoanTerms>(createTermRules(rules)).validate(values, {
    stripUnknown: true,
  });
  return result.error ? null : calculateInstalment(result.value);
}
