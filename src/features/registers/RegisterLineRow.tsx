import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { RegisterLines } from '@/db/queries/registers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RegisterDefinition } from '@/reports/registers/columns';
import type { RegisterType } from '@/types/features/registers';

import { REGISTER_APPEARANCE } from './appearance';

type Line = RegisterLines[RegisterType];

interface RegisterLineRowProps {
  type: RegisterType;
  definition: RegisterDefinition<Line>;
  line: Line;
}

const IRRIGATION_APPEARANCE = { icon: 'water', tone: 'info' } as const;
const DELETED_APPEARANCE = { icon: 'trash-can-outline', tone: 'neutral' } as const;

export function RegisterLineRow({ type, definition, line }: RegisterLineRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, details, value } = definition.summarizeLine(line);
  const subtitle = details.filter(Boolean).join('\n');
  const remark = definition.getRemark?.(line);
  const isIrrigation = 'irrigation' in line;

  function openRecord(): void {
    if ('pickingId' in line) navigation.navigate('Trace', { pickingId: line.pickingId });
    else if (type === 'stock') navigation.navigate('StockLot', { lotId: line.id });
    else if (isIrrigation) navigation.navigate('IrrigationForm', { irrigationLogId: line.id });
    else navigation.navigate('Application', { applicationId: line.id });
  }

  return (
    <ListRow
      {...(isIrrigation ? IRRIGATION_APPEARANCE : REGISTER_APPEARANCE[type])}
      {...(definition.isDeleted?.(line) && DELETED_APPEARANCE)}
      title={title}
      subtitle={
        remark
          ? [
              `${subtitle}\n`,
              <Text key="remark" variant="caption" color="error">
                {remark}
              </Text>,
            ]
          : subtitle
      }
      value={value}
      trailing={<SyncMark recordId={line.id} />}
      onPress={openRecord}
    />
  );
}
