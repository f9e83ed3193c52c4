import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import type { RowDetail } from '@/db/queries/rows';
import { formatTunnelName, joinParts } from '@/i18n/formatters';

/** Names the row that a form changes. */
export function RowHeading({ row }: { row: RowDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="greenhouse"
      title={t('farm.rows.name', { index: row.index })}
      subtitle={joinParts(
        formatTunnelName(row.tunnel),
        t('common.bagCount', { count: row.bagCount }),
      )}
    />
  );
}
