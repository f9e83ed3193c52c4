import { RuleError } from '@/domain/ruleError';
import { calculateIngredientDoses, sumDosesByProduct, type IngredientDose } from '@/domain/water';

import { listLinkedApplications, listLogIngredients } from '../queries/recipes';
import { getRecord } from '../queries/records';
import type { IrrigationLog } from '../schema';
import type { RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { deleteApplications } from './applications';
import { assertTotalStock, saveFertigation } from './fertigation';
import { assertNotInFuture } from './logDates';
import { assertIngredientsExist, assertNoIntervalsRequired } from './recipes';

export interface IrrigationInput extends RecordFields<'irrigationLog'> {
  recipeId: string | null;
}

interface ResolvedLog {
  input: IrrigationInput;
  doses: IngredientDose[];
}

/** Validates `input` and returns its doses. Records that `savedLog` already uses may be deleted. */
async function resolveDoses(
  transaction: Transaction,
  { tunnelId, date, volumeMl, minutes, recipeId }: IrrigationInput,
  savedLog: IrrigationLog | null = null,
): Promise<IngredientDose[]> {
  const { db } = transaction;
  assertNotInFuture(transaction, date);
  assertAmounts(volumeMl, minutes ?? 0);
  if (tunnelId !== savedLog?.tunnelId) await getRecord(db, 'tunnel', tunnelId);
  if (recipeId && recipeId !== savedLog?.recipeId) {
    const recipe = await getRecord(db, 'fertigationRecipe', recipeId);
    await assertIngredientsExist(db, recipe.items);
  }
  const items = await listLogIngredients(db, recipeId, savedLog);
  await assertNoIntervalsRequired(db, items);
  return calculateIngredientDoses(items, volumeMl);
}

async function insertLog(transaction: Transaction, { input, doses }: ResolvedLog): Promise<string> {
  const id = await transaction.create('irrigationLog', input);
  await saveFertigation(transaction, { ...input, id }, doses);
  return id;
}

export async function createIrrigationLog(
  transaction: Transaction,
  input: IrrigationInput,
): Promise<string> {
  return insertLog(transaction, { input, doses: await resolveDoses(transaction, input) });
}

/** Creates one log per input. A shortage reports the quantity that the whole round needs. */
export async function createIrrigationRound(
  transaction: Transaction,
  inputs: readonly IrrigationInput[],
): Promise<void> {
  if (inputs.length === 0) throw new RuleError('water.errors.emptyRound');
  const logs: ResolvedLog[] = [];
  for (const input of inputs) logs.push({ input, doses: await resolveDoses(transaction, input) });
  await assertTotalStock(transaction.db, sumDosesByProduct(logs.flatMap((log) => log.doses)));
  for (const log of logs) await insertLog(transaction, log);
}

/** Linked applications that the corrected log no longer has are deleted with `deleteReason`. */
export async function updateIrrigationLog(
  transaction: Transaction,
  id: string,
  input: IrrigationInput,
  deleteReason: string,
): Promise<void> {
  const { db } = transaction;
  const doses = await resolveDoses(transaction, input, await getRecord(db, 'irrigationLog', id));
  const savedApplications = await listLinkedApplications(db, id);
  await transaction.update('irrigationLog', id, input);
  const keptIds = await saveFertigation(transaction, { ...input, id }, doses, savedApplications);
  const obsoleteIds = savedApplications
    .map((application) => application.id)
    .filter((applicationId) => !keptIds.includes(applicationId));
  await deleteApplications(transaction, obsoleteIds, deleteReason);
}

/** Its linked applications are deleted with `deleteReason`, which returns their stock. */
export async function deleteIrrigationLog(
  transaction: Transaction,
  id: string,
  deleteReason: string,
): Promise<void> {
  const linkedApplications = await listLinkedApplications(transaction.db, id);
  const applicationIds = linkedApplications.map((application) => application.id);
  await deleteApplications(transaction, applicationIds, deleteReason);
  await transaction.delete('irrigationLog', [id]);
}
