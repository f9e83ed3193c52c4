import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '@/components/common';
import { listBatchSowings } from '@/db/queries/nursery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';

import { SowingRow } from './SowingRow';

export function BatchSowingsSection({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPlanning = useRecord('batch', batchId)?.status === 'planning';
  const { data: sowings } = useDatabaseQuery(listBatchSowings, batchId);
  if (!sowings || (sowings.length === 0 && !isPlanning)) return null;
  return (
    <Section
      title={t('nursery.title')}
      action={
        isPlanning && {
          label: t('nursery.sowing.add'),
          onPress: () => navigation.navigate('SowingForm', { batchId }),
        }
      }
    >
      {sowings.length === 0 && <Text color="muted">{t('nursery.noBatchSowings')}</Text>}
      {sowings.map((sowing) => (
        <SowingRow key={sowing.id} sowing={sowing} />
      ))}
    </Section>
  );
}
