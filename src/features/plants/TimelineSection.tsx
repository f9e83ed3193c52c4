import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, Section } from '@/components/common';
import { listLatestTimelineEntries } from '@/db/queries/plantTimeline';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { TimelineRow } from './TimelineRow';

interface TimelineSectionProps {
  plantId: string;
  isReadOnly: boolean;
}

export function TimelineSection({ plantId, isReadOnly }: TimelineSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entriesQuery = useDatabaseQuery(listLatestTimelineEntries, plantId);
  return (
    <Section
      title={t('plants.timeline.title')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('PlantTimeline', { plantId }),
      }}
    >
      <QueryView query={entriesQuery}>
        {(entries) => (
          <View>
            {entries.map((entry) => (
              <TimelineRow key={entry.key} entry={entry} isReadOnly={isReadOnly} />
            ))}
          </View>
        )}
      </QueryView>
    </Section>
  );
}
