import type { components } from './api.generated';

type Schemas = components['schemas'];

export type RecordType = Schemas['RecordType'];

/** The synced fields of one record type. An empty optional field is `null`. */
export type RecordData<Type extends RecordType> = Required<
  Required<Schemas['RecordDataByType']>[Type]
>;

/** A calendar day in the phone's time zone, as `YYYY-MM-DD`. */
export type CalendarDate = Schemas['CalendarDate'];

/** A UTC instant in ISO 8601 with milliseconds. */
export type Instant = Schemas['Instant'];

export type ApplicationMethod = Schemas['ApplicationMethod'];
export type AuditAnswer = Schemas['AuditAnswer'];
export type AuditStatus = Schemas['AuditStatus'];
export type BatchStatus = Schemas['BatchStatus'];
export type ExpenseCategory = Schemas['ExpenseCategory'];
export type Grade = Schemas['Grade'];
export type Health = Schemas['Health'];
export type HealthIssueType = Schemas['HealthIssueType'];
export type IdList = Schemas['IdList'];
export type InterestMethod = Schemas['InterestMethod'];
export type Language = Schemas['Language'];
export type PlantHistory = Schemas['PlantHistory'];
export type ProductType = Schemas['ProductType'];
export type ProductUnit = Schemas['ProductUnit'];
export type RecipeItems = Schemas['RecipeItems'];
export type RepeatFrequency = Schemas['RepeatFrequency'];
export type Stage = Schemas['Stage'];
export type StockAdjustmentType = Schemas['StockAdjustmentType'];
export type TargetType = Schemas['TargetType'];
export type TaskStatus = Schemas['TaskStatus'];
export type TaskType = Schemas['TaskType'];
export type VersionSnapshot = Schemas['VersionSnapshot'];
export type Weekdays = Schemas['Weekdays'];
export type WorkerPaymentType = Schemas['WorkerPaymentType'];

/** What a task or an application is for. */
export interface Target {
  targetType: TargetType;
  targetId: string;
}
