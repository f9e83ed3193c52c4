import type { ProductType, Target } from '../records';

export type ApplicationsRoutes = {
  Applications: undefined;
  Application: { applicationId: string };
  ApplicationForm:
    { applicationId?: string; target?: Target; productType?: ProductType } | undefined;
};

export type ApplicationsErrorCode =
  | 'applications.errors.stockShortage'
  | 'applications.errors.intervalRequired'
  | 'applications.errors.deleteReasonRequired';
