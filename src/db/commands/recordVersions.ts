import type { RecordType, VersionSnapshot } from '@/types/records';

import { getVersionPair, isConflict } from '../queries/recordVersions';
import type { StoredRecord } from '../recordTables';
import { photoUploads, recordVersions } from '../schema';
import type { Transaction } from '../types';
import { deleteBag } from './bags';
import { completeBatch, deleteBatch, getEditableBatch } from './batches';
import { restoreTunnelStructure } from './mergeProblems';
import { applyPlantEffects } from './plantEffects';
import { deleteRow } from './rows';
import { deleteTunnel, updateTunnel } from './tunnels';

type RestoreRule<Type extends RecordType> = (
  transaction: Transaction,
  current: StoredRecord<Type>,
  restored: StoredRecord<Type>,
) => Promise<void>;

/** A change that affects other records goes through its own command, which may refuse it. */
const RESTORE_RULES: { [Type in RecordType]?: RestoreRule<Type> } = {
  async tunnel(transaction, current, { id, deleted, name, code }) {
    if (deleted && !current.deleted) await deleteTunnel(transaction, id);
    if (!deleted && current.deleted) await restoreTunnelStructure(transaction, id);
    if (!deleted) await updateTunnel(transaction, id, { name, code });
  },
  async row(transaction, current, { id, deleted }) {
    if (deleted && !current.deleted) await deleteRow(transaction, id);
  },
  async bag(transaction, current, { id, deleted }) {
    if (deleted && !current.deleted) await deleteBag(transaction, id);
  },
  async batch(transaction, current, { id, deleted, status }) {
    if (current.deleted) return;
    if (deleted) await deleteBatch(transaction, id);
    else if (status === 'completed' && current.status === 'active')
      await completeBatch(transaction, id);
  },
  async photo({ db }, current, { id, deleted }) {
    // The server removes the file of a deleted photo.
    if (current.deleted && !deleted)
      await db.insert(photoUploads).values({ photoId: id }).onConflictDoNothing();
  },
  async plant(transaction, _current, { id, deleted, batchId, endedOn }) {
    await getEditableBatch(transaction.db, batchId);
    if (deleted || endedOn)
      await applyPlantEffects(transaction, { enteredStage: [], endedIds: [id] });
  },
};

async function applyVersion<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  current: StoredRecord<Type>,
  { data, deleted }: VersionSnapshot,
): Promise<void> {
  const restored = { ...current, ...data, deleted };
  await RESTORE_RULES[type]?.(transaction, current, restored);
  await transaction.update<RecordType>(type, current.id, { ...data, deleted });
}

export function keepCurrentVersion(transaction: Transaction, versionId: string): Promise<void> {
  return transaction.update('recordVersion', versionId, { reviewed: true });
}

/** Settles every conflict of `recordType`, and returns their count. */
export async function keepCurrentVersions(
  transaction: Transaction,
  recordType: RecordType,
): Promise<number> {
  const conflicts = await transaction.db
    .select({ id: recordVersions.id })
    .from(recordVersions)
    .where(isConflict(recordType));
  await transaction.updateMany(
    'recordVersion',
    conflicts.map(({ id }) => ({ id, reviewed: true })),
  );
  return conflicts.length;
}

/** Writes a version from history into its record. The version that it replaces joins the history. */
export async function restoreVersion(transaction: Transaction, versionId: string): Promise<void> {
  const { version, current } = await getVersionPair(transaction.db, versionId);
  const { id, createdAt, updatedAt, deleted, generated, revision, ...data } = current;
  await applyVersion(transaction, version.recordType, current, version.version);
  await keepCurrentVersion(transaction, versionId);
  await transaction.create('recordVersion', {
    recordType: version.recordType,
    recordId: id,
    version: { updatedAt, deleted, data },
    reviewed: true,
  });
}
