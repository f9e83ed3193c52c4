import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common';
import type { StockAlert } from '@/domain/stock';

import { ALERT_TONES } from './appearance';

export function StockBadge({ alert }: { alert: StockAlert | null }): ReactNode {
  const { t } = useTranslation();
  return alert && <Badge tone={ALERT_TONES[alert]} label={t(`inventory.alerts.${alert}`)} />;
}
