import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common';
import { activateBatch, completeBatch, endCrop } from '@/db/commands/batches';
import type { BatchSummary } from '@/db/queries/batches';
import { useCarePlanOffer } from '@/features/tasks';
import { useCommand } from '@/hooks/useCommand';

/** The buttons stay enabled, so that a refused step is explained by its command. */
export function BatchLifecycleButtons({ batch }: { batch: BatchSummary }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const offerCarePlan = useCarePlanOffer();
  const hasLivingPlants = batch.livingCount > 0;

  const requestActivation = (): Promise<void> =>
    runCommand((transaction) => activateBatch(transaction, batch.id), {
      message: t('batches.activate.done'),
      onSuccess: () => offerCarePlan(batch.id),
    });

  const requestCropEnd = (): Promise<void> =>
    runCommand((transaction) => endCrop(transaction, batch.id), {
      confirmation: {
        title: t('batches.endCrop.question'),
        message: t('batches.endCrop.consequence', { count: batch.livingCount }),
        confirmLabel: t('batches.endCrop.action'),
        isDestructive: true,
      },
      message: t('batches.endCrop.done'),
      isUndoable: true,
    });

  const completionConfirmation = {
    title: t('batches.complete.question'),
    message: t('batches.complete.consequence'),
    confirmLabel: t('batches.complete.action'),
  };
  const requestCompletion = (): Promise<void> =>
    runCommand((transaction) => completeBatch(transaction, batch.id), {
      confirmation: hasLivingPlants ? undefined : completionConfirmation,
      message: t('batches.complete.done'),
      isUndoable: true,
    });

  if (batch.status === 'planning') {
    return (
      <Button
        icon="play-circle-outline"
        variant={batch.plantCount > 0 ? 'primary' : 'secondary'}
        label={t('batches.activate.action')}
        onPress={requestActivation}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasLivingPlants && (
        <Button
          variant="secondary"
          label={t('batches.endCrop.action')}
          onPress={requestCropEnd}
          className="grow"
        />
      )}
      <Button
        variant={hasLivingPlants ? 'secondary' : 'primary'}
        label={t('batches.complete.action')}
        onPress={requestCompletion}
        className="grow"
      />
    </View>
  );
}
