import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, QueryView, Section, StatRow, Text } from '@/components/common';
import { getHarvestTotals, listGradeYields } from '@/db/queries/harvests';
import { calculateWasteRatio } from '@/domain/harvests';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';

import { GradeMix } from './GradeMix';

export function BatchYieldSection({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKilograms, formatMoney, formatPercent } = useFormatters();
  const batch = useRecord('batch', batchId);
  const totalsQuery = useDatabaseQuery(getHarvestTotals, { batchId });
  const { data: grades } = useDatabaseQuery(listGradeYields, { batchId });
  if (!batch || !grades) return null;
  const hasHarvest = grades.length > 0;
  if (batch.status === 'planning' && !hasHarvest) return null;

  return (
    <Section
      title={t('harvests.title')}
      action={
        hasHarvest && {
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Harvests', { batchId }),
        }
      }
    >
      {hasHarvest ? (
        <QueryView query={totalsQuery}>
          {(totals) => (
            <Card>
              <StatRow
                stats={[
                  { label: t('harvests.yield'), value: formatKilograms(totals.marketableGrams) },
                  { label: t('harvests.waste'), value: formatPercent(calculateWasteRatio(totals)) },
                  { label: t('harvests.revenue'), value: formatMoney(totals.revenueCents) },
                ]}
              />
              <GradeMix grades={grades} />
            </Card>
          )}
        </QueryView>
      ) : (
        <Text color="muted">{t('harvests.empty.title')}</Text>
      )}
      <Button
        variant="secondary"
        icon="basket"
        label={t('harvests.log')}
        onPress={() => navigation.navigate('HarvestForm', { batchId })}
      />
    </Section>
  );
}
