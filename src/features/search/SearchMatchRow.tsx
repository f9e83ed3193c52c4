import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { HEALTH_APPEARANCE, STAGE_ICONS, SyncMark } from '@/components/records';
import type { SearchMatch } from '@/db/queries/search';
import { isLiving } from '@/domain/plants';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTunnelName, joinParts } from '@/i18n/formatters';

function useRowProps(match: SearchMatch): ListRowProps {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatDate, formatKilograms, formatLitres } = useFormatters();
  switch (match.type) {
    case 'tunnel':
      return {
        icon: 'greenhouse',
        tone: 'info',
        title: formatTunnelName(match),
        subtitle: t('common.tunnel'),
        onPress: () => navigate('Tunnel', { tunnelId: match.id }),
      };
    case 'batch':
      return {
        leading: <CropPicture illustration={match.illustration} />,
        title: match.name,
        subtitle: joinParts(
          t('common.batch'),
          match.cropName,
          t(`common.batchStatuses.${match.status}`),
        ),
        onPress: () => navigate('Batch', { batchId: match.id }),
      };
    case 'harvest':
      return {
        icon: 'barcode',
        tone: 'accent',
        title: t('search.harvest', { code: match.traceCode }),
        subtitle: joinParts(
          match.batchName,
          formatDate(match.date),
          formatKilograms(match.marketableGrams),
        ),
        onPress: () => navigate('Trace', { pickingId: match.id }),
      };
    case 'plant':
      return {
        icon: STAGE_ICONS[match.stage],
        tone: isLiving(match) ? HEALTH_APPEARANCE[match.health].tone : 'neutral',
        title: match.code,
        subtitle: joinParts(
          match.batchName,
          t(`common.stages.${match.stage}`),
          match.health !== 'healthy' && t(`common.health.${match.health}`),
        ),
        onPress: () => navigate('Plant', { plantId: match.id }),
      };
    case 'bag':
      return {
        icon: 'sack',
        tone: 'neutral',
        title: match.code,
        subtitle: joinParts(
          t('common.bag'),
          match.volumeMl !== null && formatLitres(match.volumeMl),
        ),
        onPress: () => navigate('BagGrid', { tunnelId: match.tunnelId, bagId: match.id }),
      };
  }
}

export function SearchMatchRow({ match }: { match: SearchMatch }): ReactNode {
  // A picking is several records, so it has no sync state of its own.
  const syncMark = match.type !== 'harvest' && <SyncMark recordId={match.id} />;
  return <ListRow {...useRowProps(match)} trailing={syncMark} hasChevron />;
}
