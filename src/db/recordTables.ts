import type { RecordData, RecordType } from '@/types/records';

import * as schema from './schema';

/** The table of each synced record type, held to the type generated from `openapi.yaml`. */
export const recordTables = {
  farm: schema.farms,
  tunnel: schema.tunnels,
  row: schema.rows,
  bag: schema.bags,
  crop: schema.crops,
  batch: schema.batches,
  plant: schema.plants,
  nurseryBed: schema.nurseryBeds,
  seedling: schema.seedlings,
  seasonPlan: schema.seasonPlans,
  photo: schema.photos,
  measurement: schema.measurements,
  healthIssue: schema.healthIssues,
  task: schema.tasks,
  taskRule: schema.taskRules,
  carePlanStep: schema.carePlanSteps,
  product: schema.products,
  stockLot: schema.stockLots,
  stockAdjustment: schema.stockAdjustments,
  application: schema.applications,
  harvest: schema.harvests,
  phiOverride: schema.phiOverrides,
  buyer: schema.buyers,
  buyerPayment: schema.buyerPayments,
  marketPrice: schema.marketPrices,
  irrigationLog: schema.irrigationLogs,
  fertigationRecipe: schema.fertigationRecipes,
  expense: schema.expenses,
  worker: schema.workers,
  workerPayment: schema.workerPayments,
  budget: schema.budgets,
  loan: schema.loans,
  loanRepayment: schema.loanRepayments,
  subsidy: schema.subsidies,
  audit: schema.audits,
  auditItem: schema.auditItems,
  recordVersion: schema.recordVersions,
} satisfies { [Type in RecordType]: { $inferSelect: RecordData<Type> } };

export const RECORD_TYPES = Object.keys(recordTables) as RecordType[];

export type StoredRecord<Type extends RecordType> = (typeof recordTables)[Type]['$inferSelect'];
