import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { countEvidence, type EvidenceKey } from '@/db/queries/auditEvidence';
import { getEvidenceRange } from '@/domain/audits';
import type { DateRange } from '@/domain/dates';
import { useAppNavigation, type AppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import type { RegisterType } from '@/types/features/registers';
import type { CalendarDate } from '@/types/records';

type OpenRecords = (navigation: AppNavigation, range: DateRange) => void;

interface EvidenceLink {
  /** True when each counted record speaks against a Yes. */
  countsProblems: boolean;
  openRecords?: OpenRecords;
}

function linkRegister(type: RegisterType): OpenRecords {
  return (navigation, range) => navigation.navigate('RegisterLines', { type, range });
}

const openInventory: OpenRecords = (navigation) => navigation.navigate('Inventory');
const openHealthIssues: OpenRecords = (navigation) => navigation.navigate('HealthIssues');

const LINKS: Record<EvidenceKey, EvidenceLink> = {
  seedLots: { countsProblems: true },
  irrigationRecords: { countsProblems: false, openRecords: linkRegister('fertilizer') },
  fertilizerRecords: { countsProblems: false, openRecords: linkRegister('fertilizer') },
  weeklyScouting: { countsProblems: false, openRecords: openHealthIssues },
  registeredProducts: { countsProblems: true, openRecords: openInventory },
  trainedOperators: { countsProblems: true, openRecords: linkRegister('pesticide') },
  expiredStock: { countsProblems: true, openRecords: openInventory },
  harvestIntervals: { countsProblems: true, openRecords: linkRegister('harvest') },
  deliveryTracing: { countsProblems: true, openRecords: linkRegister('harvest') },
};

interface EvidenceBannerProps {
  questionKey: EvidenceKey;
  auditDate: CalendarDate;
}

/** Renders before its count has loaded, so that the answer buttons do not move under a finger. */
export function EvidenceBanner({ questionKey, auditDate }: EvidenceBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const range = getEvidenceRange(auditDate);
  const {
    data: recordCount,
    isError,
    refetch,
  } = useDatabaseQuery(countEvidence, questionKey, range);
  if (isError) {
    return (
      <Banner
        icon="refresh"
        tone="error"
        title={t('common.loadFailed')}
        message={t('common.retry')}
        onPress={refetch}
      />
    );
  }
  const { countsProblems, openRecords } = LINKS[questionKey];
  const hasProblems = countsProblems && Boolean(recordCount);
  const countText = recordCount === undefined ? '…' : formatNumber(recordCount);
  return (
    <Banner
      icon={hasProblems ? 'alert' : 'book-open-variant'}
      tone={hasProblems ? 'warning' : 'info'}
      title={t('audits.evidenceCount', { countText })}
      message={t(`audits.evidence.${questionKey}`)}
      onPress={openRecords && (() => openRecords(navigation, range))}
    />
  );
}
