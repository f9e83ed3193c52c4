import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common';

import { useIrrigationAction } from './useIrrigationAction';

export function NoIrrigationState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="water"
      title={t('water.empty.title')}
      message={t('water.empty.message')}
      action={useIrrigationAction()}
    />
  );
}
