import { and, eq } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';

import { phiOverrides } from '../schema';
import { isNotDeleted } from '../sql';
import type { Transaction } from '../types';

export interface ReasonCorrection {
  pickingId: string;
  previousReason: string;
  reason: string;
}

/** Rewords the picking's overrides that have `previousReason`. They cover what they did before. */
export async function correctOverrideReason(
  transaction: Transaction,
  { pickingId, previousReason, reason }: ReasonCorrection,
): Promise<void> {
  if (reason.trim() === '') throw new RuleError('safety.errors.needsOverride');
  const overrides = await transaction.db
    .select({ id: phiOverrides.id })
    .from(phiOverrides)
    .where(
      and(
        eq(phiOverrides.pickingId, pickingId),
        eq(phiOverrides.reason, previousReason),
        isNotDeleted(phiOverrides),
      ),
    );
  if (overrides.length === 0) throw new RuleError('common.errors.recordMissing');
  await transaction.updateMany(
    'phiOverride',
    overrides.map(({ id }) => ({ id, reason })),
  );
}
