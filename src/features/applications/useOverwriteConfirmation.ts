import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '@/db/schema';
import type { Confirmation } from '@/hooks/useFeedback';

/**
 * Returns a question once a pull has changed `savedApplications` under the open form. Saving the
 * form's older values would be a plain edit to the server, so no conflict would keep the change.
 */
export function useOverwriteConfirmation(
  savedApplications: Application[],
): Confirmation | undefined {
  const { t } = useTranslation();
  const version = savedApplications.map(({ updatedAt }) => Date.parse(updatedAt)).join();
  const [initialVersion] = useState(version);
  if (version === initialVersion) return undefined;
  return {
    title: t('applications.overwrite.title'),
    message: t('applications.overwrite.message'),
    confirmLabel: t('applications.overwrite.confirm'),
    isDestructive: true,
  };
}
