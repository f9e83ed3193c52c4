import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  ProgressRing,
  QueryScreen,
  Screen,
  ScreenContent,
  ScreenFooter,
  Section,
  SummaryCard,
  Text,
} from '@/components/common';
import { CropHeading } from '@/components/records';
import { getSeasonPlanDetail, type SeasonPlanSummary } from '@/db/queries/seasonPlans';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { formatSeasonName } from './formatSeasonName';

function PlanOverview({ plan }: { plan: SeasonPlanSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber, formatPercent } = useFormatters();
  const { batchedBags, targetBags } = plan;
  const ratio = batchedBags / targetBags;
  return (
    <>
      <CropHeading
        recordId={plan.id}
        illustration={plan.crop?.illustration}
        title={plan.crop?.name ?? t('common.crop')}
        subtitle={formatDateRange(plan)}
      />
      <SummaryCard
        label={t('seasons.targetBags')}
        value={formatNumber(targetBags)}
        caption={t('seasons.batchedBags', { batchedBags, targetBags })}
        trailing={
          <ProgressRing isOnGradient size={68} ratio={ratio} label={formatPercent(ratio)} />
        }
      />
    </>
  );
}

export function SeasonPlanScreen({ route, navigation }: ScreenProps<'SeasonPlan'>): ReactNode {
  const { t } = useTranslation();
  const { planId } = route.params;
  const detailQuery = useDatabaseQuery(getSeasonPlanDetail, planId);
  return (
    <QueryScreen title={t('seasons.title')} query={detailQuery}>
      {({ plan, batches }) => (
        <Screen
          title={formatSeasonName(t, plan.season)}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('SeasonPlanForm', { planId }),
            },
          ]}
        >
          <ScreenContent>
            <PlanOverview plan={plan} />
            <Section title={t('seasons.batches')}>
              {batches.length === 0 && <Text color="muted">{t('seasons.noBatches')}</Text>}
              {batches.map(({ id, name, status, plannedBags }) => (
                <ListRow
                  key={id}
                  icon="sprout"
                  title={name}
                  subtitle={joinParts(
                    t(`common.batchStatuses.${status}`),
                    plannedBags !== null && t('common.bagCount', { count: plannedBags }),
                  )}
                  onPress={() => navigation.navigate('Batch', { batchId: id })}
                />
              ))}
            </Section>
          </ScreenContent>
          <ScreenFooter>
            <Button
              icon="plus"
              label={t('seasons.createBatch')}
              onPress={() => navigation.navigate('BatchForm', { seasonPlanId: planId })}
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
