import type { AccountErrorCode } from './features/account';
import type { AnalyticsErrorCode } from './features/analytics';
import type { ApplicationsErrorCode } from './features/applications';
import type { AuditsErrorCode } from './features/audits';
import type { AuthErrorCode } from './features/auth';
import type { BatchesErrorCode } from './features/batches';
import type { CalendarErrorCode } from './features/calendar';
import type { CropsErrorCode } from './features/crops';
import type { DataExportErrorCode } from './features/dataExport';
import type { ExpensesErrorCode } from './features/expenses';
import type { FarmErrorCode } from './features/farm';
import type { FinanceErrorCode } from './features/finance';
import type { HarvestsErrorCode } from './features/harvests';
import type { HealthIssuesErrorCode } from './features/healthIssues';
import type { InventoryErrorCode } from './features/inventory';
import type { LabelsErrorCode } from './features/labels';
import type { LaborErrorCode } from './features/labor';
import type { NurseryErrorCode } from './features/nursery';
import type { OnboardingErrorCode } from './features/onboarding';
import type { PlantsErrorCode } from './features/plants';
import type { RegistersErrorCode } from './features/registers';
import type { RemindersErrorCode } from './features/reminders';
import type { SafetyErrorCode } from './features/safety';
import type { SalesErrorCode } from './features/sales';
import type { SearchErrorCode } from './features/search';
import type { SeasonsErrorCode } from './features/seasons';
import type { SettingsErrorCode } from './features/settings';
import type { SyncReviewErrorCode } from './features/syncReview';
import type { TasksErrorCode } from './features/tasks';
import type { TraceabilityErrorCode } from './features/traceability';
import type { WaterErrorCode } from './features/water';
import type { WorkerModeErrorCode } from './features/workerMode';

export type RuleErrorCode =
  | 'common.errors.futureDate'
  | 'common.errors.recordMissing'
  | 'common.errors.undoOutdated'
  | AccountErrorCode
  | AnalyticsErrorCode
  | ApplicationsErrorCode
  | AuditsErrorCode
  | AuthErrorCode
  | BatchesErrorCode
  | CalendarErrorCode
  | CropsErrorCode
  | DataExportErrorCode
  | ExpensesErrorCode
  | FarmErrorCode
  | FinanceErrorCode
  | HarvestsErrorCode
  | HealthIssuesErrorCode
  | InventoryErrorCode
  | LabelsErrorCode
  | LaborErrorCode
  | NurseryErrorCode
  | OnboardingErrorCode
  | PlantsErrorCode
  | RegistersErrorCode
  | RemindersErrorCode
  | SafetyErrorCode
  | SalesErrorCode
  | SearchErrorCode
  | SeasonsErrorCode
  | SettingsErrorCode
  | SyncReviewErrorCode
  | TasksErrorCode
  | TraceabilityErrorCode
  | WaterErrorCode
  | WorkerModeErrorCode;
