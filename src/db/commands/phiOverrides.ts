import { RuleError } from '@/domain/ruleError';

import { findPhiViolation } from '../queries/safetyViolations';
import type { SafetyWindow } from '../queries/safetyWindows';
import type { Transaction } from '../types';

export class PhiViolationError extends RuleError {
  constructor(readonly windows: SafetyWindow[]) {
    super('safety.errors.needsOverride');
  }
}

/**
 * Checks a picking whose rows are already written. Inside a PHI that no override covers, it stores
 * `overrideReason`, or throws `PhiViolationError` when that is blank.
 */
export async function enforcePhi(
  transaction: Transaction,
  pickingId: string,
  overrideReason?: string | null,
): Promise<void> {
  const violation = await findPhiViolation(transaction.db, pickingId);
  if (!violation?.needsReason) return;
  const reason = overrideReason?.trim();
  if (!reason) throw new PhiViolationError(violation.windows);
  const applicationIds = violation.windows.map((window) => window.applicationId);
  await transaction.create('phiOverride', { pickingId, reason, applicationIds });
}
