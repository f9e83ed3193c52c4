import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DATE_RANGE_PRESETS, getPresetRange } from '@/domain/dateRanges';
import type { DateRange } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';

import { Button, Chip, ChipGroup, FieldRow, Sheet } from '../common';
import { DateField } from './DateField';

export interface DateRangeFilterProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** A chip that opens preset and custom date ranges. */
export function DateRangeFilter({ value, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const sheet = useDisclosure();
  const { startDate, endDate } = value;
  const options = DATE_RANGE_PRESETS.map((preset) => ({
    value: preset,
    label: t(`dates.ranges.${preset}`),
    range: getPresetRange(preset, today),
  }));
  const selected = options.find(
    ({ range }) => range.startDate === startDate && range.endDate === endDate,
  );

  return (
    <>
      <Chip
        icon="calendar-range"
        label={selected?.label ?? formatDateRange(value)}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={t('dates.period')}>
        <ChipGroup
          label={t('dates.period')}
          options={options}
          value={selected?.value ?? null}
          onChange={(preset) => {
            onChange(getPresetRange(preset, today));
            sheet.onClose();
          }}
        />
        <FieldRow>
          <DateField
            label={t('dates.from')}
            value={startDate}
            onChange={(date) =>
              date && onChange({ startDate: date, endDate: date > endDate ? date : endDate })
            }
          />
          <DateField
            label={t('dates.to')}
            value={endDate}
            onChange={(date) =>
              date && onChange({ startDate: date < startDate ? date : startDate, endDate: date })
            }
          />
        </FieldRow>
        <Button label={t('common.done')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
