import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { ApplicationSummary } from '@/db/queries/applications';
import { toCalendarDate } from '@/domain/dates';
import { PRODUCT_APPEARANCE } from '@/features/inventory';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import { DoseBadge } from './DoseBadge';

export function ApplicationRow({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  const { id, productName, productType, method, targetName, appliedAt } = application;
  return (
    <ListRow
      {...PRODUCT_APPEARANCE[productType ?? 'other']}
      title={productName ?? t('safety.notSynced')}
      subtitle={joinParts(
        t(`common.methods.${method}`),
        targetName,
        formatRelativeDate(toCalendarDate(appliedAt)),
      )}
      value={formatQuantity(application.actualDoseBaseUnits, application.unit)}
      trailing={
        <>
          <DoseBadge doses={application} />
          <SyncMark recordId={id} />
        </>
      }
      onPress={() => navigation.push('Application', { applicationId: id })}
    />
  );
}
