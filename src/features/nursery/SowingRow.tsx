import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, type ListRowProps } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import type { Sowing } from '@/db/queries/nursery';
import { countRemainingSeedlings, isReadyToTransplant } from '@/domain/nursery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

export function SowingRow({
  sowing,
  variant,
}: { sowing: Sowing } & Pick<ListRowProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const isReady = isReadyToTransplant(sowing, useToday());
  const remainingCount = countRemainingSeedlings(sowing);
  return (
    <ListRow
      variant={variant}
      leading={<CropPicture illustration={sowing.crop?.illustration} />}
      title={sowing.crop?.name ?? t('nursery.sowing.title')}
      subtitle={joinParts(
        remainingCount > 0
          ? t('nursery.seedlingCount', { count: remainingCount })
          : t('nursery.transplantedCount', { count: sowing.transplantedCount }),
        formatDate(sowing.sownDate),
      )}
      trailing={
        <>
          {isReady && <Badge tone="primary" label={t('nursery.ready')} />}
          <SyncMark recordId={sowing.id} />
        </>
      }
      hasChevron={!isReady}
      onPress={() => navigation.navigate('Sowing', { seedlingId: sowing.id })}
    />
  );
}
