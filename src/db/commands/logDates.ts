import { RuleError } from '@/domain/ruleError';
import type { CalendarDate } from '@/types/records';

import type { Transaction } from '../types';

/** A log records what happened, so its `date` is today or earlier. */
export function assertNotInFuture(transaction: Transaction, date: CalendarDate): void {
  if (date > transaction.today) throw new RuleError('common.errors.futureDate');
}
