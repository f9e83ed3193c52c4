import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet, type SheetStateProps } from '@/components/common';
import { HEALTH_APPEARANCE } from '@/components/records';
import { HEALTH_STATES } from '@/domain/plants';
import type { Health } from '@/types/records';

export interface HealthSheetProps extends SheetStateProps {
  /** The current health, when the sheet is for one plant. */
  value?: Health;
  /** Called once the sheet is hidden. */
  onChange: (health: Health) => void;
}

export function HealthSheet(props: HealthSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerSheet
      {...props}
      title={t('plants.setHealth')}
      options={HEALTH_STATES.map((health) => ({
        ...HEALTH_APPEARANCE[health],
        value: health,
        label: t(`common.health.${health}`),
        description: t(`plants.healthHints.${health}`),
      }))}
    />
  );
}
