import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Section, type ListRowProps } from '@/components/common';
import { useTargetName } from '@/components/records';
import { deletePlants } from '@/db/commands/plants';
import type { PlantDetail } from '@/db/queries/plantDetail';
import { getPreviousStage, isLiving } from '@/domain/plants';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';
import { useIsWorkerMode } from '@/hooks/useStore';
import type { Target } from '@/types/records';

import { usePlantAction } from './usePlantAction';

/** A `false` entry is left out. */
type MenuRows = (ListRowProps | false)[];

function useLocationRows({ plant, batch }: PlantDetail): MenuRows {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { batchId, tunnelId, bagId } = plant;
  const tunnelName = useTargetName(tunnelId ? { targetType: 'tunnel', targetId: tunnelId } : null);
  if (useIsWorkerMode()) return [];
  return [
    batch !== null && {
      icon: 'sprout',
      title: batch.name,
      subtitle: t('common.batch'),
      onPress: () => navigation.navigate('Batch', { batchId }),
    },
    tunnelId !== null && {
      icon: 'greenhouse',
      title: tunnelName ?? t('common.tunnel'),
      subtitle: t('plants.menu.showBag'),
      onPress: () => navigation.navigate('BagGrid', { tunnelId, bagId: bagId ?? undefined }),
    },
    bagId === null &&
      isLiving(plant) && {
        icon: 'sack',
        title: t('plants.menu.place'),
        onPress: () => navigation.navigate('PlacePlants', { batchId, plantId: plant.id }),
      },
  ];
}

function useActionRows({ plant, isReadOnly }: PlantDetail): MenuRows {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const runPlantAction = usePlantAction();
  const deleteRecord = useDeleteCommand();
  const target: Target = { targetType: 'plant', targetId: plant.id };
  const previousStage = getPreviousStage(plant.stage);
  if (isReadOnly) return [];
  return [
    isLiving(plant) && {
      icon: 'spray',
      tone: 'info',
      title: t('plants.menu.logApplication'),
      onPress: () => navigation.navigate('ApplicationForm', { target }),
    },
    isLiving(plant) &&
      !isWorkerMode && {
        icon: 'calendar-plus',
        tone: 'accent',
        title: t('plants.menu.addTask'),
        onPress: () => navigation.navigate('TaskForm', { target }),
      },
    previousStage !== undefined &&
      plant.health !== 'dead' && {
        icon: 'undo',
        tone: 'neutral',
        title: t('plants.menu.moveBack', { stage: t(`common.stages.${previousStage}`) }),
        onPress: () => runPlantAction([plant.id], { type: 'revertStage' }),
      },
    !isWorkerMode && {
      icon: 'calendar-edit',
      tone: 'neutral',
      title: t('plants.plantingDate.action'),
      onPress: () => navigation.navigate('PlantingDateForm', { plantIds: [plant.id] }),
    },
    !isWorkerMode && {
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('plants.menu.delete'),
      onPress: () =>
        deleteRecord({
          name: plant.code,
          consequence: t('plants.deleteConsequence'),
          command: (transaction) => deletePlants(transaction, [plant.id]),
          onDeleted: navigation.goBack,
        }),
    },
  ];
}

export function PlantMenu({ detail }: { detail: PlantDetail }): ReactNode {
  const { t } = useTranslation();
  const rows = [...useLocationRows(detail), ...useActionRows(detail)].filter(
    (row) => row !== false,
  );
  if (rows.length === 0) return null;
  return (
    <Section title={t('common.moreActions')}>
      <Card className="px-3.5 py-1.5">
        {rows.map((row) => (
          <ListRow key={row.icon} variant="plain" hasChevron {...row} />
        ))}
      </Card>
    </Section>
  );
}
