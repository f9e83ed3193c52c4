import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { findTunnelIdToSetUp } from '@/db/queries/farmSetup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsWorkerMode } from '@/hooks/useStore';

import { useIsFirstPull } from './useIsFirstPull';

/** Leads from onboarding to the farm's first bags. */
export function AddRowsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const isFirstPull = useIsFirstPull();
  const { data: tunnelId } = useDatabaseQuery(findTunnelIdToSetUp);
  if (!tunnelId || isWorkerMode || isFirstPull) return null;
  return (
    <Banner
      tone="primary"
      icon="sprout"
      title={t('today.addRows')}
      onPress={() => navigation.navigate('Tunnel', { tunnelId })}
    />
  );
}
