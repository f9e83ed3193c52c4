import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, EmptyState, ItemList, QueryView, Screen } from '@/components/common';
import { PhotoStrip } from '@/components/records';
import { getPlantDetail } from '@/db/queries/plantDetail';
import { listTimelineEntries, type TimelineFilter } from '@/db/queries/plantTimeline';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';

import { TimelineRow } from './TimelineRow';

const FILTERS: readonly TimelineFilter[] = [
  'all',
  'stage',
  'health',
  'issue',
  'application',
  'measurement',
  'photos',
];

export function PlantTimelineScreen({ route }: ScreenProps<'PlantTimeline'>): ReactNode {
  const { t } = useTranslation();
  const { plantId } = route.params;
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const { limit, loadMore } = usePageLimit();
  const entriesQuery = useDatabaseQuery(listTimelineEntries, plantId, filter, limit);
  const { data: detail } = useDatabaseQuery(getPlantDetail, plantId);

  return (
    <Screen title={joinParts(detail?.plant.code, t('plants.timeline.title'))}>
      <View className="px-4 pb-2">
        <ChipGroup
          isScrollable
          label={t('common.type')}
          options={FILTERS.map((value) => ({
            value,
            label: t(`plants.timeline.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryView query={entriesQuery}>
        {(entries) => (
          <ItemList
            items={entries}
            getKey={(entry) => entry.key}
            getItemType={(entry) => entry.kind}
            onEndReached={loadMore}
            empty={<EmptyState scene="seedling" title={t('plants.timeline.empty')} />}
            renderItem={(entry) => (
              <>
                <TimelineRow entry={entry} isReadOnly={detail?.isReadOnly ?? true} />
                {entry.kind === 'photos' && (
                  <View className="pl-14">
                    <PhotoStrip photoIds={entry.photoIds} />
                  </View>
                )}
              </>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
