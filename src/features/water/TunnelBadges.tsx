import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common';
import type { TunnelWatering } from '@/db/queries/irrigation';
import { NoEntryBadge } from '@/features/safety';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

export function TunnelBadges({ tunnel }: { tunnel: TunnelWatering }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const volume = useFormatters().formatLitres(tunnel.todayVolumeMl);
  return (
    <>
      <NoEntryBadge target={{ targetType: 'tunnel', targetId: tunnel.id }} />
      {tunnel.lastDate === today && (
        <Badge tone="primary" icon="check" label={t('water.loggedToday', { volume })} />
      )}
    </>
  );
}
