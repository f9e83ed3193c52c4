import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  QueryView,
  Screen,
  ScreenContent,
  ScreenFooter,
  Section,
} from '@/components/common';
import { listIrrigationLogs } from '@/db/queries/irrigation';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { IrrigationRow } from './IrrigationRow';
import { NoIrrigationState } from './NoIrrigationState';
import { useIrrigationAction } from './useIrrigationAction';
import { WeeklyDashboard } from './WeeklyDashboard';

const RECENT_LOG_COUNT = 5;

export function WaterScreen({ navigation }: ScreenProps<'Water'>): ReactNode {
  const { t } = useTranslation();
  const filter = { range: null, tunnelId: null };
  const logsQuery = useDatabaseQuery(listIrrigationLogs, filter, RECENT_LOG_COUNT);
  const listAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('IrrigationLogs'),
  };

  return (
    <Screen title={t('water.title')} actions={[useIrrigationAction()]}>
      <ScreenContent>
        <QueryView query={logsQuery}>
          {(logs) =>
            logs.length === 0 ? (
              <NoIrrigationState />
            ) : (
              <>
                <WeeklyDashboard />
                <Section title={t('water.logs')} action={listAction}>
                  {logs.map((log) => (
                    <IrrigationRow key={log.id} log={log} />
                  ))}
                </Section>
              </>
            )
          }
        </QueryView>
      </ScreenContent>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('water.recipes.title')}
            className="max-w-full grow"
            onPress={() => navigation.navigate('Recipes')}
          />
          <Button
            label={t('water.round.title')}
            className="max-w-full grow"
            onPress={() => navigation.navigate('IrrigationRound')}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}
