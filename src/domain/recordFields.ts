import type { FarmRecordType } from '@/types/features/syncReview';
import type { RecordData, RecordType } from '@/types/records';

export type FieldName = { [Type in FarmRecordType]: keyof RecordData<Type> }[FarmRecordType];

/** One version of a record, from its table or from history. */
export interface RecordSnapshot {
  type: RecordType;
  fields: Partial<Record<FieldName | 'id' | 'deleted', unknown>>;
}

export type ValueFormat =
  | 'text'
  | 'number'
  | 'money'
  | 'date'
  | 'month'
  | 'instant'
  | 'grams'
  | 'millilitres'
  | 'longLength'
  | 'shortLength'
  | 'productQuantity'
  | 'recipeItems'
  | 'rowIndex'
  | 'halfDays'
  | 'basisPoints'
  | 'weekdays'
  | 'language';

export type FieldFormat =
  | ValueFormat
  /** Means nothing to a grower, or repeats another field. */
  | 'hidden'
  /** Holds the id of a record of this type. */
  | { references: FarmRecordType }
  /** Holds the id of a record whose type is in this field. */
  | { typeField: FieldName }
  /** The translation key of a value is `${choices}.${value}`. */
  | { choices: string | Partial<Record<RecordType, string>> };

/** How each synced field is shown, in display order. Its label is `syncReview.fields.<name>`. */
export const FIELD_FORMATS = {
  name: 'text',
  title: 'text',
  code: 'text',
  type: {
    choices: {
      healthIssue: 'healthIssues.types',
      task: 'tasks.types',
      taskRule: 'tasks.types',
      carePlanStep: 'tasks.types',
      product: 'inventory.types',
      stockAdjustment: 'inventory.movements',
      workerPayment: 'labor.paymentTypes',
    },
  },
  status: {
    choices: {
      batch: 'common.batchStatuses',
      task: 'syncReview.taskStatuses',
      audit: 'syncReview.auditStatuses',
    },
  },
  category: { choices: 'expenses.categories' },
  date: 'date',
  month: 'month',

  targetId: { typeField: 'targetType' },
  ownerId: { typeField: 'ownerType' },
  tunnelId: { references: 'tunnel' },
  rowId: { references: 'row' },
  bagId: { references: 'bag' },
  cropId: { references: 'crop' },
  batchId: { references: 'batch' },
  plantId: { references: 'plant' },
  bedId: { references: 'nurseryBed' },
  seedlingId: { references: 'seedling' },
  seasonPlanId: { references: 'seasonPlan' },
  productId: { references: 'product' },
  lotId: { references: 'stockLot' },
  stockLotId: { references: 'stockLot' },
  buyerId: { references: 'buyer' },
  workerId: { references: 'worker' },
  loanId: { references: 'loan' },
  recipeId: { references: 'fertigationRecipe' },
  irrigationLogId: { references: 'irrigationLog' },
  auditId: { references: 'audit' },
  taskId: { references: 'task' },

  currency: 'text',
  language: 'language',
  lengthMm: 'longLength',
  widthMm: 'longLength',
  index: 'rowIndex',
  bagSpacingMm: 'shortLength',
  volumeMl: 'millilitres',

  scientificName: 'text',
  daysToHarvest: 'number',
  nurseryDays: 'number',
  variety: 'text',
  seedLot: 'text',
  sowDate: 'date',
  transplantDate: 'date',
  plannedBags: 'number',
  completedOn: 'date',
  stage: { choices: 'common.stages' },
  health: { choices: 'common.health' },
  stageChangedAt: 'instant',
  plantedOn: 'date',
  endedOn: 'date',
  capacity: 'number',
  sownCount: 'number',
  lostCount: 'number',
  sownDate: 'date',
  season: 'text',
  startDate: 'date',
  endDate: 'date',
  targetBags: 'number',

  takenAt: 'instant',
  heightMm: 'shortLength',
  leafCount: 'number',
  fruitCount: 'number',
  severity: { choices: 'syncReview.severities' },
  resolvedOn: 'date',

  dueDate: 'date',
  repeat: { choices: 'tasks.repeats' },
  repeatInterval: 'number',
  repeatWeekdays: 'weekdays',
  triggerStage: { choices: 'common.stages' },
  triggerDaysAfterPlanting: 'number',
  startsAt: 'instant',
  doneAt: 'instant',
  doneNote: 'text',

  reorderLevelBaseUnits: 'productQuantity',
  supplier: 'text',
  supplierContact: 'text',
  activeIngredient: 'text',
  registrationNumber: 'text',
  lotNumber: 'text',
  receivedBaseUnits: 'productQuantity',
  receivedOn: 'date',
  expiry: 'date',
  deltaBaseUnits: 'productQuantity',
  appliedAt: 'instant',
  plannedDoseBaseUnits: 'productQuantity',
  actualDoseBaseUnits: 'productQuantity',
  unit: 'text',
  method: { choices: 'common.methods' },
  reiHours: 'number',
  phiDays: 'number',
  waterMl: 'millilitres',
  tempC: 'number',
  humidityPct: 'number',
  windMs: 'number',
  operator: 'text',
  reason: 'text',
  deleteReason: 'text',

  pickedAt: 'instant',
  grade: { choices: 'common.grades' },
  marketableGrams: 'grams',
  wasteGrams: 'grams',
  pricePerKgCents: 'money',
  traceCode: 'text',
  market: 'text',
  contact: 'text',

  minutes: 'number',
  measuredEc: 'number',
  measuredPh: 'number',
  ecTarget: 'number',
  phTarget: 'number',
  items: 'recipeItems',

  lender: 'text',
  source: 'text',
  amountCents: 'money',
  dailyRateCents: 'money',
  halfDayCount: 'halfDays',
  earnedCents: 'money',
  principalCents: 'money',
  rateBasisPoints: 'basisPoints',
  interestMethod: { choices: 'finance.loans.methods' },
  termMonths: 'number',

  questionKey: { choices: 'audits.questions' },
  answer: { choices: 'syncReview.auditAnswers' },
  auditor: 'text',
  finalizedAt: 'instant',
  note: 'text',

  applicationIds: 'hidden',
  carePlanStepId: 'hidden',
  history: 'hidden',
  illustration: 'hidden',
  lat: 'hidden',
  lon: 'hidden',
  ownerType: 'hidden',
  pickingId: 'hidden',
  position: 'hidden',
  remotePath: 'hidden',
  reportId: 'hidden',
  ruleId: 'hidden',
  seq: 'hidden',
  seriesId: 'hidden',
  seriesStartDate: 'hidden',
  tankId: 'hidden',
  targetType: 'hidden',
} as const satisfies Record<FieldName, FieldFormat>;

export const FIELD_NAMES = Object.keys(FIELD_FORMATS) as FieldName[];

/** The fields that together name a record. */
export const TITLE_FIELDS: { [Type in RecordType]: (keyof RecordData<Type> & FieldName)[] } = {
  farm: ['name'],
  tunnel: ['code', 'name'],
  row: ['tunnelId', 'index'],
  bag: ['code'],
  crop: ['name'],
  batch: ['name'],
  plant: ['code'],
  nurseryBed: ['name'],
  seedling: ['cropId', 'sownDate'],
  seasonPlan: ['season', 'cropId'],
  photo: ['ownerId', 'takenAt'],
  measurement: ['plantId', 'date'],
  healthIssue: ['plantId', 'type', 'name'],
  task: ['type', 'title', 'targetId'],
  taskRule: ['type', 'title', 'targetId'],
  carePlanStep: ['type', 'title', 'cropId'],
  product: ['name'],
  stockLot: ['productId', 'lotNumber'],
  stockAdjustment: ['lotId', 'date'],
  application: ['productId', 'targetId'],
  harvest: ['batchId', 'date', 'grade'],
  phiOverride: ['reason'],
  buyer: ['name'],
  buyerPayment: ['buyerId', 'date'],
  marketPrice: ['cropId', 'market', 'date'],
  irrigationLog: ['tunnelId', 'date'],
  fertigationRecipe: ['name'],
  expense: ['category', 'date'],
  worker: ['name'],
  workerPayment: ['workerId', 'date'],
  budget: ['category', 'month'],
  loan: ['lender'],
  loanRepayment: ['loanId', 'date'],
  subsidy: ['source', 'date'],
  audit: ['date'],
  auditItem: ['questionKey'],
  recordVersion: [],
};

/** Returns the type of the record that the field `name` points to, if it is a reference. */
export function getReferencedType({ fields }: RecordSnapshot, name: FieldName): RecordType | null {
  const format: FieldFormat = FIELD_FORMATS[name];
  if (typeof format === 'string' || 'choices' in format) return null;
  const type = 'references' in format ? format.references : String(fields[format.typeField]);
  // A newer app can name a record type that this one lacks.
  return type in TITLE_FIELDS ? (type as RecordType) : null;
}
