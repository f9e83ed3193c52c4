import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, useDeferredAction, type SheetStateProps } from '@/components/common';
import type { Plant } from '@/db/schema';
import { LabelPreview } from '@/features/labels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsWorkerMode } from '@/hooks/useStore';

export function PlantLabelSheet({
  isOpen,
  onClose,
  plant,
}: SheetStateProps & { plant: Plant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const { tunnelId, bagId } = plant;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={onHidden} title={t('plants.label.title')}>
      <LabelPreview type="plant" id={plant.id} code={plant.code} size={220} />
      <Text color="muted" className="text-center">
        {t('plants.label.hint')}
      </Text>
      {tunnelId !== null && bagId !== null && !isWorkerMode && (
        <Button
          variant="secondary"
          icon="printer"
          label={t('plants.label.print')}
          onPress={() =>
            closeAndRun(() => navigation.navigate('Labels', { tunnelId, bagIds: [bagId] }))
          }
        />
      )}
    </Sheet>
  );
}
