import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { Located } from '@/db/queries/taskLocations';
import type { CarePlanStep, TaskRule } from '@/db/schema';
import { joinParts } from '@/i18n/formatters';

import { TASK_APPEARANCE } from './taskAppearance';
import { formatTaskTitle, useTaskFormatters } from './useTaskFormatters';

interface TriggerRowProps {
  record: Located<TaskRule> | CarePlanStep;
  onPress: () => void;
}

export function TriggerRow({ record, onPress }: TriggerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocation, formatRecurrence, formatTrigger } = useTaskFormatters();
  return (
    <ListRow
      {...TASK_APPEARANCE[record.type]}
      title={formatTaskTitle(t, record)}
      subtitle={joinParts(
        'location' in record && formatLocation(record),
        formatTrigger(record),
        formatRecurrence(record),
      )}
      trailing={<SyncMark recordId={record.id} />}
      hasChevron
      onPress={onPress}
    />
  );
}
