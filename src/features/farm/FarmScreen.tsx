import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, SegmentedControl } from '@/components/common';
import { BatchList } from '@/features/batches';
import { NurseryList } from '@/features/nursery';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { TunnelList } from './TunnelList';

const SECTION_NAMES = ['tunnels', 'batches', 'nursery'] as const;

const SECTIONS = {
  tunnels: { List: TunnelList, addLabelKey: 'common.addTunnel', formRoute: 'TunnelForm' },
  batches: { List: BatchList, addLabelKey: 'common.addBatch', formRoute: 'BatchForm' },
  nursery: { List: NurseryList, addLabelKey: 'nursery.bed.add', formRoute: 'NurseryBedForm' },
} as const;

export function FarmScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('tunnels');
  const { List, addLabelKey, formRoute } = SECTIONS[sectionName];
  return (
    <Screen
      isTab
      title={t('farm.title')}
      actions={[
        {
          icon: 'magnify',
          label: t('common.search'),
          onPress: () => navigation.navigate('Search'),
        },
        { icon: 'plus', label: t(addLabelKey), onPress: () => navigation.navigate(formRoute) },
      ]}
    >
      <View className="px-4 pb-2">
        <SegmentedControl
          label={t('farm.title')}
          options={SECTION_NAMES.map((value) => ({ value, label: t(`farm.sections.${value}`) }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </View>
      <List />
    </Screen>
  );
}
