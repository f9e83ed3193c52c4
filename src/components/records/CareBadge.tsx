import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../common';

export function CareBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="alert-circle" label={t('farm.needCare', { count })} />;
}
