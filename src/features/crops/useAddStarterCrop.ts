import { useTranslation } from 'react-i18next';

import { addStarterCrop } from '@/db/commands/crops';
import type { StarterCrop } from '@/domain/starterCrops';
import { useCommand } from '@/hooks/useCommand';

/** Returns a function that adds a catalog crop under its name in the app's language. */
export function useAddStarterCrop(onAdded: () => void): (starter: StarterCrop) => Promise<void> {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (starter) => {
    const name = t(`crops.starters.${starter.key}`);
    return runCommand((transaction) => addStarterCrop(transaction, starter, name), {
      message: t('crops.added', { name }),
      onSuccess: () => onAdded(),
    });
  };
}
