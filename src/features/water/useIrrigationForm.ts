import { useValidatedForm, type ValidatedForm } from '@/components/forms';
import type { IrrigationInput } from '@/db/commands/irrigation';
import type { TunnelWatering } from '@/db/queries/irrigation';
import type { IrrigationLog } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { ML_PER_LITRE } from '@/domain/units';
import { useToday } from '@/hooks/useClock';
import type { CalendarDate } from '@/types/records';

import { EC_OPTIONS, MINUTES_OPTIONS, PH_OPTIONS, VOLUME_OPTIONS } from './fieldOptions';

export interface WateringValues {
  volumeMl: string;
  recipeId: string | null;
}

interface IrrigationValues extends WateringValues {
  tunnelId: string | null;
  date: CalendarDate;
  minutes: string;
  measuredEc: string;
  measuredPh: string;
}

export type IrrigationFormState = ValidatedForm<IrrigationValues, Required<IrrigationInput>>;

export function getLastValues(tunnel: TunnelWatering | undefined): WateringValues {
  return {
    volumeMl: toInputText(tunnel?.lastVolumeMl, ML_PER_LITRE),
    recipeId: tunnel?.lastRecipeId ?? null,
  };
}

/** Fills in the last values of `tunnel`, except in fields that the user has changed. */
export function prefillLastValues(
  form: IrrigationFormState,
  tunnel: TunnelWatering | undefined,
): void {
  const lastValues = getLastValues(tunnel);
  for (const name of ['volumeMl', 'recipeId'] as const) {
    if (!form.getFieldState(name).isDirty)
      form.resetField(name, { defaultValue: lastValues[name] });
  }
}

/** Starts from `log` when it is set, and otherwise from the last log of `initialTunnel`. */
export function useIrrigationForm(
  log: IrrigationLog | null,
  initialTunnel: TunnelWatering | undefined,
): IrrigationFormState {
  const today = useToday();
  const wateringValues = log
    ? { volumeMl: toInputText(log.volumeMl, ML_PER_LITRE), recipeId: log.recipeId }
    : getLastValues(initialTunnel);
  return useValidatedForm<IrrigationValues, Required<IrrigationInput>>(
    {
      ...wateringValues,
      tunnelId: log?.tunnelId ?? initialTunnel?.id ?? null,
      date: log?.date ?? today,
      minutes: toInputText(log?.minutes),
      measuredEc: String(log?.measuredEc ?? ''),
      measuredPh: String(log?.measuredPh ?? ''),
    },
    (rules) => ({
      tunnelId: rules.requiredChoice(),
      volumeMl: rules.requiredNumber(VOLUME_OPTIONS),
      recipeId: rules.anyValue(),
      date: rules.logDate(),
      minutes: rules.optionalNumber(MINUTES_OPTIONS),
      measuredEc: rules.optionalNumber(EC_OPTIONS),
      measuredPh: rules.optionalNumber(PH_OPTIONS),
    }),
  );
}
