import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutRow } from '@/components/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Target } from '@/types/records';

export function TunnelShortcuts({ tunnelId }: { tunnelId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const target: Target = { targetType: 'tunnel', targetId: tunnelId };
  return (
    <ShortcutRow
      actions={[
        {
          icon: 'spray',
          label: t('farm.tunnel.logApplication'),
          onPress: () => navigation.navigate('ApplicationForm', { target }),
        },
        {
          icon: 'calendar-plus',
          label: t('farm.tunnel.addTask'),
          onPress: () => navigation.navigate('TaskForm', { target }),
        },
        {
          icon: 'qrcode',
          label: t('farm.tunnel.labels'),
          onPress: () => navigation.navigate('Labels', { tunnelId }),
        },
      ]}
    />
  );
}
