import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Button, IconButton, type Action } from '@/components/common';
import { listLivingPlants, type GridBag } from '@/domain/bagGrid';
import type { PlantAction } from '@/domain/plants';
import { HealthSheet, usePlantAction } from '@/features/plants';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useBagActions } from './useBagActions';
import { usePlantCorrections } from './usePlantCorrections';

interface SelectionActionsProps {
  tunnelId: string;
  bags: GridBag[];
  /** Called after the plants have changed. */
  onDone: () => void;
}

function ActionRow({
  primary,
  others,
}: {
  primary: Action;
  others: Required<Action>[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap-reverse items-center justify-center gap-2">
      <Button {...primary} className="max-w-full grow" />
      <View className="flex-row gap-2">
        {others.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
    </View>
  );
}

export function SelectionActions({ tunnelId, bags, onDone }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runPlantAction = usePlantAction();
  const healthSheet = useDisclosure();
  const moreSheet = useDisclosure();
  const { planting, labels, editing } = useBagActions(tunnelId, bags);
  const plantIds = listLivingPlants(bags).map((plant) => plant.id);
  const corrections = usePlantCorrections(plantIds, onDone);
  const changePlants = (action: PlantAction): Promise<void> =>
    runPlantAction(plantIds, action, onDone);

  if (planting && plantIds.length === 0)
    return <ActionRow primary={planting} others={[labels, editing]} />;
  return (
    <>
      <ActionRow
        primary={{
          icon: 'arrow-up-circle-outline',
          label: t('farm.actions.nextStage'),
          onPress: () => changePlants({ type: 'advanceStage' }),
        }}
        others={[
          { icon: 'heart-pulse', label: t('farm.actions.setHealth'), onPress: healthSheet.onOpen },
          {
            icon: 'bug',
            label: t('farm.actions.reportIssue'),
            onPress: () => navigation.navigate('HealthIssueForm', { plantIds }),
          },
          { icon: 'dots-horizontal', label: t('common.moreActions'), onPress: moreSheet.onOpen },
        ]}
      />
      <HealthSheet
        {...healthSheet}
        onChange={(health) => changePlants({ type: 'setHealth', health })}
      />
      <ActionSheet
        {...moreSheet}
        title={t('common.moreActions')}
        actions={[
          planting,
          labels,
          {
            icon: 'arrow-down-circle-outline',
            label: t('farm.actions.previousStage'),
            onPress: () => changePlants({ type: 'revertStage' }),
          },
          editing,
          ...corrections,
        ]}
      />
    </>
  );
}
