import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  QueryScreen,
  Screen,
  ScreenContent,
  Section,
  StatRow,
  Text,
} from '@/components/common';
import { Slot } from '@/components/extensions';
import { CropHeading } from '@/components/records';
import { getCropDetail } from '@/db/queries/crops';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function CropScreen({ route, navigation }: ScreenProps<'Crop'>): ReactNode {
  const { t } = useTranslation();
  const { cropId } = route.params;
  const detailQuery = useDatabaseQuery(getCropDetail, cropId);
  return (
    <QueryScreen title={t('common.crop')} query={detailQuery}>
      {({ crop, batches }) => (
        <Screen
          title={t('common.crop')}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('CropForm', { cropId }),
            },
          ]}
        >
          <ScreenContent>
            <CropHeading
              recordId={cropId}
              illustration={crop.illustration}
              title={crop.name}
              subtitle={crop.scientificName}
            />
            <StatRow
              stats={[
                { label: t('crops.nurseryDays'), value: String(crop.nurseryDays ?? '–') },
                { label: t('crops.daysToHarvest'), value: String(crop.daysToHarvest) },
              ]}
            />
            <Slot name="cropSections" cropId={cropId} />
            <Section
              title={t('crops.batches')}
              action={{
                label: t('common.addBatch'),
                onPress: () => navigation.navigate('BatchForm', { cropId }),
              }}
            >
              {batches.length === 0 && <Text color="muted">{t('crops.noBatches')}</Text>}
              {batches.map((batch) => (
                <ListRow
                  key={batch.id}
                  icon="sprout"
                  title={batch.name}
                  subtitle={t(`common.batchStatuses.${batch.status}`)}
                  onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
                />
              ))}
            </Section>
          </ScreenContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
