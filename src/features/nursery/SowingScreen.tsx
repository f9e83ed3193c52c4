import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ListRow,
  QueryScreen,
  Screen,
  ScreenContent,
  ScreenFooter,
} from '@/components/common';
import { PhotoGallery } from '@/components/records';
import { getSowing } from '@/db/queries/nursery';
import type { Batch } from '@/db/schema';
import { countRemainingSeedlings } from '@/domain/nursery';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinParts } from '@/i18n/formatters';

import { LossSheet } from './LossSheet';
import { SowingOverview } from './SowingOverview';

function BatchLink({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = t(batch.deleted ? 'common.deleted' : `common.batchStatuses.${batch.status}`);
  return (
    <ListRow
      icon="sprout"
      title={batch.name}
      subtitle={joinParts(t('common.batch'), status)}
      onPress={
        batch.deleted ? undefined : () => navigation.navigate('Batch', { batchId: batch.id })
      }
    />
  );
}

export function SowingScreen({ route, navigation }: ScreenProps<'Sowing'>): ReactNode {
  const { t } = useTranslation();
  const { seedlingId } = route.params;
  const sowingQuery = useDatabaseQuery(getSowing, seedlingId);
  const lossSheet = useDisclosure();
  return (
    <QueryScreen title={t('nursery.sowing.title')} query={sowingQuery}>
      {(sowing) => (
        <Screen
          title={t('nursery.sowing.title')}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('SowingForm', { seedlingId }),
            },
          ]}
        >
          <ScreenContent>
            <SowingOverview sowing={sowing} />
            {sowing.batch && <BatchLink batch={sowing.batch} />}
            <PhotoGallery ownerType="seedling" ownerId={seedlingId} />
          </ScreenContent>
          {countRemainingSeedlings(sowing) > 0 && (
            <ScreenFooter>
              <View className="flex-row flex-wrap gap-2">
                <Button
                  variant="secondary"
                  label={t('nursery.loss.action')}
                  onPress={lossSheet.onOpen}
                  className="grow"
                />
                <Button
                  label={t('nursery.transplant.action')}
                  onPress={() => navigation.navigate('Transplant', { seedlingId })}
                  className="grow"
                />
              </View>
            </ScreenFooter>
          )}
          <LossSheet {...lossSheet} seedlingId={seedlingId} />
        </Screen>
      )}
    </QueryScreen>
  );
}
