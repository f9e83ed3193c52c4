import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, SummaryCard, type IconName } from '@/components/common';
import { getSyncState, getUnsyncedCounts } from '@/db/queries/syncState';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import type { Tone } from '@/theme/colors';

export const SYNC_ICONS: Record<Tone, IconName> = {
  primary: 'cloud-check-outline',
  neutral: 'cloud-off-outline',
  info: 'cloud-sync-outline',
  accent: 'cloud-sync-outline',
  warning: 'cloud-alert-outline',
  error: 'cloud-alert-outline',
};

export function SyncSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormatters();
  const { text, tone } = useSyncSummary();
  const { data: state } = useDatabaseQuery(getSyncState);
  const { data: counts } = useDatabaseQuery(getUnsyncedCounts);
  if (!state || !counts) return null;
  return (
    <SummaryCard
      label={t('syncReview.status.lastSync')}
      value={state.lastSyncedAt ? formatInstant(state.lastSyncedAt) : t('syncReview.status.never')}
      caption={text}
      trailing={
        <View className="h-16 w-16 items-center justify-center rounded-full bg-onDarkTrack">
          <Icon name={SYNC_ICONS[tone]} size={34} color="onDark" />
        </View>
      }
      figures={[
        { label: t('syncReview.status.waitingRecords'), value: formatNumber(counts.recordCount) },
        { label: t('syncReview.status.waitingPhotos'), value: formatNumber(counts.photoCount) },
      ]}
    />
  );
}
