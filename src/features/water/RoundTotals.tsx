import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/common';
import { readTypedNumber } from '@/components/forms';
import type { TunnelWatering } from '@/db/queries/irrigation';
import type { FertigationRecipe } from '@/db/schema';
import { sumBy } from '@/domain/collections';
import { calculateIngredientDoses, sumDosesByProduct } from '@/domain/water';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

import { DoseList } from './DoseList';
import { VOLUME_OPTIONS } from './fieldOptions';
import type { RoundFormState } from './useRoundForm';

type RoundControl = RoundFormState['control'];

/** A volume that is blank or invalid counts as 0. */
function useSelectedLines(control: RoundControl): { recipeId: string | null; volumeMl: number }[] {
  const { t } = useTranslation();
  return useWatch({ control, name: 'lines' })
    .filter((line) => line.isSelected)
    .map(({ recipeId, volumeMl }) => ({
      recipeId,
      volumeMl: readTypedNumber(t, volumeMl, VOLUME_OPTIONS) ?? 0,
    }));
}

interface RoundSummaryProps {
  control: RoundControl;
  tunnels: readonly TunnelWatering[];
}

export function RoundSummary({ control, tunnels }: RoundSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatLitres, formatLongDate } = useFormatters();
  const today = useToday();
  const lines = useSelectedLines(control);
  const loggedCount = tunnels.filter((tunnel) => tunnel.lastDate === today).length;
  const formatShare = (tunnelCount: number): string => `${tunnelCount} / ${tunnels.length}`;
  return (
    <SummaryCard
      label={formatLongDate(today)}
      value={formatLitres(sumBy(lines, (line) => line.volumeMl))}
      figures={[
        { label: t('water.round.selected'), value: formatShare(lines.length) },
        { label: t('water.round.logged'), value: formatShare(loggedCount) },
      ]}
    />
  );
}

interface RoundDosesProps {
  control: RoundControl;
  recipes: readonly FertigationRecipe[];
}

export function RoundDoses({ control, recipes }: RoundDosesProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const doses = useSelectedLines(control).flatMap(({ recipeId, volumeMl }) =>
    calculateIngredientDoses(recipes.find(({ id }) => id === recipeId)?.items ?? [], volumeMl),
  );
  return <DoseList title={t('water.stockUsed')} doses={sumDosesByProduct(doses)} date={today} />;
}
