import type { WorkerPaymentType } from '../records';

export type LaborRoutes = {
  Workers: undefined;
  Worker: { workerId: string };
  WorkerForm: { workerId?: string } | undefined;
  WorkerPaymentForm: { workerId: string; paymentId?: string; type?: WorkerPaymentType };
};

export type LaborErrorCode = 'labor.errors.halfDays';
