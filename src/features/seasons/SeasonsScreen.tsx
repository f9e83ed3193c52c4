import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  EmptyState,
  PickerSheet,
  QueryView,
  Screen,
  ScreenContent,
  Section,
  type IconButtonProps,
} from '@/components/common';
import { getSeasonOverview, type SeasonOverview } from '@/db/queries/seasonPlans';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';

import { CapacitySummary } from './CapacitySummary';
import { formatSeasonName } from './formatSeasonName';
import { PlanRow } from './PlanRow';
import { SeasonTimeline } from './SeasonTimeline';

function SeasonFilter({
  overview: { season, seasons },
  onChange,
}: {
  overview: SeasonOverview;
  onChange: (season: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const sheet = useDisclosure();
  return (
    <View className="flex-row">
      <Chip icon="calendar-range" label={formatSeasonName(t, season.name)} onPress={sheet.onOpen} />
      <PickerSheet
        {...sheet}
        title={t('seasons.season')}
        options={[...seasons].reverse().map((option) => ({
          value: option.name,
          icon: 'calendar-range',
          label: formatSeasonName(t, option.name),
          description: formatDateRange(option),
        }))}
        value={season.name}
        onChange={onChange}
      />
    </View>
  );
}

export function SeasonsScreen({ route, navigation }: ScreenProps<'Seasons'>): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useDatabaseQuery(getSeasonOverview, useToday(), route.params?.season);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('seasons.add'),
    onPress: () =>
      navigation.navigate('SeasonPlanForm', { season: overviewQuery.data?.season.name }),
  };
  return (
    <Screen title={t('seasons.title')} actions={[addAction]}>
      <QueryView query={overviewQuery}>
        {(overview) => (
          <ScreenContent>
            {overview ? (
              <>
                <SeasonFilter
                  overview={overview}
                  onChange={(season) => navigation.setParams({ season })}
                />
                <CapacitySummary {...overview.capacity} />
                <SeasonTimeline season={overview.season} plans={overview.plans} />
                <Section title={t('seasons.plans')}>
                  {overview.plans.map((plan) => (
                    <PlanRow key={plan.id} plan={plan} />
                  ))}
                </Section>
              </>
            ) : (
              <EmptyState
                scene="calendar"
                title={t('seasons.empty.title')}
                message={t('seasons.empty.message')}
                action={addAction}
              />
            )}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
