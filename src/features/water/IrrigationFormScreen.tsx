import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { RecordLoader } from '@/components/forms';
import { listTunnelWaterings } from '@/db/queries/irrigation';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { IrrigationForm } from './IrrigationForm';

export function IrrigationFormScreen({ route }: ScreenProps<'IrrigationForm'>): ReactNode {
  const { t } = useTranslation();
  const { irrigationLogId, tunnelId } = route.params ?? {};
  const tunnelsQuery = useDatabaseQuery(listTunnelWaterings, useToday());
  return (
    <QueryScreen title={t('water.irrigation')} query={tunnelsQuery}>
      {(tunnels) => (
        <RecordLoader type="irrigationLog" id={irrigationLogId}>
          {(log) => <IrrigationForm log={log} tunnels={tunnels} initialTunnelId={tunnelId} />}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
