import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ItemList,
  ProgressRing,
  QueryScreen,
  QueryView,
  Screen,
  ScreenFooter,
  Section,
  SummaryCard,
  Text,
} from '@/components/common';
import { getBed, listFinishedSowings, type BedSummary } from '@/db/queries/nursery';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';

import { CapacityWarning } from './CapacityWarning';
import { SowingRow } from './SowingRow';

function BedOverview({ bed }: { bed: BedSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { capacity, seedlingCount, sowings } = bed;
  const ratio = seedlingCount / capacity;
  return (
    <>
      <SummaryCard
        label={t('nursery.sowing.remaining')}
        value={formatNumber(seedlingCount)}
        caption={t('nursery.bed.roomFor', { capacity })}
        trailing={
          <ProgressRing isOnGradient size={68} ratio={ratio} label={formatPercent(ratio)} />
        }
      />
      <CapacityWarning capacity={capacity} seedlingCount={seedlingCount} />
      {sowings.length === 0 ? (
        <EmptyState
          isCompact
          scene="seedling"
          title={t('nursery.bed.empty.title')}
          message={t('nursery.bed.empty.message')}
        />
      ) : (
        <Section title={t('nursery.bed.currentSowings')}>
          {sowings.map((sowing) => (
            <SowingRow key={sowing.id} sowing={sowing} />
          ))}
        </Section>
      )}
    </>
  );
}

export function BedScreen({ route, navigation }: ScreenProps<'NurseryBed'>): ReactNode {
  const { t } = useTranslation();
  const { bedId } = route.params;
  const { limit, loadMore } = usePageLimit();
  const bedQuery = useDatabaseQuery(getBed, bedId);
  const finishedQuery = useDatabaseQuery(listFinishedSowings, bedId, limit);
  return (
    <QueryScreen title={t('nursery.bed.title')} query={bedQuery}>
      {(bed) => (
        <Screen
          title={bed.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('NurseryBedForm', { bedId }),
            },
          ]}
        >
          <QueryView query={finishedQuery}>
            {(finishedSowings) => (
              <ItemList
                items={finishedSowings}
                getKey={(sowing) => sowing.id}
                renderItem={(sowing) => <SowingRow sowing={sowing} />}
                onEndReached={loadMore}
                header={
                  <>
                    <BedOverview bed={bed} />
                    {finishedSowings.length > 0 && (
                      <Text role="heading" variant="heading" className="pt-2">
                        {t('nursery.bed.finishedSowings')}
                      </Text>
                    )}
                  </>
                }
              />
            )}
          </QueryView>
          <ScreenFooter>
            <Button
              icon="plus"
              label={t('nursery.sowing.add')}
              onPress={() => navigation.navigate('SowingForm', { bedId })}
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
