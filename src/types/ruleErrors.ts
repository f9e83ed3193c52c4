import type { ApplicationsErrorCode } from './features/applications';
import type { AuditsErrorCode } from './features/audits';
import type { AuthErrorCode } from './features/auth';
import type { BatchesErrorCode } from './features/batches';
import type { ExpensesErrorCode } from './features/expenses';
import type { FarmErrorCode } from './features/farm';
import type { FinanceErrorCode } from './features/finance';
import type { HarvestsErrorCode } from './features/harvests';
import type { InventoryErrorCode } from './features/inventory';
import type { LaborErrorCode } from './features/labor';
import type { NurseryErrorCode } from './features/nursery';
import type { PlantsErrorCode } from './features/plants';
import type { SafetyErrorCode } from './features/safety';
import type { SalesErrorCode } from './features/sales';
import type { SeasonsErrorCode } from './features/seasons';
import type { TasksErrorCode } from './features/tasks';
import type { WaterErrorCode } from './features/water';

export type RuleErrorCode =
  | 'common.errors.futureDate'
  | 'common.errors.recordMissing'
  | 'common.errors.undoOutdated'
  | ApplicationsErrorCode
  | AuditsErrorCode
  | AuthErrorCode
  | BatchesErrorCode
  | ExpensesErrorCode
  | FarmErrorCode
  | FinanceErrorCode
  | HarvestsErrorCode
  | InventoryErrorCode
  | LaborErrorCode
  | NurseryErrorCode
  | PlantsErrorCode
  | SafetyErrorCode
  | SalesErrorCode
  | SeasonsErrorCode
  | TasksErrorCode
  | WaterErrorCode;
