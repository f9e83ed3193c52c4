import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '@/components/common';
import type { SlotProps } from '@/components/extensions';
import { listIrrigationLogs } from '@/db/queries/irrigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { IrrigationRow } from './IrrigationRow';
import { useIrrigationAction } from './useIrrigationAction';

const RECENT_LOG_COUNT = 3;

export function TunnelWaterSection({ tunnelId }: SlotProps['tunnelSections']): ReactNode {
  const { t } = useTranslation();
  const { label, onPress } = useIrrigationAction(tunnelId);
  const filter = { range: null, tunnelId };
  const { data: logs } = useDatabaseQuery(listIrrigationLogs, filter, RECENT_LOG_COUNT);
  return (
    <Section title={t('water.title')} action={{ label, onPress }}>
      {logs?.length === 0 && <Text color="muted">{t('water.empty.title')}</Text>}
      {logs?.map((log) => (
        <IrrigationRow key={log.id} log={log} />
      ))}
    </Section>
  );
}
