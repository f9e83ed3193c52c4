import { and, eq } from 'drizzle-orm';

import type { StarterCrop } from '@/domain/starterCrops';

import { crops } from '../schema';
import { isNotDeleted } from '../sql';
import type { RecordFields, Transaction } from '../types';

export function saveCrop(
  transaction: Transaction,
  fields: RecordFields<'crop'>,
  cropId?: string,
): Promise<string> {
  return transaction.save('crop', cropId, fields);
}

/** Adds a catalog crop under its translated `name`, unless the farm already has it. */
export async function addStarterCrop(
  transaction: Transaction,
  starter: StarterCrop,
  name: string,
): Promise<string> {
  const { key, ...fields } = starter;
  const [existing] = await transaction.db
    .select()
    .from(crops)
    .where(and(eq(crops.name, name), isNotDeleted(crops)));
  return existing?.id ?? saveCrop(transaction, { ...fields, name, illustration: key });
}

export function deleteCrop(transaction: Transaction, cropId: string): Promise<void> {
  return transaction.delete('crop', [cropId]);
}
