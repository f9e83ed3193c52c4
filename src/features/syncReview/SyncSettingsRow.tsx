import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSyncSummary } from '@/hooks/useSyncSummary';

import { SYNC_ICONS } from './SyncSummaryCard';
import { useSyncAction } from './useSyncAction';

export function SyncSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncAction = useSyncAction();
  const { text, tone } = useSyncSummary();
  return (
    <ListRow
      icon={SYNC_ICONS[tone]}
      tone={tone}
      title={t('syncReview.status.title')}
      subtitle={text}
      control={<IconButton variant="outlined" {...syncAction} />}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
