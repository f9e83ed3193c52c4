import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { RecordLoader } from '@/components/forms';
import { listSeasons } from '@/db/queries/seasonPlans';
import { getSeasonPreset, listSeasonChoices } from '@/domain/seasons';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { SeasonPlanForm } from './SeasonPlanForm';

export function SeasonPlanFormScreen({ route }: ScreenProps<'SeasonPlanForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { planId, season } = route.params ?? {};
  const seasonsQuery = useDatabaseQuery(listSeasons);
  const title = t(planId ? 'seasons.edit' : 'seasons.add');
  return (
    <QueryScreen title={title} query={seasonsQuery}>
      {(plannedSeasons) => (
        <RecordLoader type="seasonPlan" id={planId}>
          {(plan) => {
            const seasons = listSeasonChoices(plannedSeasons, today, plan?.season ?? season);
            return (
              <SeasonPlanForm
                title={title}
                plan={plan}
                seasons={seasons}
                defaultSeason={
                  seasons.find(({ name }) => name === season) ?? getSeasonPreset(today)
                }
              />
            );
          }}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
