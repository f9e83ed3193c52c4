import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoHarvestsState({ batchId }: { batchId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      scene="harvest"
      title={t('harvests.empty.title')}
      message={t('harvests.empty.message')}
      action={{
        label: t('harvests.log'),
        onPress: () => navigation.navigate('HarvestForm', { batchId }),
      }}
    />
  );
}
