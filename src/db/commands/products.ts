import { and, eq } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';
import { isConvertible } from '@/domain/stock';

import { countRows, getRecord } from '../queries/records';
import { applications, stockLots } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db, RecordFields, Transaction } from '../types';

async function hasQuantities(db: Db, productId: string): Promise<boolean> {
  const countRecords = (table: typeof stockLots | typeof applications): Promise<number> =>
    countRows(db, table, and(eq(table.productId, productId), isNotDeleted(table)));
  return (await countRecords(stockLots)) > 0 || (await countRecords(applications)) > 0;
}

export async function saveProduct(
  transaction: Transaction,
  fields: RecordFields<'product'>,
  productId?: string,
): Promise<string> {
  if (productId) {
    const { unit } = await getRecord(transaction.db, 'product', productId);
    if (!isConvertible(unit, fields.unit) && (await hasQuantities(transaction.db, productId))) {
      throw new RuleError('inventory.errors.unitMismatch', { unit });
    }
  }
  return transaction.save('product', productId, fields);
}

export function deleteProduct(transaction: Transaction, productId: string): Promise<void> {
  return transaction.delete('product', [productId]);
}
