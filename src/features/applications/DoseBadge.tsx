import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common';
import { getDoseDeviation, type Doses } from '@/domain/doses';
import { useFormatters } from '@/hooks/useFormatters';

export function DoseBadge({ doses }: { doses: Doses }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const deviation = getDoseDeviation(doses);
  if (deviation === null) return null;
  const percent = formatPercent(Math.abs(deviation));
  return (
    <Badge
      tone="warning"
      icon="alert"
      label={t(deviation > 0 ? 'applications.overPlan' : 'applications.underPlan', { percent })}
    />
  );
}
