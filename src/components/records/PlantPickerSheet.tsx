import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlantOptions } from '@/db/queries/pickerOptions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { PickerSheet, type PickerOption, type SheetStateProps } from '../common';
import { STAGE_ICONS } from './plantAppearance';

export function usePlantOptions(searchText: string): PickerOption[] {
  const { t } = useTranslation();
  const { data: plants = [] } = useDatabaseQuery(listPlantOptions, searchText);
  return plants.map(({ id, code, stage }) => ({
    value: id,
    label: code,
    description: t(`common.stages.${stage}`),
    icon: STAGE_ICONS[stage],
  }));
}

export function PlantPickerSheet(
  props: SheetStateProps & { onChange: (plantId: string) => void },
): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <PickerSheet
      {...props}
      title={t('common.plant')}
      options={usePlantOptions(searchText)}
      onSearch={setSearchText}
    />
  );
}
