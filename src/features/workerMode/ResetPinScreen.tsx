import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordCheckScreen } from '@/features/auth';

import { useWorkerMode } from './useWorkerMode';

export function ResetPinScreen(): ReactNode {
  const { t } = useTranslation();
  const { endWorkerMode } = useWorkerMode();
  return (
    <PasswordCheckScreen
      title={t('workerMode.reset.title')}
      message={t('workerMode.reset.message')}
      submitLabel={t('workerMode.reset.submit')}
      successMessage={t('workerMode.ended')}
      onVerified={endWorkerMode}
    />
  );
}
