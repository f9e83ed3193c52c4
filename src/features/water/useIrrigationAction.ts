import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns the action that opens a new irrigation log. */
export function useIrrigationAction(tunnelId?: string): Required<Action> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    icon: 'plus',
    label: t('water.log'),
    onPress: () => navigation.navigate('IrrigationForm', { tunnelId }),
  };
}
