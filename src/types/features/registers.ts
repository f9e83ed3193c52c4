import type { CalendarDate } from '../records';

export type RegisterType = 'pesticide' | 'fertilizer' | 'harvest' | 'stock';

export type RegistersRoutes = {
  Registers: undefined;
  RegisterLines: { type: RegisterType; range?: { startDate: CalendarDate; endDate: CalendarDate } };
};
