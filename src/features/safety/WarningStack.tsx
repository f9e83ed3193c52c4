import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/common';

const COLLAPSED_COUNT = 3;

/** Shows the first warnings and folds the rest, so that a large farm's tasks stay in view. */
export function WarningStack({ children }: { children: ReactNode[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = children.length - COLLAPSED_COUNT;
  if (isExpanded || hiddenCount <= 1) return children;
  return (
    <>
      {children.slice(0, COLLAPSED_COUNT)}
      <TextButton
        icon="chevron-down"
        label={t('safety.showMore', { hiddenCount })}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
