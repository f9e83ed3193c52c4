import type { Feature } from '@/components/extensions';

import { ConflictScreen } from './ConflictScreen';
import { ConflictsScreen } from './ConflictsScreen';
import { LiveUpdateListener } from './LiveUpdateListener';
import { ReviewHistoryScreen } from './ReviewHistoryScreen';
import { ReviewScreen } from './ReviewScreen';
import { TodaySyncBanners } from './SyncBanners';
import { SyncSettingsRow } from './SyncSettingsRow';
import { SyncStatusScreen } from './SyncStatusScreen';
import { MergeProblemWatcher } from './useMergeProblems';

export const syncReviewFeature: Feature = {
  ownerScreens: {
    SyncStatus: SyncStatusScreen,
    Review: ReviewScreen,
    Conflicts: ConflictsScreen,
    Conflict: ConflictScreen,
    ReviewHistory: ReviewHistoryScreen,
  },
  slots: {
    background: [
      { order: 10, Component: LiveUpdateListener },
      { order: 10, Component: MergeProblemWatcher },
    ],
    todayBanners: [{ order: 30, Component: TodaySyncBanners }],
    settingsRows: [{ order: 10, Component: SyncSettingsRow }],
  },
};
