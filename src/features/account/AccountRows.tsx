import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow
        icon="key-outline"
        tone="info"
        title={t('account.changePassword.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t('account.delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
