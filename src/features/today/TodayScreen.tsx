import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, QueryView, Section } from '@/components/common';
import { Slot } from '@/components/extensions';
import { getTodayOverview } from '@/db/queries/tasks';
import { TaskList } from '@/features/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { AddRowsBanner } from './AddRowsBanner';
import { TodayEmptyState } from './TodayEmptyState';
import { TodayHeader } from './TodayHeader';
import { TodaySummary } from './TodaySummary';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { limit, loadMore } = usePageLimit();
  const overviewQuery = useDatabaseQuery(getTodayOverview, useToday(), limit);
  const calendarAction = {
    label: t('calendar.title'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
  };
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <TodayHeader />
      <QueryView query={overviewQuery}>
        {(overview) => (
          <TaskList
            cards={overview.cards}
            onEndReached={loadMore}
            header={
              <>
                {!overview.isFarmEmpty && <TodaySummary overview={overview} />}
                <Slot name="todayBanners" />
                <AddRowsBanner />
                {!overview.isFarmEmpty && (
                  <View className="-mb-3 -mt-1">
                    <Section title={t('today.tasks')} action={calendarAction} />
                  </View>
                )}
              </>
            }
            empty={
              <Card className="mb-2.5 p-3.5">
                <TodayEmptyState overview={overview} />
              </Card>
            }
            footer={<Slot name="todaySections" />}
          />
        )}
      </QueryView>
    </View>
  );
}
