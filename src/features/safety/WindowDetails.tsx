import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, ListRow, Text } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { SafetyWindow } from '@/db/queries/safetyWindows';
import { toCalendarDate, toTimeOfDay } from '@/domain/dates';
import { getLatestEnd, type IntervalType } from '@/domain/safety';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { INTERVAL_APPEARANCE } from './appearance';

interface WindowDetailsProps {
  type: IntervalType;
  title: string;
  subtitle?: string;
  windows: readonly SafetyWindow[];
  onOpenApplication?: (applicationId: string) => void;
}

/** The head of a safety sheet: when the wait ends, and the applications that cause it. */
export function WindowDetails({
  type,
  title,
  subtitle,
  windows,
  onOpenApplication,
}: WindowDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatLongDate, formatTime } = useFormatters();
  if (windows.length === 0) return null;
  const endsAt = getLatestEnd(windows);
  return (
    <>
      <View className="items-center gap-1 pt-3">
        <IconCircle size={60} icon={INTERVAL_APPEARANCE[type].icon} tone="error" />
        <Text role="heading" variant="figure" className="mt-1 w-full text-center">
          {title}
        </Text>
        {Boolean(subtitle) && <Text className="w-full text-center">{subtitle}</Text>}
        <Text color="muted" className="w-full text-center">
          {t('safety.waitEnds')}
        </Text>
        <Text variant="strong" className="w-full text-center">
          {joinParts(formatLongDate(toCalendarDate(endsAt)), formatTime(toTimeOfDay(endsAt)))}
        </Text>
      </View>
      {windows.map((window) => (
        <ListRow
          key={window.applicationId}
          icon="spray"
          tone="error"
          title={window.productName ?? t('safety.notSynced')}
          subtitle={joinParts(
            t(`common.methods.${window.method}`),
            window.targetName,
            formatDate(toCalendarDate(window.appliedAt)),
            t(`safety.${type}.wait`, { count: type === 'rei' ? window.reiHours : window.phiDays }),
          )}
          trailing={<SyncMark recordId={window.applicationId} />}
          hasChevron={Boolean(onOpenApplication)}
          onPress={onOpenApplication && (() => onOpenApplication(window.applicationId))}
        />
      ))}
    </>
  );
}
