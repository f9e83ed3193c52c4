import { useTranslation } from 'react-i18next';

import {
  createFieldRule,
  FieldError,
  parseNumberField,
  useValidatedForm,
  type ValidatedForm,
} from '@/components/forms';
import type { TunnelWatering } from '@/db/queries/irrigation';
import { isWateringDue } from '@/domain/water';
import { useToday } from '@/hooks/useClock';

import { VOLUME_OPTIONS } from './fieldOptions';
import { getLastValues, type WateringValues } from './useIrrigationForm';

export interface RoundLineValues extends WateringValues {
  tunnelId: string;
  isSelected: boolean;
}

interface RoundLine extends Omit<RoundLineValues, 'volumeMl'> {
  volumeMl: number;
}

export type RoundFormState = ValidatedForm<{ lines: RoundLineValues[] }, { lines: RoundLine[] }>;

/** The tunnels that are due start selected and come first. */
export function useRoundForm(tunnels: readonly TunnelWatering[]): RoundFormState {
  const { t } = useTranslation();
  const today = useToday();
  const lines = tunnels
    .map((tunnel) => ({
      ...getLastValues(tunnel),
      tunnelId: tunnel.id,
      isSelected: isWateringDue(tunnel, today),
    }))
    .sort((a, b) => Number(b.isSelected) - Number(a.isSelected));

  function parseVolume(input: string, { isSelected }: RoundLineValues): number {
    if (!isSelected) return 0;
    const volumeMl = parseNumberField(t, input, VOLUME_OPTIONS);
    if (volumeMl === null) throw new FieldError(t('validation.required'));
    return volumeMl;
  }

  return useValidatedForm({ lines }, (rules) => ({
    lines: rules.listOf<RoundLine>({
      tunnelId: rules.anyValue(),
      isSelected: rules.anyValue(),
      volumeMl: createFieldRule(parseVolume),
      recipeId: rules.anyValue(),
    }),
  }));
}
