import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, EmptyState, QueryView, ScreenContent } from '@/components/common';
import { Slot } from '@/components/extensions';
import { isFarmEmpty } from '@/db/queries/farm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isEmptyQuery = useDatabaseQuery(isFarmEmpty);
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <TodayHeader />
      <QueryView query={isEmptyQuery}>
        {(isEmpty) => (
          <ScreenContent>
            <Slot name="todayBanners" />
            <Card>
              {isEmpty ? (
                <EmptyState
                  scene="tunnel"
                  title={t('today.setUp.title')}
                  message={t('today.setUp.message')}
                  action={{
                    label: t('common.addTunnel'),
                    onPress: () => navigation.navigate('TunnelForm'),
                  }}
                />
              ) : (
                <EmptyState
                  isCompact
                  scene="tasks"
                  title={t('today.noTasks.title')}
                  message={t('today.noTasks.message')}
                />
              )}
            </Card>
            <Slot name="todaySections" />
          </ScreenContent>
        )}
      </QueryView>
    </View>
  );
}
