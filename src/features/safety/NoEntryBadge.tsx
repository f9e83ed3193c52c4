import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common';
import { listClosedIds } from '@/db/queries/safetyRestrictions';
import { useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';
import type { Target } from '@/types/records';

import { INTERVAL_APPEARANCE } from './appearance';

/** The set also holds the batches that grow in those tunnels, and closed targets in no tunnel. */
export function useClosedTunnelIds(): ReadonlySet<string> {
  const { data: closedIds } = useDatabaseQuery(listClosedIds, useNow());
  return useMemo(() => new Set(closedIds), [closedIds]);
}

export function NoEntryBadge({ target: { targetType, targetId } }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const closedIds = useClosedTunnelIds();
  const plant = useRecord('plant', targetType === 'plant' ? targetId : null);
  const isInClosedParent = plant !== undefined && closedIds.has(plant.tunnelId ?? plant.batchId);
  if (!closedIds.has(targetId) && !isInClosedParent) return null;
  return <Badge {...INTERVAL_APPEARANCE.rei} label={t('safety.rei.title')} />;
}
