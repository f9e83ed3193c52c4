import { useTranslation } from 'react-i18next';

import { applyCarePlan } from '@/db/commands/taskRules';
import { listUnappliedSteps } from '@/db/queries/taskRules';
import { useCommand } from '@/hooks/useCommand';
import { useDatabase } from '@/hooks/useFarm';

/** Returns a function that offers a batch the steps of its crop's care plan, if it lacks any. */
export function useCarePlanOffer(): (batchId: string) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const runCommand = useCommand();
  return async (batchId) => {
    const steps = await database.read((db) => listUnappliedSteps(db, batchId));
    if (steps.length === 0) return;
    await runCommand((transaction) => applyCarePlan(transaction, batchId), {
      confirmation: {
        title: t('tasks.carePlan.offerTitle'),
        message: t('tasks.carePlan.offerMessage', { count: steps.length }),
        confirmLabel: t('tasks.carePlan.apply'),
        cancelLabel: t('tasks.carePlan.notNow'),
      },
      message: t('tasks.carePlan.applied'),
    });
  };
}
