import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function WorkerModeRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="account-lock-outline"
      tone="accent"
      title={t('workerMode.title')}
      subtitle={t('workerMode.summary')}
      onPress={() => navigation.navigate('WorkerMode')}
    />
  );
}
