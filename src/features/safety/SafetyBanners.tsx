import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import {
  listEntryRestrictions,
  listHarvestRestrictions,
  type Restriction,
} from '@/db/queries/safetyRestrictions';
import { useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Target } from '@/types/records';

import { INTERVAL_APPEARANCE } from './appearance';
import { CheckFailedBanner } from './CheckFailedBanner';
import { RestrictionBanner } from './RestrictionBanner';
import { WarningStack } from './WarningStack';

const MAX_SEPARATE_BANNER_COUNT = 3;

interface SafetyBannersProps {
  /** Defaults to the whole farm. */
  target?: Target;
}

function renderBanner(restriction: Restriction): ReactNode {
  return <RestrictionBanner key={restriction.subjectId} restriction={restriction} />;
}

/** Many closed tunnels share one banner that names them all, since none may be folded away. */
export function NoEntryBanners({ target }: SafetyBannersProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data = [], isError, refetch } = useDatabaseQuery(listEntryRestrictions, useNow(), target);
  if (isError) return <CheckFailedBanner onRetry={refetch} />;
  if (isExpanded || data.length <= MAX_SEPARATE_BANNER_COUNT) return data.map(renderBanner);
  return (
    <Banner
      {...INTERVAL_APPEARANCE.rei}
      title={`${t('safety.rei.title')}: ${data.map(({ name }) => name ?? t('safety.notSynced')).join(', ')}`}
      onPress={() => setIsExpanded(true)}
    />
  );
}

export function NoHarvestBanners({ target }: SafetyBannersProps): ReactNode {
  const {
    data = [],
    isError,
    refetch,
  } = useDatabaseQuery(listHarvestRestrictions, useNow(), target);
  if (isError) return <CheckFailedBanner onRetry={refetch} />;
  return <WarningStack>{data.map(renderBanner)}</WarningStack>;
}

export function SafetyBanners({ target }: SafetyBannersProps): ReactNode {
  return (
    <>
      <NoEntryBanners target={target} />
      <NoHarvestBanners target={target} />
    </>
  );
}
