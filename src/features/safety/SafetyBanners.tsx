import type { ReactNode } from 'react';

import {
  listEntryRestrictions,
  listHarvestRestrictions,
  type Restriction,
} from '@/db/queries/safetyRestrictions';
import { useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Target } from '@/types/records';

import { CheckFailedBanner } from './CheckFailedBanner';
import { RestrictionBanner } from './RestrictionBanner';
import { WarningStack } from './WarningStack';

interface SafetyBannersProps {
  /** Defaults to the whole farm. */
  target?: Target;
}

function renderBanner(restriction: Restriction): ReactNode {
  return <RestrictionBanner key={restriction.subjectId} restriction={restriction} />;
}

export function NoEntryBanners({ target }: SafetyBannersProps): ReactNode {
  const { data = [], isError, refetch } = useDatabaseQuery(listEntryRestrictions, useNow(), target);
  if (isError) return <CheckFailedBanner onRetry={refetch} />;
  return data.map(renderBanner);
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
