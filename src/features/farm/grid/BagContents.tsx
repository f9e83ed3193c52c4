import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListRow } from '@/components/common';
import { HEALTH_APPEARANCE, STAGE_ICONS, SyncMark } from '@/components/records';
import { listRecordsByIds } from '@/db/queries/records';
import { listBagPlants, type GridBag } from '@/domain/bagGrid';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';

/** Links to each plant of one bag. */
export function BagContents({ bag }: { bag: GridBag }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plantIds = listBagPlants(bag).map((plant) => plant.id);
  const { data: plants = [] } = useDatabaseQuery(listRecordsByIds<'plant'>, 'plant', plantIds);
  if (plantIds.length === 0) return null;
  return (
    <ScrollView className="mb-2 max-h-36 min-h-14 grow-0">
      {[...plants]
        .sort((a, b) => a.seq - b.seq)
        .map(({ id, code, stage, health }) => (
          <ListRow
            key={id}
            variant="plain"
            icon={STAGE_ICONS[stage]}
            tone={HEALTH_APPEARANCE[health].tone}
            title={t('farm.select.openPlant', { code })}
            subtitle={joinParts(t(`common.stages.${stage}`), t(`common.health.${health}`))}
            trailing={<SyncMark recordId={id} />}
            hasChevron
            onPress={() => navigation.navigate('Plant', { plantId: id })}
          />
        ))}
    </ScrollView>
  );
}
