import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFarmSession } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppSelector } from '@/hooks/useStore';

/** "Sync now". When the phone cannot sync, it leads to the reason. */
export function useSyncAction(): Required<Action> {
  const { t } = useTranslation();
  const { requestSync } = useFarmSession();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const isExpired = useAppSelector((state) => state.session.isExpired);
  return {
    icon: 'sync',
    label: t('syncReview.status.syncNow'),
    onPress() {
      if (isExpired) navigation.navigate('SignInAgain');
      else if (isOnline) requestSync();
      else feedback.showAlert(t('syncReview.status.automatic'), t('common.sync.offline'));
    },
  };
}
