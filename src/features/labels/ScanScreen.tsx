import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, PickerSheet, Screen, type Action } from '@/components/common';
import { CameraPermissionGate, STAGE_ICONS } from '@/components/records';
import type { ScanResult } from '@/db/queries/scanResults';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsWorkerMode } from '@/hooks/useStore';

import { ScanMessage } from './ScanMessage';
import { useScanHandler } from './useScanHandler';
import { Viewfinder } from './Viewfinder';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isWorkerMode = useIsWorkerMode();
  const sharedBagSheet = useDisclosure();
  const [shownResult, setShownResult] = useState<ScanResult>();
  const openPlant = (plantId: string): void => navigation.navigate('Plant', { plantId });

  const handleScan = useScanHandler((result) => {
    setShownResult(undefined);
    if (result.status === 'plant') {
      openPlant(result.plantId);
    } else if (result.status === 'tunnel' && !isWorkerMode) {
      navigation.navigate('Tunnel', { tunnelId: result.tunnelId });
    } else if (result.status === 'row' && !isWorkerMode) {
      navigation.navigate('BagGrid', { tunnelId: result.tunnelId, rowId: result.rowId });
    } else {
      setShownResult(result);
      if (result.status === 'sharedBag') sharedBagSheet.onOpen();
    }
  });
  const searchAction: Action = {
    icon: 'magnify',
    label: t('labels.scan.search'),
    onPress: () => navigation.navigate('Search'),
  };

  return (
    <Screen title={t('labels.scan.title')}>
      <CameraPermissionGate alternative={searchAction}>
        <View className="mx-4 flex-1 overflow-hidden rounded-3xl bg-viewer">
          {isFocused && (
            <Viewfinder onCodeScanned={sharedBagSheet.isOpen ? undefined : handleScan} />
          )}
        </View>
        <View className="gap-3 p-4">
          {shownResult && <ScanMessage result={shownResult} />}
          <Button variant="secondary" {...searchAction} />
        </View>
      </CameraPermissionGate>
      <PickerSheet
        {...sharedBagSheet}
        title={t('labels.scan.whichPlant')}
        options={(shownResult?.status === 'sharedBag' ? shownResult.plants : []).map((plant) => ({
          value: plant.id,
          label: plant.code,
          description: t(`common.stages.${plant.stage}`),
          icon: STAGE_ICONS[plant.stage],
        }))}
        onChange={openPlant}
      />
    </Screen>
  );
}
