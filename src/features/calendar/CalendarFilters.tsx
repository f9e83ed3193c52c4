import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, PickerSheet, type PickerOption } from '@/components/common';
import { TunnelFilter } from '@/components/records';
import type { TaskFilter } from '@/db/queries/taskSchedule';
import { TASK_TYPES } from '@/domain/tasks';
import { TASK_APPEARANCE } from '@/features/tasks';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TaskType } from '@/types/records';

interface CalendarFiltersProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function CalendarFilters({ filter, onChange }: CalendarFiltersProps): ReactNode {
  const { t } = useTranslation();
  const typeSheet = useDisclosure();
  const typeOptions: PickerOption<TaskType | 'all'>[] = [
    { value: 'all', label: t('calendar.allTypes'), icon: 'view-grid-outline', tone: 'neutral' },
    ...TASK_TYPES.map((type) => ({
      ...TASK_APPEARANCE[type],
      value: type,
      label: t(`tasks.types.${type}`),
    })),
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={t(filter.type ? `tasks.types.${filter.type}` : 'calendar.allTypes')}
        onPress={typeSheet.onOpen}
      />
      <TunnelFilter
        value={filter.tunnelId}
        onChange={(tunnelId) => onChange({ ...filter, tunnelId })}
      />
      <PickerSheet
        {...typeSheet}
        title={t('common.type')}
        options={typeOptions}
        value={filter.type ?? 'all'}
        onChange={(type) => onChange({ ...filter, type: type === 'all' ? null : type })}
      />
    </View>
  );
}
