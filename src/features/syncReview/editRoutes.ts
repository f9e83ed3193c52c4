import type { StoredRecord } from '@/db/recordTables';
import type { RecordSnapshot } from '@/domain/recordFields';
import type { RecordType } from '@/types/records';
import type { RouteName, RouteParams } from '@/types/routes';

type Route = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];

/** The screen on which a record of each type is corrected. */
const EDIT_ROUTES: { [Type in RecordType]?: (record: StoredRecord<Type>) => Route } = {
  farm: () => ({ name: 'FarmForm', params: undefined }),
  tunnel: ({ id }) => ({ name: 'TunnelForm', params: { tunnelId: id } }),
  row: ({ id }) => ({ name: 'RowForm', params: { rowId: id } }),
  bag: ({ id }) => ({ name: 'BagForm', params: { bagIds: [id] } }),
  crop: ({ id }) => ({ name: 'CropForm', params: { cropId: id } }),
  batch: ({ id }) => ({ name: 'BatchForm', params: { batchId: id } }),
  plant: ({ id }) => ({ name: 'Plant', params: { plantId: id } }),
  nurseryBed: ({ id }) => ({ name: 'NurseryBedForm', params: { bedId: id } }),
  seedling: ({ id }) => ({ name: 'SowingForm', params: { seedlingId: id } }),
  seasonPlan: ({ id }) => ({ name: 'SeasonPlanForm', params: { planId: id } }),
  measurement: ({ id }) => ({ name: 'MeasurementForm', params: { measurementId: id } }),
  healthIssue: ({ reportId }) => ({ name: 'HealthIssueForm', params: { reportId } }),
  task: ({ id }) => ({ name: 'TaskForm', params: { taskId: id } }),
  taskRule: ({ id }) => ({ name: 'TaskRuleForm', params: { ruleId: id } }),
  carePlanStep: ({ id, cropId }) => ({ name: 'CarePlanStepForm', params: { cropId, stepId: id } }),
  product: ({ id }) => ({ name: 'ProductForm', params: { productId: id } }),
  stockLot: ({ id }) => ({ name: 'ReceiveStock', params: { lotId: id } }),
  stockAdjustment: ({ id, lotId, type }) => ({
    name: 'StockAdjustmentForm',
    params: { lotId, type, adjustmentId: id },
  }),
  application: ({ id }) => ({ name: 'Application', params: { applicationId: id } }),
  harvest: ({ pickingId }) => ({ name: 'HarvestForm', params: { pickingId } }),
  phiOverride: ({ pickingId }) => ({ name: 'Harvest', params: { pickingId } }),
  buyer: ({ id }) => ({ name: 'BuyerForm', params: { buyerId: id } }),
  buyerPayment: ({ id, buyerId }) => ({
    name: 'BuyerPaymentForm',
    params: { buyerId, paymentId: id },
  }),
  marketPrice: ({ id }) => ({ name: 'MarketPriceForm', params: { marketPriceId: id } }),
  irrigationLog: ({ id }) => ({ name: 'IrrigationForm', params: { irrigationLogId: id } }),
  fertigationRecipe: ({ id }) => ({ name: 'RecipeForm', params: { recipeId: id } }),
  expense: ({ id }) => ({ name: 'ExpenseForm', params: { expenseId: id } }),
  worker: ({ id }) => ({ name: 'WorkerForm', params: { workerId: id } }),
  workerPayment: ({ id, workerId }) => ({
    name: 'WorkerPaymentForm',
    params: { workerId, paymentId: id },
  }),
  budget: ({ month }) => ({ name: 'BudgetForm', params: { month } }),
  loan: ({ id }) => ({ name: 'LoanForm', params: { loanId: id } }),
  loanRepayment: ({ id, loanId }) => ({
    name: 'RepaymentForm',
    params: { loanId, repaymentId: id },
  }),
  subsidy: ({ id }) => ({ name: 'SubsidyForm', params: { subsidyId: id } }),
  audit: ({ id }) => ({ name: 'Audit', params: { auditId: id } }),
  auditItem: ({ auditId }) => ({ name: 'Audit', params: { auditId } }),
};

/** A deleted record cannot be edited. */
export function findEditRoute<Type extends RecordType>({
  type,
  fields,
}: Pick<RecordSnapshot, 'fields'> & { type: Type }): Route | undefined {
  return fields.deleted ? undefined : EDIT_ROUTES[type]?.(fields as StoredRecord<Type>);
}
