import type { AccountRoutes } from './features/account';
import type { AnalyticsRoutes } from './features/analytics';
import type { ApplicationsRoutes } from './features/applications';
import type { AuditsRoutes } from './features/audits';
import type { AuthRoutes } from './features/auth';
import type { BatchesRoutes } from './features/batches';
import type { CropsRoutes } from './features/crops';
import type { DataExportRoutes } from './features/dataExport';
import type { ExpensesRoutes } from './features/expenses';
import type { FarmRoutes } from './features/farm';
import type { FinanceRoutes } from './features/finance';
import type { HarvestsRoutes } from './features/harvests';
import type { HealthIssuesRoutes } from './features/healthIssues';
import type { InventoryRoutes } from './features/inventory';
import type { LabelsRoutes } from './features/labels';
import type { LaborRoutes } from './features/labor';
import type { NurseryRoutes } from './features/nursery';
import type { OnboardingRoutes } from './features/onboarding';
import type { PlantsRoutes } from './features/plants';
import type { RegistersRoutes } from './features/registers';
import type { SalesRoutes } from './features/sales';
import type { SearchRoutes } from './features/search';
import type { SeasonsRoutes } from './features/seasons';
import type { SettingsRoutes } from './features/settings';
import type { SyncReviewRoutes } from './features/syncReview';
import type { TasksRoutes } from './features/tasks';
import type { TraceabilityRoutes } from './features/traceability';
import type { WaterRoutes } from './features/water';
import type { WorkerModeRoutes } from './features/workerMode';

export type TabName = 'Today' | 'Farm' | 'Calendar' | 'More' | 'Owner';

/** The parameters of every route of the root stack. */
export type RouteParams = { Tabs: { screen: TabName } | undefined } & AccountRoutes &
  AnalyticsRoutes &
  ApplicationsRoutes &
  AuditsRoutes &
  AuthRoutes &
  BatchesRoutes &
  CropsRoutes &
  DataExportRoutes &
  ExpensesRoutes &
  FarmRoutes &
  FinanceRoutes &
  HarvestsRoutes &
  HealthIssuesRoutes &
  InventoryRoutes &
  LabelsRoutes &
  LaborRoutes &
  NurseryRoutes &
  OnboardingRoutes &
  PlantsRoutes &
  RegistersRoutes &
  SalesRoutes &
  SearchRoutes &
  SeasonsRoutes &
  SettingsRoutes &
  SyncReviewRoutes &
  TasksRoutes &
  TraceabilityRoutes &
  WaterRoutes &
  WorkerModeRoutes;

export type RouteName = keyof RouteParams;
