import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { getSyncState, getUnsyncedCounts } from '@/db/queries/syncState';
import { MINUTE_MS } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppSelector, useIsWorkerMode } from '@/hooks/useStore';

import { useReviewCount } from './useMergeProblems';

const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;
/** The database runs one query at a time, and at launch Today's own queries come first. */
const FIRST_SCAN_DELAY_MS = 1500;

function SessionBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  if (!isExpired) return null;
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      title={t('syncReview.session.title')}
      message={t(isWorkerMode ? 'syncReview.session.askOwner' : 'syncReview.session.message')}
      onPress={isWorkerMode ? undefined : () => navigation.navigate('SignInAgain')}
    />
  );
}

function ClockBanner(): ReactNode {
  const { t } = useTranslation();
  const offsetMs = useDatabaseQuery(getSyncState).data?.clockOffsetMs ?? 0;
  if (Math.abs(offsetMs) <= MAX_CLOCK_OFFSET_MS) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('syncReview.clock.title')}
      message={t('syncReview.clock.message')}
    />
  );
}

function FirstDownloadBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector((state) => state.syncStatus.pulledCount);
  const { data: state } = useDatabaseQuery(getSyncState);
  if (count === 0 || state?.lastSyncedAt !== null) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-download-outline"
      title={t('syncReview.download.title')}
      message={t('syncReview.download.message', { count })}
    />
  );
}

/** A refused record is not sent again by itself, and other phones cannot warn about it. */
function SyncErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const count = useDatabaseQuery(getUnsyncedCounts).data?.errorCount ?? 0;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={t('syncReview.refused.title', { count })}
      message={t(isWorkerMode ? 'syncReview.refused.askOwner' : 'syncReview.refused.message')}
      onPress={isWorkerMode ? undefined : () => navigation.navigate('SyncStatus')}
    />
  );
}

function ReviewBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [canScan, setCanScan] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanScan(true), FIRST_SCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const count = useReviewCount(canScan);
  if (count === 0) return null;
  return (
    <Banner
      tone="info"
      icon="call-split"
      title={t('syncReview.review.waiting', { count })}
      message={t('common.syncMarks.conflict')}
      onPress={() => navigation.navigate('Review')}
    />
  );
}

export function SyncStateBanners(): ReactNode {
  return (
    <>
      <SessionBanner />
      <ClockBanner />
      <FirstDownloadBanner />
    </>
  );
}

export function TodaySyncBanners(): ReactNode {
  const isWorkerMode = useIsWorkerMode();
  return (
    <>
      <SyncStateBanners />
      <SyncErrorBanner />
      {!isWorkerMode && <ReviewBanner />}
    </>
  );
}
