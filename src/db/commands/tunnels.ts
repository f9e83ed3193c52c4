import { and, eq, exists, isNotNull, ne, or } from 'drizzle-orm';

import {
  deriveTunnelCode,
  findChangedCode,
  formatBagCode,
  formatPlantCode,
  isValidTunnelCode,
  MAX_TUNNEL_CODE_LENGTH,
  normalizeCode,
} from '@/domain/codes';
import type { PhotoChanges } from '@/domain/photos';
import { RuleError } from '@/domain/ruleError';

import { getRecord } from '../queries/records';
import { bags, plants, rows, tunnels } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db, RecordFields, Transaction } from '../types';
import { deleteEmptyBags } from './bags';
import { savePhotoChanges } from './photos';

export interface TunnelInput extends Omit<RecordFields<'tunnel'>, 'code'> {
  /** Derived from `name` when empty. */
  code?: string | null;
}

/** A deleted tunnel that held plants keeps its code, because their codes contain it. */
async function resolveTunnelCode(db: Db, input: TunnelInput, tunnelId = ''): Promise<string> {
  const heldPlants = exists(db.select().from(plants).where(eq(plants.tunnelId, tunnels.id)));
  const others = await db
    .select()
    .from(tunnels)
    .where(and(ne(tunnels.id, tunnelId), or(isNotDeleted(tunnels), heldPlants)));

  const code = input.code
    ? normalizeCode(input.code)
    : deriveTunnelCode(input.name, new Set(others.map((other) => other.code)));
  if (!isValidTunnelCode(code))
    throw new RuleError('farm.errors.invalidCode', { limit: MAX_TUNNEL_CODE_LENGTH });
  const duplicate = others.find((other) => normalizeCode(other.code) === code);
  if (duplicate) {
    throw new RuleError(
      duplicate.deleted ? 'farm.errors.reservedCode' : 'farm.errors.duplicateCode',
      { code },
    );
  }
  return code;
}

async function recodeBagsAndPlants(
  transaction: Transaction,
  tunnelId: string,
  tunnelCode: string,
): Promise<void> {
  const bagLocations = await transaction.db
    .select({ id: bags.id, rowIndex: rows.index, position: bags.position })
    .from(bags)
    .innerJoin(rows, eq(rows.id, bags.rowId))
    .where(eq(bags.tunnelId, tunnelId));
  await transaction.updateMany(
    'bag',
    bagLocations.map(({ id, rowIndex, position }) => ({
      id,
      code: formatBagCode(tunnelCode, rowIndex, position),
    })),
  );

  const plantLocations = await transaction.db
    .select({ id: plants.id, seq: plants.seq, bagCode: bags.code })
    .from(plants)
    .innerJoin(bags, eq(bags.id, plants.bagId))
    .where(and(eq(plants.tunnelId, tunnelId), isNotNull(plants.bagId)));
  await transaction.updateMany(
    'plant',
    plantLocations.map(({ id, bagCode, seq }) => ({ id, code: formatPlantCode(bagCode, seq) })),
  );
}

export async function createTunnel(transaction: Transaction, input: TunnelInput): Promise<string> {
  return transaction.create('tunnel', {
    ...input,
    code: await resolveTunnelCode(transaction.db, input),
  });
}

/** An empty `input.code` keeps the code. A new code also recodes the tunnel's bags and plants. */
export async function updateTunnel(
  transaction: Transaction,
  tunnelId: string,
  input: TunnelInput,
): Promise<void> {
  const tunnel = await getRecord(transaction.db, 'tunnel', tunnelId);
  const keepsCode = findChangedCode(tunnel.code, input.code) === null;
  const code = keepsCode ? tunnel.code : await resolveTunnelCode(transaction.db, input, tunnelId);
  await transaction.update('tunnel', tunnelId, { ...input, code });
  if (!keepsCode) await recodeBagsAndPlants(transaction, tunnelId, code);
}

/** Updates `tunnelId`, or creates a tunnel without it, together with its photos. */
export async function saveTunnel(
  transaction: Transaction,
  { photos, ...input }: TunnelInput & { photos: PhotoChanges },
  tunnelId?: string,
): Promise<string> {
  if (tunnelId !== undefined) await updateTunnel(transaction, tunnelId, input);
  const ownerId = tunnelId ?? (await createTunnel(transaction, input));
  await savePhotoChanges(transaction, { ownerType: 'tunnel', ownerId }, photos);
  return ownerId;
}

export async function deleteTunnel(transaction: Transaction, tunnelId: string): Promise<void> {
  const tunnel = await getRecord(transaction.db, 'tunnel', tunnelId);
  await deleteEmptyBags(transaction, eq(bags.tunnelId, tunnelId), tunnel.code);
  const tunnelRows = await transaction.db
    .select({ id: rows.id })
    .from(rows)
    .where(and(eq(rows.tunnelId, tunnelId), isNotDeleted(rows)));
  await transaction.delete(
    'row',
    tunnelRows.map((row) => row.id),
  );
  await transaction.delete('tunnel', [tunnelId]);
}
