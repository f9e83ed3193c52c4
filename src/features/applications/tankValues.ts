import type { ValidatedForm } from '@/components/forms';
import type { Application } from '@/db/schema';
import { toCalendarDate, toTimeOfDay, type TimeOfDay } from '@/domain/dates';
import { toInputText } from '@/domain/numbers';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import type { Intervals } from '@/domain/safety';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { ML_PER_LITRE } from '@/domain/units';
import type {
  ApplicationMethod,
  CalendarDate,
  Instant,
  ProductUnit,
  Target,
} from '@/types/records';

type TypedLineField = 'plannedDoseBaseUnits' | 'actualDoseBaseUnits' | keyof Intervals;
type TypedTankField = 'operator' | 'reason' | 'waterMl' | 'tempC' | 'humidityPct' | 'windMs';

export interface LineValues extends Record<TypedLineField, string> {
  applicationId: string | null;
  productId: string | null;
  /** Null while the line follows the suggested lot. */
  lotId: string | null;
  unit: ProductUnit;
  /** What the form filled in, to tell it from what was typed. */
  prefilledIntervals: Intervals | null;
  /** Set when a change of the target discarded typed intervals. They are then required. */
  needsTypedIntervals: boolean;
}

export interface TankValues extends Record<TypedTankField, string> {
  target: Target | null;
  method: ApplicationMethod;
  date: CalendarDate;
  time: TimeOfDay;
  lines: LineValues[];
  photos: PhotoChanges;
}

export type LineOutput = Omit<LineValues, TypedLineField> &
  Pick<Application, TypedLineField | 'productId'>;

export type TankOutput = Omit<TankValues, TypedTankField | 'lines'> &
  Pick<Application, TypedTankField> & { target: Target; lines: LineOutput[] };

export type TankForm = ValidatedForm<TankValues, TankOutput>;

export const EMPTY_LINE: LineValues = {
  applicationId: null,
  productId: null,
  lotId: null,
  unit: 'mL',
  plannedDoseBaseUnits: '',
  actualDoseBaseUnits: '',
  reiHours: '',
  phiDays: '',
  prefilledIntervals: null,
  needsTypedIntervals: false,
};

function toLineValues(application: Application): LineValues {
  const { id, productId, lotId, unit } = application;
  return {
    ...EMPTY_LINE,
    applicationId: id,
    productId,
    lotId,
    unit,
    plannedDoseBaseUnits: toInputText(application.plannedDoseBaseUnits, BASE_UNITS_PER_UNIT[unit]),
    actualDoseBaseUnits: toInputText(application.actualDoseBaseUnits, BASE_UNITS_PER_UNIT[unit]),
    reiHours: toInputText(application.reiHours),
    phiDays: toInputText(application.phiDays),
  };
}

/** `savedApplications` is empty for a new tank. Its first item supplies the shared fields. */
export function toTankValues(
  savedApplications: Application[],
  now: Instant,
  target: Target | null = null,
): TankValues {
  const [saved] = savedApplications;
  const appliedAt = saved?.appliedAt ?? now;
  return {
    target: saved ? { targetType: saved.targetType, targetId: saved.targetId } : target,
    method: saved?.method ?? 'spray',
    date: toCalendarDate(appliedAt),
    time: toTimeOfDay(appliedAt),
    lines: saved ? savedApplications.map(toLineValues) : [EMPTY_LINE],
    operator: saved?.operator ?? '',
    reason: saved?.reason ?? '',
    waterMl: toInputText(saved?.waterMl, ML_PER_LITRE),
    tempC: toInputText(saved?.tempC),
    humidityPct: toInputText(saved?.humidityPct),
    windMs: toInputText(saved?.windMs),
    photos: NO_PHOTO_CHANGES,
  };
}
